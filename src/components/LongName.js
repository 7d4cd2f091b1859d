import { StyleSheet, View } from 'react-native';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1 },
  start: { flexShrink: 1 },
  end: { flexShrink: 0, maxWidth: '75%' },
});

// The last words that fit in eight characters, or else the last few letters, each with its marks.
const ENDING = /(?<=.{8})( .{1,8}|(\P{M}\p{M}*){4})$/u;

/** A name on one line. What does not fit goes from the middle, since "Tower A" and "Tower B" differ at the end. */
export function LongName({ name, variant }) {
  const cut = ENDING.exec(name)?.index ?? name.length;
  return (
    <View style={styles.line}>
      <Text variant={variant} numberOfLines={1} style={styles.start}>
        {name.slice(0, cut)}
      </Text>
      {cut < name.length && (
        <Text variant={variant} style={styles.end}>
          {name.slice(cut)}
        </Text>
      )}
    </View>
  );
}
