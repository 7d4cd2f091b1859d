import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Fill } from '../components/Layout.js';
import { OverlayContext } from '../contexts/overlays.js';
import { useAfterPaint } from '../hooks/useAfterPaint.js';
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
  const wanted = useStore(store, (state) => state.note);
  const note = useAfterPaint(wanted);
  if (!wanted || note !== wanted) return null;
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
        {/* Never flattened, or Android would rebuild every screen as a dialog opens. */}
        <Fill collapsable={false} aria-hidden={dialogs.length > 0}>
          {children}
          <SnackbarHost store={overlays.store} />
        </Fill>
        {dialogs.length > 0 && <DialogHost dialogs={dialogs} />}
      </Fill>
      <TapShield store={overlays.store} />
    </OverlayContext>
  );
}
