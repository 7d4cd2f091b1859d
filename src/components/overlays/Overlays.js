import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { size, space } from '../../constants/theme.js';
import { OverlayContext } from '../../contexts/overlays.js';
import { makeStyles } from '../../hooks/makeStyles.js';
import { useAfterPaint } from '../../hooks/useAfterPaint.js';
import { Fill } from '../Layout.js';
import { createOverlays } from './createOverlays.js';
import { DialogHost } from './DialogHost.js';

const useStyles = makeStyles(() => ({
  // Clear of the tab bar and of a footer or a floating button above it.
  snackbar: { bottom: 2 * size.row + space.sm },
  // Undo shows while exceptions are being marked, so it stays off the three letters.
  besideLetters: { marginRight: 3 * size.target + space.lg },
  message: { marginRight: 0, marginVertical: space.sm, pointerEvents: 'none' },
  action: { minHeight: size.target },
  shield: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    margin: -size.target / 2,
  },
}));

function SnackbarHost({ store }) {
  const styles = useStyles();
  const wanted = useStore(store, (state) => state.note);
  const note = useAfterPaint(wanted);
  if (!wanted || note !== wanted) return null;
  return (
    <Snackbar
      key={note.key}
      visible
      duration={note.action ? 7000 : 3000}
      action={note.action && { ...note.action, contentStyle: styles.action }}
      onDismiss={() => store.setState({ note: null })}
      contentStyle={styles.message}
      wrapperStyle={styles.snackbar}
      style={note.action && styles.besideLetters}
    >
      {note.message}
    </Snackbar>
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
