import { formatDay } from '../../utils/dates.js';
import { moneyText, withinMoneyLimit } from '../../utils/money.js';
import { multiplyDivide } from '../../utils/numbers.js';
import { formatQuantity, ONE_UNIT } from '../../utils/quantity.js';
import { refuse, warn } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited } from '../records.js';
import { countKinds, countSheet, expectedAtCount } from './countSheet.js';
import {
  countsOnDaysOf,
  entryDraft,
  entryRules,
  guardStock,
  putStockEntries,
  removeStockEntries,
} from './entries.js';
import { listMaterials } from './materials.js';
import { gatherDays, PLACE, sameDay } from './places.js';
import { readSheet, sheetDraft } from './sheets.js';
import { findOrAddWork, WORK_RULES, workNameOf } from './workNames.js';

export async function draft(tx, input) {
  const { openingRate = null, gapUsed, ...entry } = await entryDraft(tx, input);
  const rate = openingRate === null ? '' : moneyText(openingRate);
  return { ...entry, rate, gapUsed: Boolean(gapUsed), workName: await workNameOf(tx, entry) };
}

/** A day keeps one count of each kind. Returns those that these take the place of. */
async function removeReplaced(tx, input, counts) {
  const replaced = (await countsOnDaysOf(tx, counts)).filter((saved) =>
    counts.some((count) => sameDay(saved, count) && saved.kind === count.kind),
  );
  if (!replaced.length) return [];
  const materials = await listMaterials(tx);
  const sentences = replaced.map(({ materialId, quantity, openingRate }) => {
    const material = materials.find(({ id }) => id === materialId);
    const atRate = openingRate ? ` at ${tx.money(openingRate)}` : '';
    return `${material.name} was counted as ${formatQuantity(quantity, material)}${atRate}`;
  });
  warn(input, {
    code: 'recount',
    title: 'Replace that day’s count?',
    message: `${sentences.join(', ')} on ${formatDay(replaced[0].date)}. A day keeps one count.`,
    action: 'Replace',
  });
  return removeStockEntries(tx, replaced);
}

/** Only opening stock has a rate, and only another count a gap. */
async function columnsOf(tx, { rate, gapUsed, workName, path = '', ...count }, kind) {
  if (kind === 'count') {
    const workId = await findOrAddWork(tx, { ...count, workName: gapUsed && workName, path });
    return { ...count, kind, gapUsed, workId, openingRate: null, amount: null };
  }
  const amount = withinMoneyLimit(
    multiplyDivide(count.quantity, rate ?? 0, ONE_UNIT),
    `${path}rate`,
  );
  return { ...count, kind, gapUsed: 0, workId: null, openingRate: rate, amount };
}

/** Saves counts of one site and day. `before` is the saved count, when one is edited. */
async function putCounts(tx, input, counts, before = null) {
  const kinds = await countKinds(tx, counts, before);
  const changes = [];
  for (const [index, count] of counts.entries()) {
    const entry = { ...(await columnsOf(tx, count, kinds[index])), place: PLACE[kinds[index]] };
    changes.push({ before, entry, field: count.path && `${count.path}quantity` });
  }
  const arriving = changes.map(({ entry }) => entry).filter((entry) => !sameDay(before, entry));
  const replaced = await removeReplaced(tx, input, arriving);
  if (arriving.length) await gatherDays(tx, [...arriving, before].filter(Boolean));
  const saved = await putStockEntries(tx, changes);
  await guardStock(tx, input, { saved, gone: [before, ...replaced] });
  return saved.map(({ id }) => id);
}

const LINE_RULES = { rate: field.optional(field.money), gapUsed: field.flag(false), ...WORK_RULES };

async function save(tx, input) {
  const typed = field.read(input, { ...entryRules(tx), quantity: field.quantity, ...LINE_RULES });
  const before = await findEdited(tx, 'stockEntries', input.id);
  const { siteId, workId } = input;
  const [id] = await putCounts(tx, input, [{ ...typed, siteId, workId }], before);
  return id;
}

/** Saves a count of each material that has a figure, or none of them. */
async function saveAll(tx, input) {
  const { shared, lines } = readSheet(
    input,
    { date: field.dayUpTo(tx.today) },
    { quantity: field.optional(field.quantity), ...LINE_RULES },
  );
  const { siteId } = input;
  const counts = lines
    .filter(({ quantity }) => quantity !== null)
    .map((line) => ({ ...line, ...shared, siteId, workId: input.lines[line.materialId].workId }));
  if (!counts.length) refuse('Enter what you counted of at least one material');
  return putCounts(tx, input, counts);
}

export const counts = {
  reads: { draft, sheetDraft, sheet: countSheet, expected: expectedAtCount },
  saves: { save, saveAll },
};
