// What must hold after any change to a worker's entries.
import { wageKindOf } from '../../constants/wages.js';
import { formatDay } from '../../utils/dates.js';
import { refuse } from '../../utils/refusal.js';
import { ACCOUNT, dueUpTo } from './balances.js';

/** Moves away and write-offs, which `where` picks, with what is due just after each and overall. */
const givenUp = (tx, where, values) =>
  tx.all(
    `SELECT entry.*, ${dueUpTo('entry.date', 'entry.date', 'entry.seq')} AS dueAfter,
       account.owed AS due, (SELECT name FROM sites WHERE id = entry.siteId) AS siteName
     FROM (SELECT * FROM wageEntries WHERE ${where}) entry
     CROSS JOIN accounts account ON account.siteId = entry.siteId AND holderId = entry.workerId
     WHERE kind = 'writeOff' OR kind = 'repayment' AND moveId IS NOT NULL ORDER BY date, seq`,
    values,
  );

const AMONG = 'id IN (SELECT value FROM json_each(:ids))';
const idsOf = (entries) => entries.map(({ id }) => id);
const isAnAdvance = ({ kind, isAdvance }) => kind === 'advance' || isAdvance;
const givesUp = ({ kind, moveId }) => kind === 'writeOff' || (kind === 'repayment' && moveId);
const unbacked = ({ dueAfter, amount }) => Math.min(amount, Math.max(0, dueAfter));

/** One that later marks have left too large can still be corrected, as long as it gets no worse. */
function refuseAboveAdvance(tx, entry, was, field) {
  const onSameAccount = was?.siteId === entry.siteId && was.workerId === entry.workerId;
  const isTooHigh = (figure) => entry[figure] > Math.max(0, onSameAccount ? was[figure] : 0);
  if (!isTooHigh('dueAfter') && !isTooHigh('due')) return;
  const most = entry.amount - Math.max(entry.dueAfter, entry.due);
  const where = `at ${entry.siteName}${entry.dueAfter > entry.due ? ` on ${formatDay(entry.date)}` : ''}`;
  refuse(
    most > 0 ? `The advance ${where} is only ${tx.money(most)}` : `There is no advance ${where}`,
    field,
  );
}

function refuseUnbacked(tx, entry, was, field) {
  if (unbacked(entry) <= unbacked(was)) return;
  refuse(
    `The ${tx.money(entry.amount)} ${entry.moveId ? 'moved' : 'written off'} on ${formatDay(entry.date)} would be ${tx.money(unbacked(entry))} more than the advance. Correct that first.`,
    field,
    { kind: wageKindOf(entry), id: entry.id },
  );
}

async function refuseOverRepaid(tx, entries, field) {
  const account = await tx.get(
    `SELECT (SELECT name FROM sites WHERE id = account.siteId) AS siteName, -paid - coalesce(
       (SELECT amount FROM wageEntries WHERE siteId = account.siteId AND workerId = holderId
          AND kind = 'opening' AND isAdvance), 0) AS excess
     FROM json_each(:accounts) CROSS JOIN accounts account
     WHERE account.siteId = value ->> 0 AND holderId = value ->> 1 AND excess > 0`,
    { accounts: entries.map(({ siteId, workerId }) => [siteId, workerId]) },
  );
  if (!account) return;
  const { siteName, excess } = account;
  refuse(`Repayments at ${siteName} would be ${tx.money(excess)} more than was paid there`, field);
}

/**
 * Runs `write`, which returns the entries that it saved, if any, and then checks the accounts.
 * `befores` are the entries that it changes or deletes, as they stood. Refusals land on `field`.
 */
export async function guarded(tx, befores, write, field) {
  const old = befores.filter(Boolean);
  const watched = old.some(givesUp) ? await givenUp(tx, AMONG, { ids: idsOf(old) }) : [];
  for (const advance of old.filter(isAnAdvance))
    watched.push(...(await givenUp(tx, `${ACCOUNT} AND date >= :date`, advance)));
  const saved = (await write()) ?? [];
  await tx.post();

  const ids = idsOf([...saved.filter(givesUp), ...watched]);
  for (const entry of ids.length ? await givenUp(tx, AMONG, { ids }) : []) {
    const check = idsOf(saved).includes(entry.id) ? refuseAboveAdvance : refuseUnbacked;
    const was = watched.find(({ id }) => id === entry.id);
    check(tx, entry, was, field);
  }
  await refuseOverRepaid(tx, [...saved, ...old], field);
  return saved;
}

/** Adds or changes one entry under the guards, and returns it. */
export async function putGuarded(tx, before, entry, field) {
  const write = async () => [{ ...entry, id: await tx.putEntry('wageEntries', before?.id, entry) }];
  return (await guarded(tx, [before], write, field))[0];
}

export async function removeGuarded(tx, entries, field) {
  const write = async () =>
    void (await tx.run(`DELETE FROM wageEntries WHERE ${AMONG}`, { ids: idsOf(entries) }));
  await guarded(tx, entries, write, field);
}
