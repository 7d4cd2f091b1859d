import { useEffect } from 'react';
import { AppState, BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState.js';
import { Page, useLayout } from '../../components/Layout.js';
import { Frame, Heading } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useServices, useSetting } from '../../contexts/services.js';
import { LockedContext } from '../../contexts/shown.js';

function Cover({ children }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Frame header={<Heading title="Sahul" />}>
        <Page>{children}</Page>
      </Frame>
    </View>
  );
}

function Locked({ problem }) {
  const { lock, device } = useServices();
  useEffect(() => {
    Keyboard.dismiss();
    device.closeDatePicker();
    lock.unlock();
    // Back must not reach the hidden screens, where it would close a dialog or a form.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [lock, device]);
  return (
    <EmptyState
      icon="lock-outline"
      message="Sahul is locked."
      action="Unlock"
      onPress={lock.unlock}
    >
      {problem && (
        <Text role="alert" tone="error" align="center">
          {problem}
        </Text>
      )}
    </EmptyState>
  );
}

/** Hides the app without unmounting it, so that a half-filled form is there after the unlock. */
export function LockGate({ children }) {
  const { lock, device } = useServices();
  const appLock = useSetting('appLock');
  const layout = useLayout();
  const { locked, covered, problem, turnedOff } = useStore(lock.store);
  useEffect(() => {
    if (AppState.currentState === 'background') lock.appStateChanged('background');
    const subscription = AppState.addEventListener('change', lock.appStateChanged);
    return () => subscription.remove();
  }, [lock]);
  useEffect(() => {
    // This fails while Android has no activity, and is tried again when the app returns.
    if (!covered) device.lock.hideFromSwitcher(appLock).catch(() => {});
  }, [device, appLock, covered]);
  const hidden = locked || turnedOff;
  return (
    <>
      {/* Flattened away, this view would let a dialog rise above the cover. */}
      <View collapsable={false} style={hidden ? layout.hidden : layout.fill}>
        <LockedContext value={hidden}>{children}</LockedContext>
      </View>
      {(hidden || covered) && (
        <Cover>
          {locked && <Locked problem={problem} />}
          {turnedOff && (
            <EmptyState
              icon="lock-open-variant-outline"
              message="This phone no longer has a passcode, so the app lock is off."
              action="Continue"
              onPress={() => lock.store.setState({ turnedOff: false })}
            />
          )}
        </Cover>
      )}
    </>
  );
}
