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

export const SUBJECTS = {
  sites,
  earlier,
  dashboard,
  spend,
  cashBook,
  cashEntries,
  clientPapers,
  dues,
  expenses,
  workers,
  rates: workerRates,
  attendance,
  dayLabour,
  wages,
  workerOpenings,
  movedAdvances,
  settlements,
  payday,
  passbook,
  wageSheets,
  materials,
  stock,
  challans,
  consumption,
  works,
  workTypes,
  counts,
  returns,
  transfers,
  suppliers,
  khata,
  tallies,
  spreadsheet,
};

/** Opens a database of books, in today's format. `watchers` are `migrate`'s hooks. */
export const openBooksDatabase = (driver, clock, watchers) =>
  openDatabase(driver, clock, { ...watchers, rebuild });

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
  const subjects = Object.entries(SUBJECTS).map(([subject, { reads, saves }]) => [
    subject,
    Object.fromEntries([...bindAll(reads, read), ...bindAll(saves, save)]),
  ]);
  return { ...Object.fromEntries(subjects), read, save };
}
