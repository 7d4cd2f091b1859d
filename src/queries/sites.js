export {
  cards as siteCards,
  draft as siteDraft,
  list as siteList,
  unfinished as unfinishedAtSite,
} from '../services/sites.js';
