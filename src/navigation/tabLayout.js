import { useNavigationState } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { startTransition, use, useEffect, useRef, useState } from 'react';
import { create } from 'zustand';
import { ShownContext } from '../contexts/shown.js';
import { SiteContext, useSites } from '../contexts/site.js';
import { catchUp } from '../hooks/readQueries.js';
import { ScreenGuard } from './screenLayout.js';

// When each hidden tab is built. Attendance is what the app is opened for, so it goes first.
const TURNS_MS = { Attendance: 200, Dashboard: 800, Materials: 1200, Suppliers: 1600, More: 2000 };

// A tab starts reading when a finger lands on it, which is some time before the finger lifts.
const usePressedTab = create(() => ({ name: null }));
export const setPressedTab = (name) => usePressedTab.setState({ name });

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
function TabShell({ name, children }) {
  const current = useSites();
  const inFront = useNavigationState(({ routes, index }) => routes[index].name === name);
  const isPressed = usePressedTab((pressed) => pressed.name === name);
  const isWanted = inFront || isPressed;
  const isShown = useShownWhile(isWanted);
  const [followed, setFollowed] = useState(null);
  if (isWanted && followed !== current) setFollowed(current);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setFollowed(current)), TURNS_MS[name]);
    return () => clearTimeout(timer);
  }, [current, name]);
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

export const tabLayout = ({ route, children }) => <TabShell name={route.name}>{children}</TabShell>;
