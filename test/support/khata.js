import { saveWithConsent } from '../../src/utils/refusal.js';
import { agreed, newBooks } from './books.js';

/** New books, with short ways to add to Kaveri Traders' khata and to read its rows. */
export async function khataBooks() {
  const start = await newBooks();
  const { books, here } = start;
  return {
    ...start,
    add: (type, amount, more) => agreed(books.khata.save, { ...here, type, amount, ...more }),
    rows: async (scope) => (await books.khata.page({ ...here, ...scope })).rows,
  };
}

/** Saves, giving one `answer` to every question, and returns the questions' titles. */
export async function questionsOf(save, input, answer = true) {
  const titles = [];
  await saveWithConsent(
    (confirmed) => save({ ...input, confirmed }),
    ({ title }) => titles.push(title) && answer,
  );
  return titles;
}
