// The returns that go along when a challan is corrected.
import { REGISTER } from './places.js';

const INHERITED = ['siteId', 'supplierId', 'materialId', 'date', 'place'];

/** "Received less" is a return that takes these from its line. */
export const inheritedFrom = (line) => ({
  ...Object.fromEntries(INHERITED.map((column) => [column, line[column]])),
  deliveryId: line.id,
});

/** The "received less" of any lines among these entries. */
export function receivedLessOn(tx, entries) {
  const ids = entries.filter(({ kind }) => kind === 'delivery').map(({ id }) => id);
  if (!ids.length) return [];
  return tx.all(
    'SELECT * FROM stockEntries WHERE deliveryId IN (SELECT value FROM json_each(:ids))',
    { ids },
  );
}

/** The returns from a line's date on, if it was the only delivery of the supplier that it had. */
const strandedReturns = (tx, { was, line }) =>
  tx.all(
    `SELECT * FROM stockEntries WHERE ${REGISTER} AND kind = 'return' AND date >= :date
       AND supplierId IS :supplierId AND deliveryId IS NULL AND NOT EXISTS (
         SELECT 1 FROM stockTotals
         WHERE ${REGISTER} AND entryKind = 'delivery' AND supplierId = coalesce(:supplierId, ''))`,
    { ...was, date: line.date },
  );

/** Moves what hangs on edited lines, and returns those entries as `saved` and as `gone`. */
export async function followLines(tx, { saved, gone }) {
  const edits = saved
    .map((line) => ({ line, was: gone.find(({ id }) => id === line.id) }))
    .filter(({ was }) => was?.kind === 'delivery');
  const lines = edits.map(({ line }) => line);
  const moves = new Map();
  for (const less of await receivedLessOn(tx, lines)) {
    const line = lines.find(({ id }) => id === less.deliveryId);
    moves.set(less.id, [less, { ...inheritedFrom(line), field: line.field }]);
  }
  for (const was of gone.filter(({ kind }) => kind === 'delivery')) {
    const line = saved.find(({ challanId }) => challanId === was.challanId);
    if (!line || line.supplierId === was.supplierId) continue;
    for (const stranded of await strandedReturns(tx, { was, line }))
      moves.set(stranded.id, [stranded, { supplierId: line.supplierId }]);
  }
  const moved = [...moves.values()].map(([entry, to]) => ({ ...entry, ...to, followed: true }));
  if (moved.length) await tx.updateMany('stockEntries', moved, { by: ['id'], set: INHERITED });
  return { saved: moved, gone: [...moves.values()].map(([entry]) => entry) };
}
