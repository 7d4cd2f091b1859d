import { useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Fill, useLayout } from '../components/Layout.js';
import { OverlayContext } from '../contexts/overlays.js';
import { makeStyles } from '../theme/makeStyles.js';
import { size } from '../theme/tokens.js';
import { AppSnackbar } from './AppSnackbar.js';
import { createOverlays } from './createOverlays.js';
import { DialogHost } from './DialogHost.js';

const useStyles = makeStyles(() => ({
  shield: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    margin: -size.target / 2,
  },
}));

function SnackbarHost({ store }) {
  const note = useStore(store, (state) => state.note);
  if (!note) return null;
  return (
    <AppSnackbar
      key={note.key}
      message={note.message}
      action={note.action}
      onDismiss={() => store.setState({ note: null })}
    />
  );
}

function TapShield({ store }) {
  const styles = useStyles();
  const point = useStore(store, (state) => state.shieldAt);
  return (
    point && (
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.shield, point]}
      />
    )
  );
}

/**
 * One for the whole app, because each hears only of a keyboard that opens after it has mounted. What
 * it holds keeps clear of the home bar already, and the keyboard covers that.
 */
function AboveKeyboard({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={useLayout().fill}
    >
      <Fill>{children}</Fill>
    </KeyboardAvoidingView>
  );
}

/** What lies over the screens: the app's one dialog, its one snackbar, and the tap shield. */
export function Overlays({ children }) {
  const [overlays] = useState(createOverlays);
  const dialogs = useStore(overlays.store, (state) => state.dialogs);
  const root = useRef(null);
  const origin = useRef({ x: 0, y: 0 });
  const findOrigin = () =>
    root.current.measure((left, top, width, height, x, y) => void (origin.current = { x, y }));

  function noteTouch({ nativeEvent: { pageX, pageY } }) {
    overlays.touched({ left: pageX - origin.current.x, top: pageY - origin.current.y });
    return false;
  }
  return (
    <OverlayContext value={overlays}>
      <Fill
        ref={root}
        onLayout={findOrigin}
        collapsable={false}
        onStartShouldSetResponderCapture={noteTouch}
      >
        <AboveKeyboard>
          {/* Never flattened, or Android would rebuild every screen as a dialog opens. */}
          <Fill collapsable={false} aria-hidden={dialogs.length > 0}>
            {children}
            <SnackbarHost store={overlays.store} />
          </Fill>
          {dialogs.length > 0 && <DialogHost dialogs={dialogs} />}
        </AboveKeyboard>
      </Fill>
      <TapShield store={overlays.store} />
    </OverlayContext>
  );
}
