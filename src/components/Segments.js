import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles.js';
import { radius, size, space } from '../theme/tokens.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minWidth: size.target,
    paddingHorizontal: size.outline,
    borderRadius: radius.card,
    borderWidth: size.outline,
    borderColor: 'transparent',
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.md - space.xs,
    borderRadius: radius.control,
    borderWidth: size.outline,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
}));

/** One of a few `{ value, label }` options: as parts of a bar, or as `chips` that wrap. */
export function Segments({ label, options, value, onChange, chips }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={chips ? styles.chips : styles.bar}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[chips ? styles.chip : styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" align="center" tone={chosen ? 'onTint' : 'muted'}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

/** Earlier answers to a text field, a tap away. */
export function Suggestions({ texts = [], ...choice }) {
  return (
    texts.length > 0 && (
      <Segments chips options={texts.map((text) => ({ value: text, label: text }))} {...choice} />
    )
  );
}
