import { guardedContext } from './guardedContext.js';

/** The current `site`, all `sites`, and `switchTo(id)`. */
export const [SiteContext, useSites] = guardedContext('site');

export const useSite = () => useSites().site;
