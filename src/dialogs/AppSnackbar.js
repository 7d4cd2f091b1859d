import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { BAR_TEXT_SCALE, size, space } from '../theme/tokens.js';

const styles = StyleSheet.create({
  // Clear of the tab bar and of a footer or a floating button above it.
  snackbar: { bottom: 2 * size.row + space.sm },
  // Undo shows while exceptions are being marked, so it stays off the three letters.
  besideLetters: { marginRight: 3 * size.target + space.lg },
  message: { marginRight: 0, marginVertical: space.sm, pointerEvents: 'none' },
  action: { minHeight: size.target },
});

const LIMIT = { maxFontSizeMultiplier: BAR_TEXT_SCALE };

export function AppSnackbar({ message, action, onDismiss }) {
  return (
    <Snackbar
      visible
      {...LIMIT}
      duration={action ? 7000 : 3000}
      action={action && { ...action, ...LIMIT, contentStyle: styles.action }}
      onDismiss={onDismiss}
      contentStyle={styles.message}
      wrapperStyle={styles.snackbar}
      style={action && styles.besideLetters}
    >
      {message}
    </Snackbar>
  );
}
