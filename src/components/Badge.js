import { makeStyles, useColors } from '../theme/makeStyles.js';
import { radius, size, space } from '../theme/tokens.js';
import { Text } from './Text.js';

const useStyles = makeStyles(() => ({
  badge: {
    flexShrink: 0,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingTop: size.outline,
    borderRadius: radius.control,
    borderWidth: size.hairline,
  },
}));

export function Badge({ label, tone = 'primary' }) {
  const styles = useStyles();
  return (
    <Text variant="tag" tone={tone} style={[styles.badge, { borderColor: useColors()[tone] }]}>
      {label}
    </Text>
  );
}
