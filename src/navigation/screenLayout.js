import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Button } from '../components/Button.js';
import { crashGuard, CrashScreen } from '../components/Crash.js';
import { ShownContext } from '../hooks/useRead.js';

function ScreenCrash(props) {
  const navigation = useNavigation();
  return (
    <CrashScreen {...props}>
      {navigation.canGoBack() && <Button label="Go back" onPress={navigation.goBack} />}
      <Button label="Restore…" onPress={() => navigation.navigate('Restore')} />
    </CrashScreen>
  );
}

const ScreenGuard = crashGuard(ScreenCrash);

function ScreenShell({ children }) {
  return (
    <ShownContext value={useIsFocused()}>
      <ScreenGuard>{children}</ScreenGuard>
    </ShownContext>
  );
}

export const screenLayout = ({ children }) => <ScreenShell>{children}</ScreenShell>;
