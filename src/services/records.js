// Look-ups and SQL that several subjects share.
import { FIRST_DAY, LAST_DAY } from '../utils/dates.js';
import { refuse, warn } from '../utils/refusal.js';
import { nameKeyOf } from '../utils/text.js';

/** A read of one table that no trigger or cascade writes. Its answer outlasts saves to any other. */
export const listOfNames = (table, columns, order) =>
  Object.assign((tx) => tx.all(`SELECT ${columns} FROM ${table} ORDER BY ${order}`), { table });

export async function mustFind(tx, table, id) {
  const record = await tx.get(`SELECT * FROM ${table} WHERE id = :id`, { id: id ?? null });
  return record ?? refuse('This is no longer in the books');
}

const CHOSEN_FROM = {
  siteId: 'sites',
  toSiteId: 'sites',
  workerId: 'workers',
  supplierId: 'suppliers',
  materialId: 'materials',
};

/** A form can stay open while something that it has chosen is deleted. */
export async function refuseDeletedChoice(tx, input) {
  for (const [name, table] of Object.entries(CHOSEN_FROM)) {
    if (input[name] && !(await tx.get(`SELECT 1 FROM ${table} WHERE id = :${name}`, input)))
      refuse(`This ${table.slice(0, -1)} is no longer in the books`);
  }
}

/** The record that a form edits, or null when the form adds one. */
export const findEdited = (tx, table, id) => (id ? mustFind(tx, table, id) : null);

/** The other record that has a name. One that keeps its own name is not held up by it. */
async function findNamesake(tx, table, name, id) {
  const key = nameKeyOf(name);
  if ((await findEdited(tx, table, id))?.nameKey === key) return null;
  return tx.get(`SELECT * FROM ${table} WHERE nameKey = :key`, { key });
}

export async function refuseNamesake(tx, table, name, id) {
  const existing = await findNamesake(tx, table, name, id);
  if (existing) refuse(`${existing.name} is already in the books`, 'name');
}

export async function warnOfNamesake(tx, table, input, message) {
  if (await findNamesake(tx, table, input.name, input.id))
    warn(input, { code: 'namesake', title: 'Same name', message, action: 'Save anyway' });
}

/** Whether a worker or a supplier has an entry at any site. */
export const hasAccount = async (tx, id) =>
  Boolean(await tx.get('SELECT 1 FROM accounts WHERE holderId = :id', { id }));

export async function hasEntries(tx, column, id, tables) {
  const anywhere = tables.map((table) => `EXISTS (SELECT 1 FROM ${table} WHERE ${column} = :id)`);
  return Boolean(await tx.value(`SELECT ${anywhere.join(' OR ')}`, { id }));
}

/** Joins `rate`: the rates of `worker` that hold on :date. */
export const RATE_ON_DATE = `
  JOIN workerRates rate ON rate.workerId = worker.id AND rate.fromDate =
    (SELECT max(fromDate) FROM workerRates WHERE workerId = worker.id AND fromDate <= :date)`;

/** A range with either end left open, as `BETWEEN :from AND :to` needs it. */
export const bounded = ({ from, to }) => ({ from: from || FIRST_DAY, to: to || LAST_DAY });

/** SQL that looks a number up in a table of kinds, so that the table stays its only statement. */
export const sqlCaseOf = (column, table, key) =>
  `CASE ${column} ${Object.entries(table)
    .map(([kind, row]) => `WHEN '${kind}' THEN ${row[key]}`)
    .join(' ')} END`;

export const PAGE_SIZE = 20;

/** One page of a query, and the offset of the next. A `limit` of Infinity gives every row. */
export async function readPage(tx, sql, values, { offset = 0, limit = PAGE_SIZE }) {
  const found = await tx.all(`${sql} LIMIT :limit OFFSET :offset`, {
    ...values,
    offset,
    limit: limit === Infinity ? -1 : limit + 1,
  });
  return { rows: found.slice(0, limit), next: found.length > limit ? offset + limit : null };
}
