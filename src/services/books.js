import { openDatabase } from '../db/database.js';
import { dayOf } from '../utils/dates.js';
import { formatMoney } from '../utils/money.js';
import { attendance } from './attendance/attendance.js';
import { dayLabour } from './attendance/dayLabour.js';
import { challans } from './challans/challans.js';
import { dashboard } from './dashboard/dashboard.js';
import { spreadsheet } from './export/spreadsheet.js';
import { khata } from './khata/khata.js';
import { suppliers } from './khata/suppliers.js';
import { tallies } from './khata/tallies.js';
import { cashBook } from './money/cashBook.js';
import { cashEntries } from './money/cashEntries.js';
import { clientPapers } from './money/clientPapers.js';
import { dues } from './money/dues.js';
import { earlier } from './money/earlier.js';
import { expenses } from './money/expenses.js';
import { spend } from './money/spend.js';
import { rebuild, saveAndPost } from './posting.js';
import { sites } from './sites.js';
import { counts } from './stock/counts.js';
import { materials } from './stock/materials.js';
import { returns } from './stock/returns.js';
import { stock } from './stock/stock.js';
import { transfers } from './stock/transfers.js';
import { movedAdvances } from './wages/moves.js';
import { workerOpenings } from './wages/opening.js';
import { passbook } from './wages/passbook.js';
import { payday } from './wages/payday.js';
import { settlements } from './wages/settlements.js';
import { wageSheets } from './wages/sheets.js';
import { wages } from './wages/wages.js';
import { workerRates } from './workers/rates.js';
import { workers } from './workers/workers.js';
import { consumption } from './works/consumption.js';
import { workTypes } from './works/types.js';
import { works } from './works/works.js';

/** Each sits behind a function, so that its code first runs when it is used, and not at start-up. */
export const SUBJECTS = {
  sites: () => sites,
  earlier: () => earlier,
  dashboard: () => dashboard,
  spend: () => spend,
  cashBook: () => cashBook,
  cashEntries: () => cashEntries,
  clientPapers: () => clientPapers,
  dues: () => dues,
  expenses: () => expenses,
  workers: () => workers,
  rates: () => workerRates,
  attendance: () => attendance,
  dayLabour: () => dayLabour,
  wages: () => wages,
  workerOpenings: () => workerOpenings,
  movedAdvances: () => movedAdvances,
  settlements: () => settlements,
  payday: () => payday,
  passbook: () => passbook,
  wageSheets: () => wageSheets,
  materials: () => materials,
  stock: () => stock,
  challans: () => challans,
  consumption: () => consumption,
  works: () => works,
  workTypes: () => workTypes,
  counts: () => counts,
  returns: () => returns,
  transfers: () => transfers,
  suppliers: () => suppliers,
  khata: () => khata,
  tallies: () => tallies,
  spreadsheet: () => spreadsheet,
};

/** Opens a database of books, in today's format. `watchers` are `migrate`'s hooks. */
export const openBooksDatabase = (driver, clock, watchers) =>
  // Named only when called, so that a start with no upgrade loads none of the posting code.
  openDatabase(driver, clock, {
    ...watchers,
    rebuild: (tx, onProgress) => rebuild(tx, onProgress),
  });

/**
 * Binds every subject's `(tx, input)` functions to a database, as `books.subject.name(input)`.
 * Each save is one transaction.
 */
export function createBooks(database, settings, { now, newId }) {
  const money = (paise) => formatMoney(paise, settings.get().currencySymbol);
  const txOf = (statements) => ({ ...statements, today: dayOf(now()), money, newId });
  const read = (work, input = {}) => database.read((statements) => work(txOf(statements), input));
  const save = (work, input = {}) =>
    database.write((statements) => saveAndPost(txOf(statements), work, input));
  const bindAll = (functions, run) =>
    Object.entries(functions).map(([name, work]) => [name, (input) => run(work, input)]);
  const books = { read, save };
  for (const [name, load] of Object.entries(SUBJECTS)) {
    let bound;
    const bind = ({ reads, saves }) =>
      Object.fromEntries([...bindAll(reads, read), ...bindAll(saves, save)]);
    Object.defineProperty(books, name, { get: () => (bound ??= bind(load())) });
  }
  return books;
}
