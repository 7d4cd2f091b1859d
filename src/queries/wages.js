export { workerAccount } from '../services/wages/balances.js';
export { kharchiSheet } from '../services/wages/kharchi.js';
export { draft as movedAdvanceDraft } from '../services/wages/moves.js';
export { draft as workerOpeningDraft } from '../services/wages/opening.js';
export {
  entriesPage as passbookPage,
  markedDays,
  summary as passbookSummary,
} from '../services/wages/passbook.js';
export { lastPayday, paydayOf } from '../services/wages/paid.js';
export { sheet as paydaySheet } from '../services/wages/payday.js';
export {
  draft as settlementDraft,
  figures as settlementFigures,
} from '../services/wages/settlementFigures.js';
export {
  muster as musterOfPeriod,
  statement as statementOfWorker,
} from '../services/wages/sheets.js';
export { draft as wageEntryDraft } from '../services/wages/wages.js';
