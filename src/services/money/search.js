import { moneyText } from '../../utils/money.js';
import { matches } from '../../utils/text.js';
import * as field from '../fields.js';
import { PAGE_SIZE } from '../records.js';

// A search reads the books a stretch at a time, so that typing and saving can come in between.
const SEARCHED_AT_ONCE = 400;

/** For `pageOf`: the rows before the entry at :date and :seq, and the end of their query. */
export const IS_OLDER = 'date >= :from AND (date, seq) < (:date, :seq)';
export const OLDER_ROWS = `${IS_OLDER} ORDER BY date DESC, seq DESC LIMIT :limit`;

/**
 * The next stretch of a list, with only the rows that a `search` finds in their words or as their
 * amount. `readRows(after)` gets the last row of the stretch before, which travels as `offset`.
 */
export async function pageOf({ search, offset, to }, readRows, wordsOf) {
  const limit = search ? SEARCHED_AT_ONCE : PAGE_SIZE;
  const rows = await readRows({ ...(offset || { date: to, seq: Number.MAX_SAFE_INTEGER }), limit });
  const amount = field.peekOne(search, field.money);
  const isFound = (row) =>
    row.amount === amount || matches(search, ...wordsOf(row), amount && moneyText(row.amount));
  return {
    rows: search ? rows.filter(isFound) : rows,
    next: rows.length === limit ? rows.at(-1) : null,
  };
}
