import { CATEGORIES } from '../constants/kinds.js';

/** SQL for the number of the row `worker` among all of that name, which is the same in every list. */
export const ORDINAL = `(SELECT count(*) FROM workers
  WHERE nameKey = worker.nameKey AND rowid <= worker.rowid) AS ordinal`;

/** The columns of the row `worker` that `tellApart` needs. */
export const WORKER = `worker.id AS workerId, worker.name, nameKey, category, trade, phone, ${ORDINAL}`;

const TELLS = [
  ({ trade, category }) => trade ?? CATEGORIES[category].label,
  ({ phone }) => phone ?? 'no phone',
  ({ ordinal }) => `no. ${ordinal}`,
];

/** Gives each row of a worker a `label`: their name, and for namesakes the first thing that differs. */
export function tellApart(rows) {
  const byName = new Map();
  for (const row of rows)
    byName.set(row.nameKey, (byName.get(row.nameKey) ?? new Map()).set(row.workerId, row));
  return rows.map((row) => {
    const alike = [...byName.get(row.nameKey).values()];
    if (alike.length === 1) return { ...row, label: row.name };
    const tell = TELLS.find((of) => new Set(alike.map(of)).size === alike.length);
    return { ...row, label: `${row.name} (${tell(row)})` };
  });
}

/** The `label`, by id, of each worker who has an account at a site and shares a name. */
export async function namesakesAt(tx, { siteId }) {
  const workers = await tx.all(
    `SELECT ${WORKER} FROM accounts CROSS JOIN workers worker ON worker.id = holderId
     WHERE siteId = :siteId
       AND EXISTS (SELECT 1 FROM workers WHERE nameKey = worker.nameKey AND rowid <> worker.rowid)`,
    { siteId },
  );
  return new Map(tellApart(workers).map(({ workerId, label }) => [workerId, label]));
}
