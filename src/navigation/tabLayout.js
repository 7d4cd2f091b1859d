import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { SiteContext, useSites } from '../contexts/site.js';
import { screenLayout } from './screenLayout.js';

const TURN_MS = 400;

/**
 * The tab in front always has the current site. Hidden tabs catch up one after another, so they
 * slow neither the start nor a switch of site, and are ready by the time they are opened.
 */
function TabShell({ turn, children }) {
  const current = useSites();
  const inFront = useIsFocused();
  const [followed, setFollowed] = useState(null);
  if (inFront && followed !== current) setFollowed(current);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setFollowed(current)), turn * TURN_MS);
    return () => clearTimeout(timer);
  }, [current, turn]);
  return followed && <SiteContext value={followed}>{children}</SiteContext>;
}

export function tabLayout({ route, navigation, children }) {
  const turn = navigation.getState().routeNames.indexOf(route.name) + 1;
  return <TabShell turn={turn}>{screenLayout({ children })}</TabShell>;
}
