export { list as challanList } from '../services/challans/challans.js';
export { countTick as challanCountTick } from '../services/challans/countSide.js';
export { lastLines, lastSupplier } from '../services/challans/lastTerms.js';
export { receivedLessByLine } from '../services/challans/lines.js';
export { pendingRates } from '../services/challans/pending.js';
export { draft as challanDraft } from '../services/challans/save.js';
export { pendingCount } from '../services/khata/openChallans.js';
