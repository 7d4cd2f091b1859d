import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Button } from '../components/Button.js';
import { crashGuard, CrashScreen } from '../components/Crash.js';
import { RestContext, ShownContext } from '../contexts/shown.js';

function ScreenCrash(props) {
  const navigation = useNavigation();
  return (
    <CrashScreen {...props}>
      {navigation.canGoBack() && <Button label="Go back" onPress={navigation.goBack} />}
      <Button label="Restore…" onPress={() => navigation.navigate('Restore')} />
    </CrashScreen>
  );
}

export const ScreenGuard = crashGuard(ScreenCrash);

function ScreenShell({ routeKey, children }) {
  const navigation = useNavigation();
  const resting = useRef(0);
  // The screen under a form keeps up too, so it has the new figures as the form closes.
  const isShown = () =>
    !resting.current &&
    navigation
      .getState()
      .routes.slice(-2)
      .some(({ key }) => key === routeKey);

  function restWhile(work) {
    resting.current += 1;
    return work().finally(() => {
      resting.current -= 1;
    });
  }

  return (
    <ShownContext value={isShown}>
      <RestContext value={restWhile}>
        <ScreenGuard>{children}</ScreenGuard>
      </RestContext>
    </ShownContext>
  );
}

export const screenLayout = ({ route, children }) => (
  <ScreenShell routeKey={route.key}>{children}</ScreenShell>
);
