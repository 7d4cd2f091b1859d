// "Tallied up to": the balance that both sides agreed for a day, at one site or for all together.
// A tally also keeps `inBooks`, the khata's own balance for that day as the user last let it stand.
import { moneyText } from '../../utils/money.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { bounded, findEdited, mustFind } from '../records.js';
import { balanceOn, supplierAccount } from './balances.js';

const SHOWN = 'id, siteId, date, agreed, inBooks - agreed AS difference, note';

/** A khata's own tallies in a range, latest first. */
export const talliesIn = (tx, { siteId, supplierId, from, to }) =>
  tx.all(
    `SELECT ${SHOWN} FROM tallies
     WHERE supplierId = :supplierId AND siteId IS :siteId AND date BETWEEN :from AND :to
     ORDER BY date DESC`,
    { siteId, supplierId, ...bounded({ from, to }) },
  );

/** The latest tally that covers a khata: its own, or one for all sites. */
export const latestTally = (tx, { siteId = null, supplierId }) =>
  tx.get(
    `SELECT ${SHOWN} FROM tallies
     WHERE supplierId = :supplierId AND (siteId IS NULL OR siteId = :siteId) AND date <= :today
     ORDER BY date DESC, seq DESC LIMIT 1`,
    { siteId, supplierId, today: tx.today },
  );

/** A new tally is for the site, or for `allSites`, up to the end of a past range on screen or today. */
export async function draft(tx, { id, siteId, allSites, supplierId, upTo }) {
  const saved = await findEdited(tx, 'tallies', id);
  const tally = saved
    ? { ...saved, amount: moneyText(saved.agreed), isAdvance: saved.agreed < 0 }
    : { siteId: allSites ? null : siteId, supplierId, date: upTo < tx.today ? upTo : tx.today };
  const { name, siteName } = await supplierAccount(tx, tally);
  return {
    ...tally,
    name,
    siteName: tally.siteId && siteName,
    inBooks: await balanceOn(tx, tally),
  };
}

/** The balance that a form agrees to, and how far the khata is above it. What is not typed is the khata's. */
export function tallyOutcome(inBooks, { amount, isAdvance }) {
  const paise = field.peekOne(amount, field.money) ?? Math.abs(inBooks);
  const agreed = (isAdvance ?? inBooks < 0) ? 0 - paise : paise;
  return { agreed, difference: inBooks - agreed };
}

async function save(tx, input) {
  const { id = null, siteId = null, supplierId } = input;
  const { date, note } = field.read(input, {
    date: field.dayUpTo(tx.today),
    amount: field.optional(field.money),
    note: field.note,
  });
  await findEdited(tx, 'tallies', id);
  await supplierAccount(tx, input);
  const tally = { siteId, supplierId, date, note };
  const twin = (await talliesIn(tx, { ...tally, from: date, to: date })).find(
    (other) => other.id !== id,
  );
  if (twin)
    refuse('This khata is already tallied up to that day', 'date', { kind: 'tally', id: twin.id });
  const inBooks = await balanceOn(tx, tally);
  return tx.putEntry('tallies', id, {
    ...tally,
    inBooks,
    agreed: tallyOutcome(inBooks, input).agreed,
  });
}

async function remove(tx, { id }) {
  await mustFind(tx, 'tallies', id);
  await tx.remove('tallies', id);
}

export const tallies = { reads: { draft }, saves: { save, remove } };
