import { StyleSheet } from 'react-native';
import { size, space } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Fill } from './Layout.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.field,
    paddingVertical: space.xs,
  },
});

export function MenuRow({ icon, label, caption, captionTone, trailing, ...props }) {
  return (
    <Tap {...props} style={styles.row}>
      {icon && <Icon name={icon} tone="primary" />}
      <Fill>
        <Text>{label}</Text>
        {Boolean(caption) && (
          <Text variant="caption" tone={captionTone}>
            {caption}
          </Text>
        )}
      </Fill>
      {trailing === undefined ? <Icon name="chevron-right" /> : trailing}
    </Tap>
  );
}
