import { StyleSheet } from 'react-native';
import { SITE_STATUSES } from '../constants/kinds.js';
import { useOverlays } from '../contexts/overlays.js';
import { useSites } from '../contexts/site.js';
import { useAttempt } from '../hooks/useAction.js';
import { useLink } from '../hooks/useLink.js';
import { briefly } from '../queries/moveWhenRead.js';
import { useReadAheadWith } from '../queries/useReadAhead.js';
import { space } from '../theme/tokens.js';
import { Badge } from './Badge.js';
import { Icon } from './Icon.js';
import { LongName } from './LongName.js';
import { Frame } from './Screen.js';
import { Tap } from './Tap.js';

const styles = StyleSheet.create({
  switcher: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingLeft: space.md - space.xs,
  },
});

/** Reads for the other site what the tab shows of this one, so that its figures change in place. */
function useSwitch() {
  const { switchTo } = useSites();
  const attempt = useAttempt();
  const readAheadWith = useReadAheadWith();
  return async (siteId) => {
    await briefly(readAheadWith({ siteId }));
    await attempt(() => switchTo(siteId), 'Could not switch');
  };
}

function SiteSwitcher() {
  const link = useLink();
  const { site, sites } = useSites();
  const { menu } = useOverlays();
  const switchTo = useSwitch();
  const open = () =>
    menu('Switch site', [
      ...sites
        .filter(({ status }) => status === 'active')
        .map(({ id, name }) => ({
          icon: id === site.id ? 'radiobox-marked' : 'radiobox-blank',
          label: name,
          onPress: () => switchTo(id),
        })),
      {
        icon: 'office-building-cog-outline',
        label: 'Manage sites',
        ...link('Sites'),
      },
    ]);
  return (
    <Tap aria-label={`${site.name}, switch site`} onPress={open} style={styles.switcher}>
      <LongName variant="title" name={site.name} />
      <Icon name="menu-down" tone="text" />
      {site.status !== 'active' && <Badge {...SITE_STATUSES[site.status]} />}
    </Tap>
  );
}

/** One of the five tabs, headed by the site switcher. */
export function TabScreen({ actions, ...frame }) {
  return (
    <Frame
      overTabs
      header={
        <>
          <SiteSwitcher />
          {actions}
        </>
      }
      {...frame}
    />
  );
}
