export { allAvailable as dayUseSheet } from '../services/stock/available.js';
export {
  byWork as usedByWork,
  dayUseDraft,
  draft as consumptionDraft,
} from '../services/works/consumption.js';
export { listWorks as workList, workEstimate, workFigures } from '../services/works/figures.js';
export { offeredWorks } from '../services/stock/workNames.js';
export { draft as workTypeDraft, list as workTypeList } from '../services/works/types.js';
export { draft as workDraft, entries as workEntries } from '../services/works/works.js';
