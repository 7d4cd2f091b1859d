import { SPEND_HEADS } from '../../constants/entries.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { moneyText } from '../../utils/money.js';
import { sumOf } from '../../utils/numbers.js';
import { nameKeyOf } from '../../utils/text.js';
import { together } from '../../utils/together.js';
import { photosOf, setPhotos } from '../entryPhotos.js';
import * as field from '../fields.js';
import { costItem } from '../postings/items.js';
import { bounded, findEdited, mustFind } from '../records.js';
import { IS_OLDER, OLDER_ROWS, pageOf } from './search.js';
import { spendBreakdown } from './spend.js';

const USUAL_CATEGORIES = ['Transport', 'Tools', 'Tea and food', 'Fuel'];

const OTHER_BILLS = "khataEntries WHERE siteId = :siteId AND type = 'bill' AND head = 'other'";

async function totalsByCategory(tx, { siteId, from, to }) {
  const { heads } = await spendBreakdown(tx, { siteId, from, to });
  const billed = await tx.value(
    `SELECT sum(amount) FROM ${OTHER_BILLS} AND date BETWEEN :from AND :to`,
    { siteId, ...bounded({ from, to }) },
  );
  const categories = heads
    .flatMap(({ items }) => items.filter(({ type }) => type === 'category'))
    .concat(billed ? { id: 'bills', head: 'other', label: 'Bills in the khata', cost: billed } : [])
    .sort((a, b) => b.cost - a.cost);
  return { categories, total: sumOf(categories, 'cost') };
}

/** A site's expenses, with the suppliers' bills that count under Other, newest first. */
export async function expenseList(tx, input) {
  const range = bounded(input);
  const readRows = (after) =>
    tx.all(
      `SELECT id, 'expense' AS kind, date, seq, category AS name, amount, head, mode, note
       FROM expenses WHERE siteId = :siteId AND ${IS_OLDER}
       UNION ALL
       SELECT id, 'bill', date, seq, (SELECT name FROM suppliers WHERE id = supplierId),
         amount, head, NULL, note
       FROM ${OTHER_BILLS} AND ${OLDER_ROWS}`,
      { ...after, siteId: input.siteId, from: range.from },
    );
  const [page, totals, any] = await together([
    pageOf({ ...input, ...range }, readRows, ({ name, note }) => [name, note]),
    !input.offset && totalsByCategory(tx, input),
    tx.get(
      `SELECT 1 FROM expenses WHERE siteId = :siteId UNION ALL SELECT 1 FROM ${OTHER_BILLS} LIMIT 1`,
      input,
    ),
  ]);
  return { ...page, ...totals, hasNone: !any };
}

/** Every category with the head that it last had, the latest first. */
async function knownCategories(tx) {
  const used = await tx.all(
    `SELECT category, head FROM expenses WHERE seq IN (
       SELECT (SELECT max(seq) FROM expenses WHERE category = substr(item, length(:prefix) + 1))
       FROM siteTotals WHERE item GLOB :prefix || '*')
     ORDER BY seq DESC`,
    { prefix: costItem('category', '') },
  );
  const known = [...used, ...USUAL_CATEGORIES.map((category) => ({ category, head: 'other' }))];
  return known.filter((entry) => findCategory(known, entry.category) === entry);
}

const findCategory = (known, typed) =>
  known.find(({ category }) => nameKeyOf(category) === nameKeyOf(typed));

/** An expense keeps its head while it keeps its category. Otherwise it takes the category's last. */
export const suggestedHead = (draft, category) =>
  findCategory(draft.id ? [draft, ...draft.categories] : draft.categories, category)?.head ??
  'other';

export async function expenseDraft(tx, { id, siteId }) {
  const categories = await knownCategories(tx);
  if (!id) return { siteId, date: tx.today, mode: 'cash', categories };
  const expense = await mustFind(tx, 'expenses', id);
  const photos = await photosOf(tx, { expenseId: id });
  return { ...expense, amount: moneyText(expense.amount), photos, categories };
}

async function save(tx, input) {
  const expense = field.read(input, {
    amount: field.positiveMoney,
    category: field.named('Enter or pick a category'),
    date: field.dayUpTo(tx.today),
    head: field.oneOf(SPEND_HEADS, 'other'),
    mode: field.optional(field.oneOf(PAYMENT_MODES)),
    note: field.note,
  });
  await findEdited(tx, 'expenses', input.id);
  const expenseId = await tx.putEntry('expenses', input.id, { ...expense, siteId: input.siteId });
  await setPhotos(tx, { expenseId }, input.photos);
  return expenseId;
}

const remove = (tx, { id }) => tx.remove('expenses', id);

export const expenses = {
  reads: { list: expenseList, draft: expenseDraft },
  saves: { save, remove },
};
