import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import regularFont from './assets/fonts/Hind-Regular.ttf';
import strongFont from './assets/fonts/Hind-SemiBold.ttf';
import { CrashGuard, CrashScreen } from './src/components/Crash.js';
import { Overlays } from './src/components/overlays/Overlays.js';
import { FONT } from './src/constants/theme.js';
import { LedgerProvider } from './src/contexts/ledger.js';
import { TodayProvider } from './src/contexts/today.js';
import { ThemeContext, useSystemTheme } from './src/hooks/makeStyles.js';
import { useAfterPaint } from './src/hooks/useAfterPaint.js';
import { useOpenedLedger } from './src/hooks/useOpenedLedger.js';
import { Root } from './src/navigation/Root.js';
import { LockGate } from './src/screens/lock/LockGate.js';

const FONT_FILES = {
  [FONT.regular]: regularFont,
  [FONT.strong]: strongFont,
  MaterialDesignIcons: iconFont,
};

function Themed({ device, children }) {
  const theme = useSystemTheme();
  useEffect(() => {
    device.paintBackground(theme.colors.background);
  }, [device, theme]);
  return (
    <SafeAreaProvider>
      <ThemeContext value={theme}>
        <PaperProvider theme={theme}>
          <StatusBar style="auto" />
          <CrashGuard>{children}</CrashGuard>
        </PaperProvider>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

export function App({ device }) {
  const { ledger, error, retry } = useOpenedLedger(device);
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  // The database and the fonts get a frame to start, then load while the screens' code does.
  if (!useAfterPaint(true)) return null;
  const screens = (
    <TodayProvider>
      <LockGate>
        <Overlays>
          <Root />
        </Overlays>
      </LockGate>
    </TodayProvider>
  );
  return (
    <Themed device={device}>
      {error && <CrashScreen error={error} resetErrorBoundary={retry} />}
      {ledger && (fontsLoaded || fontFailure) && (
        <LedgerProvider ledger={ledger}>{screens}</LedgerProvider>
      )}
    </Themed>
  );
}
