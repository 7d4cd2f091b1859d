import { StyleSheet, Text } from 'react-native';
import glyphs from '../../assets/fonts/glyphs.json';
import { useTones } from '../theme/makeStyles.js';
import { FONT, size as sizes } from '../theme/tokens.js';

const styles = StyleSheet.create({
  icon: { fontFamily: FONT.icons, fontSize: sizes.icon, userSelect: 'none' },
});

/** Always decoration: the control around it carries the name. A new one needs `npm run icon-font`. */
export function Icon({ name, tone = 'muted', color, size }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, useTones()[tone], color && { color }, size && { fontSize: size }]}
    >
      {name in glyphs ? String.fromCodePoint(glyphs[name]) : '?'}
    </Text>
  );
}
