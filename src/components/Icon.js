import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useColors } from '../theme/makeStyles.js';
import { size as sizes } from '../theme/tokens.js';

/** Always decoration: the control around it carries the name. */
export function Icon({ name, tone = 'muted', color, size }) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size ?? sizes.icon}
      color={color ?? colors[tone]}
    />
  );
}
