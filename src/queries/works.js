export {
  byPurpose as consumedByPurpose,
  draft as consumptionDraft,
  recentPurposes,
} from '../services/stock/consumption.js';
