import { useEffect } from 'react';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks } from '../../contexts/services.js';
import { useToday } from '../../contexts/today.js';
import { useAttempt } from '../../hooks/useAction.js';
import { useLink } from '../../hooks/useLink.js';
import { allPresent, markedElsewhere, withStatus } from '../../services/attendance/marks.js';
import { formatHalves } from '../../utils/numbers.js';
import { counted } from '../../utils/text.js';
import { OvertimeDialog } from './OvertimeDialog.js';

/** What the controls of a day sheet do. `day` is `{ siteId, date }`. */
export function useDayActions(day, shownRows, paintWhile) {
  const today = useToday();
  const link = useLink();
  const { attendance } = useBooks();
  const { present, notify, withdrawAction, ask, menu } = useOverlays();
  const attempt = useAttempt();
  useEffect(() => withdrawAction, [withdrawAction]);

  const save = (work, input) => attempt((confirmed) => work({ ...day, ...input, confirmed }));
  const offerUndo = (message, work, input) =>
    notify(message, { label: 'Undo', onPress: () => save(work, input) });
  const offerMarkBack = (message, { workerId, status, otHalfHours }) =>
    offerUndo(message, attendance.mark, { workerId, status, hours: formatHalves(otHalfHours) });
  const agreesToMove = (row) =>
    ask({
      title: 'Marked at another site',
      message: markedElsewhere(row, day.date),
      action: 'Move here',
    });

  async function mark(row, status) {
    const { workerId, elsewhere, otHalfHours } = row;
    if (elsewhere ? !(await agreesToMove(row)) : status === row.status) return;
    const painted = { ...row, ...withStatus(row, status), elsewhere: null };
    const work = (input) => paintWhile([painted], attendance.mark(input), (savedRow) => [savedRow]);
    const { saved } = await save(work, { workerId, status, moveHere: Boolean(elsewhere) });
    if (saved && painted.otHalfHours < otHalfHours) offerMarkBack('Overtime dropped', row);
  }

  async function clear({ workerId }) {
    const { result: cleared } = await save(attendance.clear, { workerId });
    if (cleared) offerUndo('Mark cleared', attendance.undoClear, { workerId, cleared });
  }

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

  const more = (row) =>
    menu(row.name, [
      {
        icon: 'hand-coin-outline',
        label: 'Give kharchi',
        ...link('WagePaymentForm', { workerId: row.workerId, kind: 'advance' }),
      },
      {
        icon: 'book-account-outline',
        label: 'Open passbook',
        ...link('Worker', { workerId: row.workerId }),
      },
      row.status &&
        !row.elsewhere && { icon: 'eraser', label: 'Clear mark', onPress: () => clear(row) },
    ]);

  async function markAll() {
    // A past day asks first, so nothing is painted before the answer.
    const painted = day.date === today ? allPresent(shownRows()) : [];
    const { result } = await save((input) =>
      paintWhile(painted, attendance.markAll(input), ({ marked }) => marked),
    );
    if (!result?.workerIds.length) return;
    const { workerIds, skipped } = result;
    if (skipped.length) {
      const message = skipped
        .map(({ name, elsewhere }) => `${name} is marked at ${elsewhere}.`)
        .join('\n');
      await ask({ title: `${counted(skipped.length, 'worker')} skipped`, message });
    }
    offerUndo(`${workerIds.length} marked present`, attendance.undoMarkAll, { workerIds });
  }

  const onRow = (action) => (workerId, status) =>
    action(
      shownRows().find((row) => row.workerId === workerId),
      status,
    );
  return { mark: onRow(mark), overtime: onRow(overtime), more: onRow(more), markAll };
}
