import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useTones } from '../theme/makeStyles.js';
import { BAR_TEXT_SCALE, typeScale } from '../theme/tokens.js';

const styles = StyleSheet.create({
  ...typeScale,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  fill: { flex: 1, minWidth: 0 },
});

const MostScaleContext = createContext();

/** Around a bar that never scrolls away: at their largest, its words would leave no room for the page. */
export const BarText = ({ children }) => (
  <MostScaleContext value={BAR_TEXT_SCALE}>{children}</MostScaleContext>
);

/** `fill` takes the rest of a row and wraps there, which leaves its neighbours whole. */
export function Text({ variant = 'body', tone, align, fill, style, ...props }) {
  const colour = useTones()[tone ?? (variant === 'caption' ? 'muted' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={use(MostScaleContext)}
      {...props}
      style={[styles[variant], colour, styles[align], fill && styles.fill, style]}
    />
  );
}
