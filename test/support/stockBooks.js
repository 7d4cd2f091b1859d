import { pick } from '../../dev/replay/pick.js';
import { agreed, march, newBooks, oneLine } from './books.js';

/** New books, with a short way to enter cement at the first site: `(day of March, quantity, more)`. */
export async function stockBooks() {
  const start = await newBooks();
  const { books, here, lakeId } = start;
  const entering = (save) => (day, quantity, more) =>
    agreed(save, {
      ...here,
      toSiteId: lakeId,
      date: march(day),
      quantity: String(quantity),
      ...more,
    });
  const challan = entering((input) => books.challans.save(oneLine(input)));
  const column = (name) => async (scope) =>
    (await books.stock.register({ ...here, ...scope })).rows.map((row) => row[name]).reverse();
  return {
    ...start,
    deliver: (day, quantity, rate, more) => challan(day, quantity, { rate, ...more }),
    consume: entering(books.consumption.save),
    count: entering(books.counts.save),
    sendBack: entering(books.returns.save),
    transfer: entering(books.transfers.save),
    lineOf: async (id) => (await books.challans.draft({ id })).lines[0].id,
    /** Those figures of the summary that `wanted` has. */
    figures: async (wanted) => pick(await books.stock.summary(here), Object.keys(wanted)),
    kinds: column('kind'),
    values: column('amount'),
  };
}
