import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { use } from 'react';
import { useStore } from 'zustand';
import { navigationRef } from '../contexts/navigation.js';
import { useOverlays } from '../contexts/overlays.js';
import { useServices } from '../contexts/services.js';
import { useSite } from '../contexts/site.js';
import { useUpkeep } from '../hooks/useUpkeep.js';
import { dropWaitingMove } from '../queries/moveWhenRead.js';
import { UnopenedScreen } from '../screens/backup/UnopenedScreen.js';
import { ThemeContext } from '../theme/makeStyles.js';
import { navigationThemeOf } from '../theme/tokens.js';
import { screenLayout } from './screenLayout.js';
import { GENERAL_SCREENS, SITE_SCREENS } from './screens.js';
import { SiteProvider } from './SiteProvider.js';
import { useFirstFigures } from './useFirstFigures.js';
import { useOpener } from './useOpener.js';
import { usePhotoForms } from './usePhotoForms.js';

const Stack = createStackNavigator();

const ALL_SCREENS = { ...SITE_SCREENS, ...GENERAL_SCREENS };
const UNOPENED_SCREENS = { Unopened: () => UnopenedScreen, Restore: GENERAL_SCREENS.Restore };
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

function Navigator({ screens, siteId, onReady }) {
  const { screenChanged } = useOverlays();
  useOpener(screens, siteId);
  function moved() {
    dropWaitingMove();
    screenChanged();
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationThemeOf(use(ThemeContext))}
      documentTitle={{ enabled: false }}
      onStateChange={moved}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={screenLayout}>
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function OpenBooks() {
  const site = useSite();
  const isReady = useFirstFigures(site);
  const resumeForm = usePhotoForms();
  useUpkeep();
  if (!isReady) return null;

  return (
    <Navigator
      onReady={resumeForm}
      siteId={site?.id}
      screens={site ? ALL_SCREENS : GENERAL_SCREENS}
    />
  );
}

/** Each edition of the books starts from its first screen, so nothing outlives a restore. */
export function Root() {
  const { store } = useServices();
  const { edition, failure } = useStore(store);
  if (failure) return <Navigator key={edition} screens={UNOPENED_SCREENS} />;
  return (
    <SiteProvider key={edition}>
      <OpenBooks />
    </SiteProvider>
  );
}
