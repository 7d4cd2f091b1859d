import { StyleSheet, View } from 'react-native';
import { BAR_TEXT_SCALE } from '../theme/tokens.js';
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
  const face = { variant, maxFontSizeMultiplier: BAR_TEXT_SCALE };
  return (
    <View style={styles.line}>
      <Text {...face} numberOfLines={1} style={styles.start}>
        {name.slice(0, cut)}
      </Text>
      {cut < name.length && (
        <Text {...face} style={styles.end}>
          {name.slice(cut)}
        </Text>
      )}
    </View>
  );
}
