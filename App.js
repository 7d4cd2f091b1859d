import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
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
  return (
    <Themed device={device}>
      {error && <CrashScreen error={error} resetErrorBoundary={retry} />}
      {upgraded !== undefined && <UpgradeScreen done={upgraded} />}
      <Screens services={services} />
    </Themed>
  );
}
