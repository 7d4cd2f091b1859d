import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { startTransition, use, useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { ShownContext } from '../contexts/shown.js';
import { SiteContext, useSites } from '../contexts/site.js';
import { catchUp } from '../queries/client.js';
import { ScreenGuard } from './screenLayout.js';

// When each hidden tab is built. Attendance is what the app is opened for, so it goes first.
const TURNS_MS = { Attendance: 200, Dashboard: 800, Materials: 1200, Suppliers: 1600, More: 2000 };

// A tab starts reading when a finger lands on it, which is some time before the finger lifts.
const pressedTab = createStore(() => ({ name: null }));
export const setPressedTab = (name) => pressedTab.setState({ name });

const frontTab = ({ routes, index }) => routes[index].name;

/**
 * The tab in front always has the current site. Hidden tabs catch up one after another, so they
 * slow neither the start nor a switch of site, and are ready by the time they are opened.
 */
function TabShell({ name, children }) {
  const current = useSites();
  const client = useQueryClient();
  const navigation = useNavigation();
  const tabsAreShown = use(ShownContext);
  const isShown = () =>
    [frontTab(navigation.getState()), pressedTab.getState().name].includes(name) && tabsAreShown();

  const inFront = useNavigationState((state) => frontTab(state) === name);
  const [followed, setFollowed] = useState(null);
  if (inFront && followed !== current) setFollowed(current);

  useEffect(
    () =>
      pressedTab.subscribe((pressed) => {
        if (pressed.name !== name) return;
        if (followed !== current) setFollowed(current);
        catchUp(client);
      }),
    [client, current, followed, name],
  );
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
