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

export async function draft(tx, input) {
  const { openingRate = null, gapUsed, ...entry } = await entryDraft(tx, input);
  const rate = openingRate === null ? '' : moneyText(openingRate);
  return { ...entry, rate, gapUsed: Boolean(gapUsed) };
}

/** The form that counts everything keeps each material's fields under `lines`, by its id. */
export const sheetDraft = (tx, { siteId }) => ({ siteId, date: tx.today, lines: {} });

/** A day keeps one count of each kind. Returns those that these take the place of. */
async function removeReplaced(tx, input, counts) {
  const replaced = (await countsOnDaysOf(tx, counts)).filter((saved) =>
    counts.some((count) => sameDay(saved, count) && saved.kind === count.kind),
  );
  if (!replaced.length) return [];
  const materials = await listMaterials(tx);
  const sentences = replaced.map(({ materialId, quantity }) => {
    const material = materials.find(({ id }) => id === materialId);
    return `${material.name} was counted as ${formatQuantity(quantity, material)}`;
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
function columnsOf({ rate, gapUsed, path = '', ...count }, kind) {
  if (kind === 'count') return { ...count, kind, gapUsed, openingRate: null, amount: null };
  const amount = withinMoneyLimit(
    multiplyDivide(count.quantity, rate ?? 0, ONE_UNIT),
    `${path}rate`,
  );
  return { ...count, kind, gapUsed: 0, openingRate: rate, amount };
}

/** Saves counts of one site and day. `before` is the saved count, when one is edited. */
async function putCounts(tx, input, counts, before = null) {
  const kinds = await countKinds(tx, counts, before);
  const changes = counts.map((count, index) => ({
    before,
    entry: { ...columnsOf(count, kinds[index]), place: PLACE[kinds[index]] },
    field: count.path && `${count.path}quantity`,
  }));
  const arriving = changes.map(({ entry }) => entry).filter((entry) => !sameDay(before, entry));
  const replaced = await removeReplaced(tx, input, arriving);
  if (arriving.length) await gatherDays(tx, [...arriving, before].filter(Boolean));
  const saved = await putStockEntries(tx, changes);
  await guardStock(tx, input, { saved, gone: [before, ...replaced] });
  return saved.map(({ id }) => id);
}

const LINE_RULES = { rate: field.optional(field.money), gapUsed: field.flag(false) };

async function save(tx, input) {
  const typed = field.read(input, { ...entryRules(tx), quantity: field.quantity, ...LINE_RULES });
  const before = await findEdited(tx, 'stockEntries', input.id);
  const [id] = await putCounts(tx, input, [{ ...typed, siteId: input.siteId }], before);
  return id;
}

/** Saves a count of each material that has a figure, or none of them. */
async function saveAll(tx, input) {
  const lineRules = Object.entries({ quantity: field.optional(field.quantity), ...LINE_RULES });
  const lines = Object.entries(input.lines).map(([materialId, line]) => ({
    materialId,
    line,
    path: `lines.${materialId}.`,
  }));
  const { date, ...typed } = field.read(input, {
    date: field.dayUpTo(tx.today),
    ...Object.fromEntries(
      lines.flatMap(({ line, path }) =>
        lineRules.map(([name, rule]) => [path + name, () => rule(line[name])]),
      ),
    ),
  });
  const counts = lines
    .map(({ materialId, path }) => ({
      ...Object.fromEntries(lineRules.map(([name]) => [name, typed[path + name]])),
      siteId: input.siteId,
      materialId,
      date,
      path,
    }))
    .filter(({ quantity }) => quantity !== null);
  if (!counts.length) refuse('Enter what you counted of at least one material');
  return putCounts(tx, input, counts);
}

export const counts = {
  reads: { draft, sheetDraft, sheet: countSheet, expected: expectedAtCount },
  saves: { save, saveAll },
};
