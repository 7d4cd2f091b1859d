import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import regularFont from './assets/fonts/Hind-Regular.ttf';
import strongFont from './assets/fonts/Hind-SemiBold.ttf';
import { CrashGuard, CrashScreen } from './src/components/Crash.js';
import { Icon } from './src/components/Icon.js';
import { SplashContext } from './src/contexts/splash.js';
import { TodayProvider } from './src/contexts/today.js';
import { Overlays } from './src/dialogs/Overlays.js';
import { useOpenedServices } from './src/hooks/useOpenedServices.js';
import { Root } from './src/navigation/Root.js';
import { ServicesProvider } from './src/queries/ServicesProvider.js';
import { UpgradeScreen } from './src/screens/backup/UpgradeScreen.js';
import { LockGate } from './src/screens/lock/LockGate.js';
import { ThemeContext, useSystemTheme } from './src/theme/makeStyles.js';
import { FONT } from './src/theme/tokens.js';

const FONT_FILES = {
  [FONT.regular]: regularFont,
  [FONT.strong]: strongFont,
  MaterialDesignIcons: iconFont,
};

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

function Themed({ device, children }) {
  const theme = useSystemTheme();
  useEffect(() => {
    device.paintBackground(theme.colors.background);
  }, [device, theme]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeContext value={theme}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <StatusBar style="auto" />
          <SplashContext value={device.hideSplash}>
            <CrashGuard>{children}</CrashGuard>
          </SplashContext>
        </PaperProvider>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

/** Drawn before there are `services`, so that the screens' code loads while the database opens. */
function Screens({ services }) {
  const screens = (
    <TodayProvider>
      <LockGate>
        <Overlays>
          <Root />
        </Overlays>
      </LockGate>
    </TodayProvider>
  );
  return services && <ServicesProvider services={services}>{screens}</ServicesProvider>;
}

export function App({ device }) {
  const { services, upgraded, error, retry } = useOpenedServices(device);
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  const hasFonts = fontsLoaded || Boolean(fontFailure);
  return (
    <Themed device={device}>
      {error && <CrashScreen error={error} resetErrorBoundary={retry} />}
      {upgraded !== undefined && hasFonts && <UpgradeScreen done={upgraded} />}
      <Screens services={hasFonts ? services : null} />
    </Themed>
  );
}
