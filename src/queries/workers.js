export {
  draft as rateDraft,
  history as rateHistory,
  previewCorrection,
} from '../services/workers/rates.js';
export {
  draft as workerDraft,
  getWorker as workerDetails,
  list as workerList,
} from '../services/workers/workers.js';
