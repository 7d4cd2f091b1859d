export { stockAvailable } from '../services/stock/available.js';
export { draft as countDraft } from '../services/stock/counts.js';
export { countSheet, expectedAtCount } from '../services/stock/countSheet.js';
export {
  draft as materialDraft,
  listMaterials as materialList,
} from '../services/stock/materials.js';
export { materialReport } from '../services/stock/report.js';
export {
  draft as returnDraft,
  preview as returnPreview,
  takers as returnTakers,
} from '../services/stock/returns.js';
export { register as stockRegister } from '../services/stock/register.js';
export { stockOverview } from '../services/stock/summaries.js';
export { draft as transferDraft, preview as transferPreview } from '../services/stock/transfers.js';
export { sheetDraft } from '../services/stock/sheets.js';
