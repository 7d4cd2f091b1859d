import { useNavigationState } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { startTransition, use, useEffect, useRef, useState } from 'react';
import { create } from 'zustand';
import { ShownContext } from '../contexts/shown.js';
import { SiteContext, useSites } from '../contexts/site.js';
import { catchUp } from '../hooks/readQueries.js';
import { ScreenGuard } from './screenLayout.js';

const TURN_MS = 400;

// A tab starts reading when a finger lands on it, which is some time before the finger lifts.
const usePressedTab = create(() => ({ index: null }));
export const setPressedTab = (index) => usePressedTab.setState({ index });

function useShownWhile(isWanted) {
  const client = useQueryClient();
  const tabsAreShown = use(ShownContext);
  const wanted = useRef(isWanted);
  useEffect(() => {
    wanted.current = isWanted;
    if (isWanted) catchUp(client);
  }, [client, isWanted]);
  return () => wanted.current && tabsAreShown();
}

/**
 * The tab in front always has the current site. Hidden tabs catch up one after another, so they
 * slow neither the start nor a switch of site, and are ready by the time they are opened.
 */
function TabShell({ index, children }) {
  const current = useSites();
  const inFront = useNavigationState((state) => state.index === index);
  const isPressed = usePressedTab((pressed) => pressed.index === index);
  const isWanted = inFront || isPressed;
  const isShown = useShownWhile(isWanted);
  const [followed, setFollowed] = useState(null);
  if (isWanted && followed !== current) setFollowed(current);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setFollowed(current)),
      (index + 1) * TURN_MS,
    );
    return () => clearTimeout(timer);
  }, [current, index]);
  return (
    followed && (
      <SiteContext value={followed}>
        <ShownContext value={isShown}>
          <ScreenGuard>{children}</ScreenGuard>
        </ShownContext>
      </SiteContext>
    )
  );
}

export function tabLayout({ route, navigation, children }) {
  const index = navigation.getState().routeNames.indexOf(route.name);
  return <TabShell index={index}>{children}</TabShell>;
}
