import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { Button } from '../components/Button.js';
import { crashGuard, CrashScreen } from '../components/Crash.js';
import { ReadWhile } from '../queries/ReadWhile.js';

function ScreenCrash({ error, resetErrorBoundary }) {
  const navigation = useNavigation();
  const failedReads = useQueryErrorResetBoundary();
  function retry() {
    failedReads.reset();
    resetErrorBoundary();
  }
  return (
    <CrashScreen error={error} resetErrorBoundary={retry}>
      {navigation.canGoBack() && <Button label="Go back" onPress={navigation.goBack} />}
      <Button label="Restore…" onPress={() => navigation.navigate('Restore')} />
    </CrashScreen>
  );
}

export const ScreenGuard = crashGuard(ScreenCrash);

function ScreenShell({ routeKey, children }) {
  // The screen under a form keeps up too, so it has the new figures as the form slides away.
  const inView = useNavigationState(({ routes }) =>
    routes.slice(-2).some(({ key }) => key === routeKey),
  );
  return (
    <ReadWhile inView={inView}>
      <ScreenGuard>{children}</ScreenGuard>
    </ReadWhile>
  );
}

export const screenLayout = ({ route, children }) => (
  <ScreenShell routeKey={route.key}>{children}</ScreenShell>
);
