import { View } from 'react-native';
import { isTextLarge, makeStyles } from '../../theme/makeStyles.js';
import { radius, size, space } from '../../theme/tokens.js';
import { Icon } from '../Icon.js';
import { Tap } from '../Tap.js';
import { Text } from '../Text.js';
import { FieldNote } from './FieldNote.js';

export const FIELD_PADDING = space.md - space.xs;

const useStyles = makeStyles((colors) => ({
  half: { flex: 1 },
  wide: { minWidth: '55%' },
  box: {
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.outline,
  },
  // A thicker border would have the whole form laid out again at each change of field.
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: size.hairline,
  },
  wrong: { borderColor: colors.error, outlineColor: colors.error },
  // However large or long, the label grows upwards: only its foot reaches into the box.
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginTop: -size.outline,
    marginBottom: -size.bar - size.hairline,
    marginHorizontal: space.sm,
    paddingHorizontal: space.xs,
    pointerEvents: 'none',
    backgroundColor: colors.card,
  },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: FIELD_PADDING,
    paddingRight: space.sm,
    paddingVertical: FIELD_PADDING,
  },
}));

/** A field's label, outline and note. */
export function Outline({ label, error, hint, half, focused, children }) {
  const styles = useStyles();
  const tone = focused ? 'primary' : 'muted';
  return (
    <View style={half && [styles.half, isTextLarge() && styles.wide]}>
      <Text aria-hidden variant="caption" tone={error ? 'error' : tone} style={styles.label}>
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, error && styles.wrong]}>{children}</View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

/** A field whose value is chosen somewhere else. */
export function OpenerField({ text, icon, onPress, ...outline }) {
  const styles = useStyles();
  return (
    <Outline {...outline}>
      <Tap aria-label={`${outline.label}: ${text}`} onPress={onPress} style={styles.opener}>
        <Text fill>{text}</Text>
        <Icon name={icon} size={size.smallIcon} />
      </Tap>
    </Outline>
  );
}
