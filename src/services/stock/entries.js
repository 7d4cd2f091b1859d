// What every stock entry shares: its place in the day and the guards on a save.
import { STOCK_KINDS } from '../../constants/kinds.js';
import { earlierOf, formatDay } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { formatQuantity, quantityText } from '../../utils/quantity.js';
import { refuse, warn } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { checkpointsFrom, lowestLevel, PLACE, REGISTER, STOCK_SIGN } from './levels.js';

export const entryRules = (tx) => ({
  materialId: field.chosen('a material'),
  date: field.dayUpTo(tx.today),
  quantity: field.positiveQuantity,
  note: field.note,
});

/** A saved entry as its form holds it, or the start of a new one. */
export async function entryDraft(tx, { id, siteId, materialId }) {
  if (!id) return { siteId, materialId, date: tx.today };
  const saved = await mustFind(tx, 'stockEntries', id);
  return {
    ...saved,
    savedRate: { amount: saved.amount, quantity: saved.quantity },
    quantity: quantityText(saved.quantity),
    amount: saved.amount === null ? '' : moneyText(saved.amount),
  };
}

const sameRegister = (a, b) => a?.siteId === b.siteId && a.materialId === b.materialId;
export const sameDay = (a, b) => sameRegister(a, b) && a.date === b.date;

export const countOn = (tx, { siteId, materialId, date }) =>
  tx.get(`SELECT * FROM stockEntries WHERE ${REGISTER} AND date = :date AND kind = 'count'`, {
    siteId,
    materialId,
    date,
  });

async function placeFor(tx, entry, before, beforeCount) {
  if (!(await countOn(tx, entry))) return PLACE.beforeCount;
  const stays = sameDay(before, entry) && before.place === PLACE.beforeCount;
  return (beforeCount ?? stays) ? PLACE.beforeCount : PLACE.afterCount;
}

/** Saves any entry but a count. */
export async function putStockEntry(tx, before, entry, beforeCount) {
  const place = entry.place ?? (await placeFor(tx, entry, before, beforeCount));
  const id = await tx.putEntry('stockEntries', before?.id, { ...entry, place });
  return { ...entry, id, place };
}

async function guardLevel(tx, entry, goingOut) {
  const checkpoints = await checkpointsFrom(tx, entry);
  const first = checkpoints.find(({ level }) => level < 0);
  if (!first) return;
  const material = await mustFind(tx, 'materials', entry.materialId);
  if (goingOut) {
    const most = Math.max(0, entry.quantity + lowestLevel(checkpoints));
    refuse(`Only ${formatQuantity(most, material)} on hand`, 'quantity');
  }
  const site = await mustFind(tx, 'sites', entry.siteId);
  const missing = formatQuantity(-first.level, material);
  refuse(
    `${material.name} at ${site.name} would fall short by ${missing} on ${formatDay(first.date)}. Correct what went out first.`,
  );
}

async function warnOfValue(tx, input, { siteId, materialId }) {
  const value = await tx.value(
    `SELECT sum(amount * ${STOCK_SIGN}) FROM stockEntries
     WHERE ${REGISTER} AND kind IN ('delivery', 'transferIn', 'return', 'transferOut')`,
    { siteId, materialId },
  );
  if (value >= 0) return;
  const { name } = await mustFind(tx, 'materials', materialId);
  const site = await mustFind(tx, 'sites', siteId);
  warn(input, {
    code: 'valueOut',
    title: 'More value out than in',
    message: `${name} returned or transferred from ${site.name} would be worth ${tx.money(-value)} more than all that came in.`,
    action: 'Go ahead',
  });
}

/**
 * The one check after every add, edit and delete: `saved` are the entries as they now stand, and
 * `gone` as they stood. A refusal here rolls the whole save back.
 */
export async function guardStock(tx, input, { saved = [], gone = [] }) {
  const former = gone.filter(Boolean);
  for (const entry of saved) await guardLevel(tx, entry, STOCK_KINDS[entry.kind].sign < 0);
  for (const entry of former) await guardLevel(tx, entry, false);
  for (const entry of [...saved, ...former]) {
    if (Number.isInteger(entry.amount)) await warnOfValue(tx, input, entry);
  }
}

/** The stock at a place in a day and at each checkpoint up to the next count, without `edited`. */
export async function levelsAhead(tx, entry, edited) {
  const from = sameRegister(edited, entry) ? earlierOf(edited.date, entry.date) : entry.date;
  const checkpoints = await checkpointsFrom(tx, { ...entry, date: from }, edited?.id);
  const passed = checkpoints.filter(
    ({ date, place }) => date < entry.date || (date === entry.date && place <= entry.place),
  );
  const later = checkpoints.slice(passed.length);
  const nextCount = later.findIndex(({ place }) => place === PLACE.count);
  return [passed.at(-1), ...(nextCount < 0 ? later : later.slice(0, nextCount))];
}

/** Where a form's entry would lie, and the most that could go out there. */
export async function stockAvailable(tx, { id, siteId, toSiteId, materialId, date, beforeCount }) {
  const entry = { siteId: siteId ?? toSiteId, materialId, date };
  const edited = await findEdited(tx, 'stockEntries', id);
  const place = await placeFor(tx, entry, edited, beforeCount);
  const available = lowestLevel(await levelsAhead(tx, { ...entry, place }, edited));
  if (await countOn(tx, entry))
    return { available, hasCount: true, beforeCount: place === PLACE.beforeCount };

  // A transfer also meets a count at the site that it goes to.
  const arrival = { ...entry, siteId: toSiteId };
  if (!toSiteId || !(await countOn(tx, arrival)))
    return { available, hasCount: false, beforeCount: false };
  const arrived = edited && (await halvesOf(tx, edited)).find(({ kind }) => kind === 'transferIn');
  const arrivalPlace = await placeFor(tx, arrival, arrived, beforeCount);
  return { available, hasCount: true, beforeCount: arrivalPlace === PLACE.beforeCount };
}

/** An entry, or what is left of a transfer's two halves. */
export const halvesOf = (tx, entry) =>
  entry.transferId
    ? tx.all('SELECT * FROM stockEntries WHERE transferId = :transferId ORDER BY seq', entry)
    : [entry];

/** Puts a day's entries back in the order entered, ahead of any count. */
export const gatherDay = (tx, { siteId, materialId, date }) =>
  tx.run(
    `UPDATE stockEntries SET place = ${PLACE.beforeCount}
     WHERE ${REGISTER} AND date = :date AND place = ${PLACE.afterCount}`,
    { siteId, materialId, date },
  );

/** Deletes any entry but a challan's line. */
export async function removeStockEntry(tx, input) {
  const gone = await halvesOf(tx, await mustFind(tx, 'stockEntries', input.id));
  for (const entry of gone) {
    await tx.remove('stockEntries', entry.id);
    if (entry.kind === 'count') await gatherDay(tx, entry);
  }
  await guardStock(tx, input, { gone });
}
