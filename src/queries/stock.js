export { expectedAtCount } from '../services/stock/counts.js';
export { entryDraft as countDraft, stockAvailable } from '../services/stock/entries.js';
export {
  draft as materialDraft,
  listMaterials as materialList,
} from '../services/stock/materials.js';
export {
  draft as returnDraft,
  ofDelivery as receivedLessOf,
  offers as returnOffers,
} from '../services/stock/returns.js';
export { overview as stockOverview, register as stockRegister } from '../services/stock/stock.js';
export { stockSummary } from '../services/stock/summaries.js';
export { draft as transferDraft } from '../services/stock/transfers.js';
