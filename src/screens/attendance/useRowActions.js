import { useOverlays } from '../../contexts/overlays.js';
import { useBooks } from '../../contexts/services.js';
import { useToday } from '../../contexts/today.js';
import { useAttempt } from '../../hooks/useAction.js';
import { useLink } from '../../hooks/useLink.js';
import { usePickDay } from '../../hooks/usePickDay.js';
import { alreadyMarked, cleared, marked } from '../../services/attendance/marks.js';
import { earlierOf, formatDay } from '../../utils/dates.js';
import { OvertimeDialog } from './OvertimeDialog.js';

const moveQuestion = ({ before, after }, date) => ({
  title: 'Marked at another site',
  message:
    `${alreadyMarked(before, date)}\n\nMoving it takes the day${after.otHalfHours ? ' and its overtime' : ''} ` +
    'off that site. For work at both sites, add extra pay here.',
  choices: [
    { value: 'move', label: 'Move here' },
    { value: 'extraPay', label: 'Add extra pay here' },
  ],
});

/** What the controls on a worker's row do. `day` is `{ siteId, date }`. */
export function useRowActions(day, sheet) {
  const link = useLink();
  const { attendance } = useBooks();
  const { present, notify, ask, menu } = useOverlays();
  const attempt = useAttempt();
  const pickDay = usePickDay();
  const today = useToday();
  // A wrong clock can leave a mark, and so a sheet, in the future.
  const date = earlierOf(day.date, today);

  const pay = ({ workerId }, kind) =>
    link('WagePaymentForm', { siteId: day.siteId, date, workerId, kind }).onPress();

  async function mark(row, status) {
    const moveHere = Boolean(row.elsewhere);
    if (!moveHere && status === row.status) return;
    const change = marked(row, { status });
    const answer = moveHere && (await ask(moveQuestion(change, day.date)));
    if (answer === 'extraPay') pay(row, 'extraPay');
    if (moveHere && answer !== 'move') return;
    const input = { workerId: row.workerId, status, moveHere };
    const changes = await sheet.save(attendance.mark, input, [change]);
    if (moveHere) sheet.offerUndo('Moved here', changes);
    else if (change.after.otHalfHours < row.otHalfHours)
      sheet.offerUndo('Overtime dropped', changes);
  }

  async function clear(row) {
    const changes = await sheet.save(attendance.clear, { workerId: row.workerId }, [cleared(row)]);
    sheet.offerUndo('Mark cleared', changes);
  }

  const redate = ({ workerId }) =>
    pickDay(date, async (toDate) => {
      if (toDate === day.date) return;
      const work = (confirmed) => attendance.redate({ ...day, workerId, toDate, confirmed });
      if ((await attempt(work, 'Not moved')).saved) notify(`Mark moved to ${formatDay(toDate)}`);
    });

  function overtime(row, status) {
    if (row.elsewhere) return mark(row, status ?? row.status);
    return present((close) => (
      <OvertimeDialog
        day={day}
        row={row}
        pressed={status}
        onClear={() => clear(row)}
        close={close}
      />
    ));
  }

  function more(row) {
    const isMarkedHere = row.status && !row.elsewhere;
    menu(row.label, [
      { icon: 'hand-coin-outline', label: 'Give kharchi', onPress: () => pay(row, 'advance') },
      { icon: 'cash-plus', label: 'Add extra pay', onPress: () => pay(row, 'extraPay') },
      {
        icon: 'book-account-outline',
        label: 'Open passbook',
        ...link('Worker', { siteId: day.siteId, workerId: row.workerId }),
      },
      isMarkedHere && {
        icon: 'calendar-arrow-right',
        label: 'Move mark to another day',
        onPress: () => redate(row),
      },
      isMarkedHere && { icon: 'eraser', label: 'Clear mark', onPress: () => clear(row) },
    ]);
  }

  const onRow = (action) => (workerId, status) => action(sheet.row(workerId), status);
  return { mark: onRow(mark), overtime: onRow(overtime), more: onRow(more) };
}
