import { radius, size, space } from '../constants/theme.js';
import { makeStyles, useColors } from '../hooks/makeStyles.js';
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
