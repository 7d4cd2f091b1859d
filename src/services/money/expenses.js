import { moneyText } from '../../utils/money.js';
import { nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { findEdited, mustFind, readPage } from '../records.js';
import { siteSpend } from './spend.js';

const USUAL_CATEGORIES = ['Transport', 'Tools', 'Tea and food', 'Fuel'];

/** A site's expenses, with the suppliers' bills that count as expenses, newest first. */
export async function list(tx, { siteId, ...page }) {
  const entries = await readPage(
    tx,
    `SELECT id, date, seq, category, amount, note, NULL AS supplierId
     FROM expenses WHERE siteId = :siteId
     UNION ALL
     SELECT bill.id, date, seq, supplier.name, amount, note, supplierId
     FROM khataEntries bill JOIN suppliers supplier ON supplier.id = supplierId
     WHERE siteId = :siteId AND head = 'other'
     ORDER BY date DESC, seq DESC`,
    { siteId },
    page,
  );
  return { ...entries, total: (await siteSpend(tx, await mustFind(tx, 'sites', siteId))).other };
}

export async function recentCategories(tx) {
  const recent = await tx.all(
    'SELECT category FROM expenses GROUP BY category ORDER BY max(seq) DESC LIMIT 20',
  );
  return [...recent.map(({ category }) => category), ...USUAL_CATEGORIES]
    .filter(
      (name, index, all) =>
        all.findIndex((other) => nameKeyOf(other) === nameKeyOf(name)) === index,
    )
    .slice(0, 6);
}

export async function draft(tx, { id, siteId }) {
  if (!id) return { siteId, date: tx.today };
  const expense = await mustFind(tx, 'expenses', id);
  return { ...expense, amount: moneyText(expense.amount) };
}

async function save(tx, input) {
  const expense = field.read(input, {
    date: field.dayUpTo(tx.today),
    category: field.named('Enter or pick a category'),
    amount: field.positiveMoney,
    note: field.note,
  });
  await findEdited(tx, 'expenses', input.id);
  return tx.putEntry('expenses', input.id, { ...expense, siteId: input.siteId });
}

const remove = (tx, { id }) => tx.remove('expenses', id);

export const expenses = { reads: { list, recentCategories, draft }, saves: { save, remove } };
