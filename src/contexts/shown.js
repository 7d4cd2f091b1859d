import { createContext, use } from 'react';

/**
 * `isShown()` says whether a screen reads again after a save, or waits until it comes into view.
 * It is a function so that hiding or showing a screen redraws nothing.
 */
export const ShownContext = createContext(() => true);

/** `restWhile(work)` keeps a screen from reading again while it does work that will close it. */
export const RestContext = createContext(null);

/** A query's `enabled`: its first answer is always read, and later ones while its screen is shown. */
export function useWhileShown() {
  const isShown = use(ShownContext);
  return (query) => query.state.data === undefined || isShown();
}
