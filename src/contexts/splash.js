import { createContext, use, useEffect } from 'react';

/** Holds the function that hides the splash. */
export const SplashContext = createContext(null);

/** The splash stays until there is a screen behind it, whichever comes first. */
export function useHideSplash() {
  const hide = use(SplashContext);
  useEffect(() => void hide?.(), [hide]);
}
