import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles.js';
import { radius, size, space, typeScale } from '../../theme/tokens.js';
import { Icon } from '../Icon.js';
import { Tap } from '../Tap.js';
import { Text } from '../Text.js';
import { FieldNote } from './FieldNote.js';

const useStyles = makeStyles((colors) => ({
  half: { flex: 1 },
  box: {
    marginTop: space.sm,
    justifyContent: 'center',
  },
  border: {
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.outline,
  },
  wrong: { borderColor: colors.error },
  label: {
    position: 'absolute',
    top: -typeScale.caption.lineHeight / 2,
    left: space.sm,
    paddingHorizontal: size.dot,
    pointerEvents: 'none',
    backgroundColor: colors.card,
  },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md - size.outline,
    paddingRight: space.sm,
    paddingVertical: size.bar,
  },
}));

/** A field's outline, label and note. A `bare` control draws its own outline. */
export function Outline({ label, error, hint, half, bare, children }) {
  const styles = useStyles();
  return (
    <View style={half && styles.half}>
      <View style={[styles.box, !bare && styles.border, error && styles.wrong]}>
        {children}
        <Text aria-hidden variant="caption" tone={error ? 'error' : 'muted'} style={styles.label}>
          {label}
        </Text>
      </View>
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
