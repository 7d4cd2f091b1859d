import { makeStyles } from '../theme/makeStyles.js';
import { radius, size, space } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.dialog,
  },
  contained: { minWidth: size.emblem + space.md, backgroundColor: colors.primary },
  text: { minWidth: size.row, paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.error },
  tonal: { backgroundColor: colors.tint },
  outlined: { borderWidth: size.hairline, borderColor: colors.outline },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  round: { width: size.target, alignItems: 'center' },
}));

/** Material's four buttons. Paper's own is 40 dp high and cuts its label short, amounts included. */
export function Button({ label, icon, mode = 'text', danger, grow, style, ...props }) {
  const styles = useStyles();
  const filled = mode === 'contained';
  const accent = danger ? 'error' : 'primary';
  const tone = filled ? 'onPrimary' : accent;
  return (
    <Tap
      {...props}
      style={[
        styles.button,
        styles[mode],
        filled && danger && styles.danger,
        grow && styles.grow,
        style,
      ]}
    >
      {icon && <Icon name={icon} tone={tone} size={size.smallIcon} />}
      <Text variant="label" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({ icon, label, tone, ...props }) {
  return (
    <Tap aria-label={label} {...props} style={useStyles().round}>
      <Icon name={icon} tone={tone} />
    </Tap>
  );
}
