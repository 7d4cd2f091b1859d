export {
  draft as deliveryDraft,
  lastFactor,
  lastTerms,
  list as deliveryList,
} from '../services/stock/deliveries.js';
