// Works out, entry by entry, the peshgi outstanding, its instalment and the kharchi since last settled.
import { FIRST_DAY } from '../../utils/dates.js';
import { ACCOUNT, ADVANCE_STATE, dueAfter, joinAdvanceState } from './balances.js';

const NOTHING = { peshgi: 0, instalment: 0, kharchi: 0 };
const PARTS = Object.keys(NOTHING);
const differ = (a, b) => PARTS.some((part) => a[part] !== b[part]);

const EARLIER = `${ACCOUNT} AND (date, seq) < (:date, :seq)`;

/** The advance that stands at an entry, leaving out wages that have not yet been set against it. */
export async function standingAdvance(tx, entry) {
  const reckonedTo = await tx.value(
    `SELECT max(settledTo, coalesce((SELECT max(date) FROM wageEntries
       WHERE ${EARLIER} AND date > settledTo
         AND (kind IN ('balance', 'writeOff') OR kind = 'repayment' AND moveId IS NOT NULL)), ''))
     FROM (SELECT coalesce((SELECT periodEnd FROM wageEntries INDEXED BY settlementsByPeriod
       WHERE ${EARLIER} AND periodEnd IS NOT NULL ORDER BY periodEnd DESC LIMIT 1),
       '${FIRST_DAY}') AS settledTo)`,
    entry,
  );
  return -(await dueAfter(tx, entry, reckonedTo));
}

const lent = (state, { amount, given }) => ({
  peshgi: state.peshgi + amount,
  instalment: given,
});

const recovering = (state, { recovered }) => ({ peshgi: Math.max(0, state.peshgi - recovered) });

async function lowered(state, entry, tx) {
  const against = Math.min(state.peshgi, entry.amount);
  const left = state.peshgi - against;
  return {
    peshgi: left && (await dueAfter(tx, entry)) < 0 ? left : 0,
    kharchi: state.kharchi - (entry.amount - against),
  };
}

/** What each kind of entry changes. `given` is the instalment typed with it. */
const STEPS = {
  opening: (state, entry) => entry.given !== null && lent(state, entry),
  advance: (state, entry) =>
    entry.given === null ? { kharchi: state.kharchi + entry.amount } : lent(state, entry),
  settlement: (state, entry) => ({ ...recovering(state, entry), kharchi: 0 }),
  balance: recovering,
  repayment: lowered,
  writeOff: lowered,
  async instalment(state, entry, tx) {
    const peshgi = entry.given > 0 && !state.peshgi ? await standingAdvance(tx, entry) : 0;
    return { instalment: entry.given, ...(peshgi > 0 && { peshgi, kharchi: 0 }) };
  },
};

/**
 * Each account's entries since its first changed day, led by those of the last day before, which
 * stand. A settlement paid ahead of a changed day lets that day count from the date it was paid.
 */
const entriesSince = (tx, accounts) =>
  tx.all(
    `WITH changed (account, siteId, workerId, since) AS MATERIALIZED (
       SELECT key, value ->> 0, value ->> 1, coalesce(
         (SELECT min(date) FROM wageEntries INDEXED BY settlementsByPeriod
          WHERE siteId = value ->> 0 AND workerId = value ->> 1
            AND periodEnd >= value ->> 2 AND date < value ->> 2), value ->> 2)
       FROM json_each(:accounts))
     SELECT account, date < since AS stands, entry.seq, date, kind, amount, recovered,
       entry.instalment AS given, ${ADVANCE_STATE}
     FROM changed CROSS JOIN wageEntries entry USING (siteId, workerId)
     LEFT JOIN advanceStates state ON state.seq = entry.seq
     WHERE date >= coalesce((SELECT max(date) FROM wageEntries
       WHERE siteId = changed.siteId AND workerId = changed.workerId AND date < since), '')
     ORDER BY account, date, entry.seq`,
    { accounts: accounts.map(({ siteId, workerId, from }) => [siteId, workerId, from]) },
  );

async function keepStates(tx, states) {
  const ended = states.filter((state) => !differ(state, NOTHING)).map(({ seq }) => seq);
  const standing = states.filter((state) => differ(state, NOTHING));
  if (ended.length) {
    await tx.run('DELETE FROM advanceStates WHERE seq IN (SELECT value FROM json_each(:ended))', {
      ended,
    });
  }
  if (standing.length) {
    await tx.run(
      `REPLACE INTO advanceStates (seq, ${PARTS})
       SELECT ${['seq', ...PARTS].map((part) => `value ->> '${part}'`)} FROM json_each(:standing)`,
      { standing },
    );
  }
}

export async function workOutAdvances(tx, changes) {
  const accounts = changes.accounts.filter(({ workerId }) => workerId);
  if (!accounts.length) return;
  const states = accounts.map(() => NOTHING);
  const changed = [];
  for (const entry of await entriesSince(tx, accounts)) {
    const account = accounts[entry.account];
    const before = states[entry.account];
    const { peshgi, instalment, kharchi } = entry.stands
      ? entry
      : { ...before, ...(await STEPS[entry.kind]?.(before, { ...account, ...entry }, tx)) };
    const state = { seq: entry.seq, peshgi, instalment, kharchi };
    if (differ(state, entry)) changed.push(state);
    states[entry.account] = state;
  }
  await keepStates(tx, changed);
}

export const advanceBefore = (tx, entry) =>
  tx.get(`SELECT ${ADVANCE_STATE} FROM (SELECT 1) ${joinAdvanceState(EARLIER)}`, entry);
