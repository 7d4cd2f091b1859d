import { adding, editing, march, removing } from './inputs.js';

export async function addRecords({ books, on, ids, lakeId }) {
  ids.expense = await on(10, books.expenses.save, { category: 'Transport', amount: '750.50' });
  const cash = (kind, amount) => on(2, books.cashEntries.save, { kind, amount, mode: 'bank' });
  ids.receipt = await cash('receipt', '60,000');
  ids.ownMoney = await cash('ownMoney', '5,000');
  ids.takenOut = await cash('takenOut', '2,000');
  await books.earlier.save({
    siteId: lakeId,
    other: '7,000',
    received: '9,000',
    contract: '3,00,000',
  });
}

export const INPUTS = {
  'sites.save': [adding({ name: 'Tower B', startDate: march(1) })],
  'sites.remove': [({ siteId }) => ({ id: siteId })],
  'expenses.save': [
    adding({ category: 'Tea', amount: '50' }),
    editing('expenses', 'expense', { amount: '1' }),
  ],
  'expenses.remove': removing('expense'),
  'cashEntries.save': [
    adding({ kind: 'receipt', amount: '50' }),
    editing('cashEntries', 'ownMoney', { kind: 'takenOut' }),
  ],
  'cashEntries.remove': removing('receipt'),
  'earlier.save': [
    adding({ workforce: '100', contract: '9,00,000' }),
    ({ lakeId }) => ({ siteId: lakeId }),
  ],
  'earlier.remove': [({ lakeId }) => ({ siteId: lakeId })],
};
