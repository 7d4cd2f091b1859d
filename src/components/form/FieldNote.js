import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens.js';
import { Text } from '../Text.js';
import { useMarkError } from './FormProblem.js';

const styles = StyleSheet.create({ note: { paddingHorizontal: space.xs, paddingTop: space.xs } });

/** What stands under a field: its error, or else its hint. */
export function FieldNote({ error, hint }) {
  useMarkError(error);
  if (!error && !hint) return null;
  return (
    <Text
      variant="caption"
      tone={error ? 'error' : 'muted'}
      role={error ? 'alert' : undefined}
      style={styles.note}
    >
      {error || hint}
    </Text>
  );
}
