import { MARKS } from '../../constants/kinds.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks } from '../../contexts/services.js';
import { useToday } from '../../contexts/today.js';
import { useLink } from '../../hooks/useLink.js';
import { allCleared, allMarked, totalDay } from '../../services/attendance/marks.js';
import { CrewOvertimeDialog } from './OvertimeDialog.js';

/** What a day sheet does for everyone at once. `day` is `{ siteId, date }`. */
export function useCrewActions(day, sheet) {
  const today = useToday();
  const link = useLink();
  const { attendance } = useBooks();
  const { present, menu } = useOverlays();

  async function markAll(status) {
    const rows = sheet.rows();
    // A past day asks first, so nothing is painted before the answer.
    const painted = day.date === today ? allMarked(rows, status) : [];
    const changes = await sheet.save(attendance.markAll, { status }, painted);
    const { elsewhere } = totalDay(rows);
    const skipped = elsewhere ? `, ${elsewhere} at another site` : '';
    sheet.offerUndo(
      `${changes.length} marked ${MARKS[status].label.toLowerCase()}${skipped}`,
      changes,
    );
  }

  async function halveDay() {
    const changes = await sheet.save(attendance.halveDay);
    sheet.offerUndo(`${changes.length} changed to half day`, changes);
  }

  async function clearAll() {
    const changes = await sheet.save(attendance.clearAll);
    sheet.offerUndo(`${changes.length} marks cleared`, changes);
  }

  async function overtimeAll() {
    const changes = await present((close) => (
      <CrewOvertimeDialog day={day} rows={sheet.rows()} close={close} />
    ));
    if (changes) sheet.offerUndo(`Overtime set for ${changes.length}`, changes);
  }

  function more() {
    const rows = sheet.rows();
    const counts = totalDay(rows);
    const forUnmarked = (item) =>
      counts.unmarked > 0 && { ...item, caption: `For the ${counts.unmarked} not marked yet` };
    const forPresent = (item) =>
      counts.present > 0 && { ...item, caption: `For the ${counts.present} marked present` };
    menu('The whole crew', [
      forUnmarked({
        icon: 'circle-half-full',
        label: 'All half day',
        onPress: () => markAll('half'),
      }),
      forUnmarked({
        icon: 'cancel',
        label: 'No work: all absent',
        onPress: () => markAll('absent'),
      }),
      forPresent({ icon: 'clock-plus-outline', label: 'Overtime for all', onPress: overtimeAll }),
      forPresent({ icon: 'weather-pouring', label: 'Stopped early: half day', onPress: halveDay }),
      rows.length > 0 && {
        icon: 'hand-coin-outline',
        label: 'Kharchi to several',
        ...link('KharchiForMany', day),
      },
      {
        icon: 'account-multiple-plus-outline',
        label: 'Day labour',
        caption: 'Hired for the day, with no names',
        ...link('DayLabourForm', day),
      },
      allCleared(rows).length > 1 && {
        icon: 'eraser',
        label: 'Clear all marks',
        onPress: clearAll,
      },
    ]);
  }

  return { markAllPresent: () => markAll('full'), more };
}
