import { EmptyState } from '../../components/EmptyState.js';
import { EntryRow, List } from '../../components/List.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ENTRY_KINDS } from '../../constants/entries.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks } from '../../contexts/services.js';
import { useToday } from '../../contexts/today.js';
import { useAttempt } from '../../hooks/useAction.js';
import { entryLink } from '../../hooks/useLink.js';
import { usePickDay } from '../../hooks/usePickDay.js';
import { entriesAhead } from '../../queries/dashboard.js';
import { useRead } from '../../queries/useRead.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';

/** A mark has no form, and no day sheet reaches past today. */
function useMarkMenu() {
  const { attendance } = useBooks();
  const { menu } = useOverlays();
  const today = useToday();
  const attempt = useAttempt();
  const pickDay = usePickDay();
  return ({ name, params: mark }) => {
    const redate = (toDate) =>
      attempt((confirmed) => attendance.redate({ ...mark, toDate, confirmed }));
    menu(name, [
      { icon: 'calendar-today', label: 'Move to today', onPress: () => redate(today) },
      {
        icon: 'calendar-outline',
        label: 'Move to another day',
        onPress: () => pickDay(today, redate),
      },
      {
        icon: 'eraser',
        label: 'Clear mark',
        onPress: () => attempt((confirmed) => attendance.clear({ ...mark, confirmed })),
      },
    ]);
  };
}

export function EntriesAheadScreen() {
  const markMenu = useMarkMenu();
  const today = useToday();
  const entries = useRead(entriesAhead);
  const advice = `The phone says that today is ${formatDay(today)}. If that is wrong, set its clock. If it is right, tap each entry to change its date or remove it.`;
  return (
    <Screen title="Dated after today" subtitle="All sites">
      <List
        rows={entries}
        header={entries?.length > 0 && <Notice icon="clock-alert-outline" message={advice} />}
        empty={<EmptyState icon="check-circle-outline" message="Nothing is dated after today." />}
        renderRow={(entry) => (
          <EntryRow
            title={ENTRY_KINDS[entry.kind].label}
            value={formatDay(entry.date)}
            caption={dotted(entry.name, entry.detail, entry.note, entry.siteName)}
            {...(entry.kind === 'mark' ? { onPress: () => markMenu(entry) } : entryLink(entry))}
          />
        )}
      />
    </Screen>
  );
}

EntriesAheadScreen.opensWith = () => [[entriesAhead]];
