import { saveWithConsent } from '../../src/utils/refusal.js';
import { agreed, march, newBooks } from './books.js';

/** Saves, giving the answers by their questions' codes, and a yes to any other. */
export async function answering(answers, save, input) {
  const attempt = (confirmed) => save({ ...input, confirmed });
  return (await saveWithConsent(attempt, ({ code }) => answers[code] ?? true)).result;
}

/** Books in which both workers were present from Monday 2 to Saturday 7 March. Gopal earned ₹5,400. */
export async function workedWeek() {
  const start = await newBooks();
  const { books, here } = start;
  for (let day = 2; day <= 7; day += 1)
    await agreed(books.attendance.markAll, { ...here, date: march(day) });
  return {
    ...start,
    week: { ...here, from: march(2), to: march(7), paidOn: march(7) },
    enter: (kind, day, amount, more) =>
      agreed(books.wages.save, { ...here, kind, date: march(day), amount, ...more }),
  };
}
