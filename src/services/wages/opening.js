// What a worker was owed, or held as an advance, when the site's books began.
import { FIRST_DAY } from '../../utils/dates.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited } from '../records.js';
import { ACCOUNT, workerAccount } from './balances.js';
import { putGuarded, removeGuarded } from './guards.js';
import { INSTALMENT, typedAmounts } from './typed.js';

export const OPENING_RULES = { opening: field.moneyOrZero, isAdvance: field.flag(false) };

const findOpening = (tx, account) =>
  tx.get(`SELECT * FROM wageEntries WHERE ${ACCOUNT} AND kind = 'opening'`, account);

export async function openingDraft(tx, { siteId, workerId = null }) {
  const saved = await findOpening(tx, { siteId, workerId });
  const { amount = '', instalment = '' } = saved ? typedAmounts(saved) : {};
  return { opening: amount, isAdvance: Boolean(saved?.isAdvance), instalment };
}

/** An empty amount removes the opening balance. */
export async function setOpening(tx, input, edited) {
  const { siteId, workerId } = input;
  const { opening: amount, ...terms } = field.read(input, {
    ...OPENING_RULES,
    instalment: input.isAdvance ? INSTALMENT : () => null,
  });
  const standing = await findOpening(tx, { siteId, workerId });
  const before = edited ?? standing;
  if (standing && standing.id !== before.id) refuse('There is an opening balance there already');
  if (!amount) return before && removeGuarded(tx, [before], 'opening');
  const entry = { siteId, workerId, kind: 'opening', date: FIRST_DAY, amount, ...terms };
  if (Object.keys(entry).every((key) => entry[key] === before?.[key])) return before.id;
  return (await putGuarded(tx, before, entry, 'opening')).id;
}

export async function draft(tx, input) {
  const { siteId, workerId } = (await findEdited(tx, 'wageEntries', input.id)) ?? input;
  const account = await workerAccount(tx, { siteId, workerId });
  return { id: input.id, siteId, workerId, ...(await openingDraft(tx, account)), account };
}

const save = async (tx, input) =>
  setOpening(tx, input, await findEdited(tx, 'wageEntries', input.id));

export const workerOpenings = { reads: { draft }, saves: { save } };
