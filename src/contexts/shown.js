import { createContext, use } from 'react';

/** Whether a screen follows the books. A hidden one reads nothing until it is shown again. */
export const ShownContext = createContext(true);

export const useWhileShown = () => use(ShownContext);

/** Holds `setResting(true)`, which stops a screen reading while it does work that will close it. */
export const RestContext = createContext(null);

/** Whether it is resting. It then takes no tap, which could open a screen over it and keep it alive. */
export const RestingContext = createContext(false);

/** Whether a screen that has come back into view still holds figures from before a save. */
export const BehindContext = createContext(false);

/** The reads that a screen follows, each a `{ read, input, queryKey }`. */
export const ReadsContext = createContext(new Set());

/** Whether the lock hides the app, which then has no layout. */
export const LockedContext = createContext(false);
