import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { size, space } from '../constants/theme.js';
import { OverlayContext } from '../contexts/overlays.js';
import { makeStyles } from '../hooks/makeStyles.js';
import { useAfterPaint } from '../hooks/useAfterPaint.js';
import { Fill } from './Layout.js';

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  modal: { margin: 0 },
  centre: { flex: 1, justifyContent: 'center', paddingHorizontal: space.md },
  top: { flexShrink: 1 },
  beneath: { display: 'none' },
  // Clear of the tab bar and of a footer or a floating button above it.
  snackbar: { bottom: 2 * size.row + space.sm },
}));

function createOverlays() {
  const store = createStore(() => ({ dialogs: [], note: null }));
  let count = 0;
  return {
    store,
    present: (render, { firm = false } = {}) =>
      new Promise((resolve) => {
        const key = (count += 1);
        function close(answer) {
          store.setState(({ dialogs }) => ({
            dialogs: dialogs.filter((dialog) => dialog.key !== key),
          }));
          resolve(answer);
        }
        Keyboard.dismiss();
        const dialog = { key, content: render(close), dismiss: () => firm || close() };
        store.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
      }),
    notify: (message, action) => store.setState({ note: { key: (count += 1), message, action } }),
  };
}

/** A dialog that asks a question of its own waits, hidden, beneath it. */
function DialogHost({ dialogs }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const top = dialogs.at(-1);
  const margins = { marginTop: insets.top + space.md, marginBottom: insets.bottom + space.md };
  return (
    <ReactNativeModal
      isVisible
      // Drawn in the app's own window, so that the lock hides it with everything else.
      coverScreen={false}
      animationIn="fadeIn"
      animationInTiming={100}
      backdropTransitionInTiming={100}
      backdropOpacity={1}
      onBackButtonPress={top.dismiss}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.backdrop}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : top.dismiss())}
        />
      }
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.centre}>
        {dialogs.map((dialog) => (
          <View key={dialog.key} style={dialog === top ? [styles.top, margins] : styles.beneath}>
            {dialog.content}
          </View>
        ))}
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}

function SnackbarHost({ store }) {
  const styles = useStyles();
  const note = useAfterPaint(useStore(store, (state) => state.note));
  if (!note) return null;
  return (
    <Snackbar
      key={note.key}
      visible
      duration={note.action ? 7000 : 3000}
      action={note.action}
      onDismiss={() => store.setState({ note: null })}
      wrapperStyle={styles.snackbar}
    >
      {note.message}
    </Snackbar>
  );
}

/** The app's one dialog and one snackbar. */
export function Overlays({ children }) {
  const [overlays] = useState(createOverlays);
  const dialogs = useStore(overlays.store, (state) => state.dialogs);
  return (
    <OverlayContext value={overlays}>
      {/* Never flattened, or Android would rebuild every screen as a dialog opens. */}
      <Fill collapsable={false} aria-hidden={dialogs.length > 0}>
        {children}
        <SnackbarHost store={overlays.store} />
      </Fill>
      {dialogs.length > 0 && <DialogHost dialogs={dialogs} />}
    </OverlayContext>
  );
}
