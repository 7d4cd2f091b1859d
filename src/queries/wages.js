export { workerAccount } from '../services/wages/balances.js';
export { markedDays, paymentsPage } from '../services/wages/passbook.js';
export { sheet as paydaySheet } from '../services/wages/payday.js';
export {
  draft as settlementDraft,
  figures as settlementFigures,
} from '../services/wages/settlements.js';
export {
  muster as musterOfPeriod,
  statement as statementOfWorker,
} from '../services/wages/sheets.js';
export { draft as wageEntryDraft } from '../services/wages/wages.js';
