import { adding, editing, march, removing } from './inputs.js';

export async function addRecords({ books, on, ids }) {
  ids.expense = await on(10, books.expenses.save, { category: 'Transport', amount: '750.50' });
}

export const INPUTS = {
  'sites.save': [adding({ name: 'Tower B', startDate: march(1) })],
  'sites.remove': [({ siteId }) => ({ id: siteId })],
  'expenses.save': [
    adding({ category: 'Tea', amount: '50' }),
    editing('expenses', 'expense', { amount: '1' }),
  ],
  'expenses.remove': removing('expense'),
};
