import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useWhileShown } from '../contexts/shown.js';
import { SiteContext, useSites } from '../contexts/site.js';
import { ReadWhile } from '../queries/ReadWhile.js';
import { ScreenGuard } from './screenLayout.js';
import { useCatchUpOnPress } from './useCatchUpOnPress.js';

/** A hidden tab hears of another site only as it comes to the front, so a switch redraws one tab. */
function TabShell({ routeKey, children }) {
  const current = useSites();
  const tabsAreShown = useWhileShown();
  const inFront = useNavigationState(({ routes, index }) => routes[index].key === routeKey);
  const reader = useCatchUpOnPress();
  const [followed, follow] = useState(current);
  if (inFront && followed !== current) follow(current);
  return (
    <SiteContext value={followed}>
      <ReadWhile ref={reader} inView={inFront && tabsAreShown}>
        <ScreenGuard>{children}</ScreenGuard>
      </ReadWhile>
    </SiteContext>
  );
}

export const tabLayout = ({ route, children }) => (
  <TabShell routeKey={route.key}>{children}</TabShell>
);
