import { Pressable, StyleSheet } from 'react-native';
import { size } from '../theme/tokens.js';

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      delayPressIn={0}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}
