// Every save of the day sheet is a list of changes: a row `before`, and the same row `after`.
import { isSameMark, priced } from './marks.js';
import { addMarks, removeMarks, updateMarks } from './savedMarks.js';
import { warnIfSettled } from './settledDays.js';
import { rowsOf } from './sheet.js';

/** Saves changes to the sheet of the input's site and date, and returns those that changed something. */
export async function saveChanges(tx, input, wanted) {
  const { siteId, date } = input;
  const changes = wanted.filter(({ before, after }) => !isSameMark(before, after));
  if (!changes.length) return changes;
  const dayOf = ({ workerId, elsewhereId }) => ({ siteId: elsewhereId ?? siteId, workerId, date });
  const marked = changes
    .flatMap(({ before, after }) => [before, after])
    .filter((row) => row.status);
  await warnIfSettled(tx, input, marked.map(dayOf));

  const marksWhere = (wasMarked) =>
    changes
      .filter(({ before, after }) => after.status && Boolean(before.status) === wasMarked)
      .map(({ after }) => ({ ...dayOf(after), ...priced(after) }));
  await addMarks(tx, marksWhere(false));
  await updateMarks(tx, marksWhere(true));
  await removeMarks(
    tx,
    date,
    changes.filter(({ after }) => !after.status).map(({ after }) => after.workerId),
  );
  return changes;
}

/** Takes back the `changes` that a save returned, but leaves any mark that has been changed since. */
export async function undo(tx, input) {
  const workerIds = input.changes.map(({ after }) => after.workerId);
  const rows = new Map((await rowsOf(tx, input, workerIds)).map((row) => [row.workerId, row]));
  const untouched = input.changes.filter(
    ({ after }) => rows.has(after.workerId) && isSameMark(rows.get(after.workerId), after),
  );
  return saveChanges(
    tx,
    input,
    untouched.map(({ before, after }) => ({ before: after, after: before })),
  );
}
