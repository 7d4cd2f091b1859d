import { Keyboard, Pressable, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DismissGuardContext } from '../contexts/overlays.js';
import { makeStyles } from '../theme/makeStyles.js';
import { space } from '../theme/tokens.js';

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  modal: { margin: 0 },
  centre: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  top: { flexShrink: 1 },
  beneath: { display: 'none' },
}));

/** A dialog that asks a question of its own waits, hidden, beneath it. */
export function DialogHost({ dialogs }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const top = dialogs.at(-1);
  const margins = { marginTop: insets.top + space.md, marginBottom: insets.bottom + space.md };
  const pressOutside = () => (Keyboard.isVisible() ? Keyboard.dismiss() : top.dismiss());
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
        <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={pressOutside} />
      }
      style={styles.modal}
    >
      <View style={styles.centre}>
        {dialogs.map((dialog) => (
          <View key={dialog.key} style={dialog === top ? [styles.top, margins] : styles.beneath}>
            <DismissGuardContext value={dialog.guard}>{dialog.content}</DismissGuardContext>
          </View>
        ))}
      </View>
    </ReactNativeModal>
  );
}
