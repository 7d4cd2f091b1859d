import { StyleSheet } from 'react-native';
import { List } from 'react-native-paper';
import { size, space } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

// The card or dialog around a row gives it its margins.
const styles = StyleSheet.create({
  item: {
    justifyContent: 'center',
    minHeight: size.field,
    paddingVertical: space.xs,
    paddingRight: 0,
  },
  row: { alignItems: 'center', gap: space.md, marginVertical: 0 },
  words: { paddingLeft: 0 },
  disabled: { opacity: 0.4 },
});

/** A row of a menu. Its words wrap, where Paper's own would be cut short. */
export function MenuRow({ icon, label, caption, captionTone, trailing, ...props }) {
  return (
    <List.Item
      role="button"
      {...props}
      left={() => icon && <Icon name={icon} tone="primary" />}
      title={() => <Text>{label}</Text>}
      description={() =>
        Boolean(caption) && (
          <Text variant="caption" tone={captionTone}>
            {caption}
          </Text>
        )
      }
      right={() => (trailing === undefined ? <Icon name="chevron-right" /> : trailing)}
      style={[styles.item, props.disabled && styles.disabled]}
      containerStyle={styles.row}
      contentStyle={styles.words}
    />
  );
}
