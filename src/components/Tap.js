import { Platform, Pressable, StyleSheet } from 'react-native';
import { RIPPLE_COLOR, size } from '../theme/tokens.js';

const RIPPLES = Platform.OS === 'android';
const RIPPLE = { color: RIPPLE_COLOR, foreground: true };

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    justifyContent: 'center',
    // A ripple keeps to rounded corners only where they clip.
    ...(RIPPLES && { overflow: 'hidden' }),
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** Anything that can be tapped: large enough for a thumb. It ripples on Android, and dims elsewhere. */
export function Tap({ style, disabled, ...props }) {
  const look = [styles.target, style, disabled && styles.disabled];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      delayPressIn={0}
      android_ripple={RIPPLE}
      {...props}
      // Given a function, a Pressable draws itself again at every press and release.
      style={RIPPLES ? look : ({ pressed }) => [look, pressed && styles.pressed]}
    />
  );
}
