import { size } from '../../constants/theme.js';
import { Icon } from '../Icon.js';
import { MenuRow } from '../MenuRow.js';

export function CheckField({ value, onChange, ...row }) {
  return (
    <MenuRow
      role="checkbox"
      aria-checked={Boolean(value)}
      icon={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      label={row.label}
      caption={row.hint}
      trailing={null}
      onPress={() => onChange(!value)}
    />
  );
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchField({ icon, label, hint, value, onChange }) {
  return (
    <MenuRow
      role="switch"
      aria-checked={Boolean(value)}
      icon={icon}
      label={label}
      caption={hint}
      trailing={
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          tone={value ? 'primary' : 'muted'}
          size={size.target}
        />
      }
      onPress={() => onChange(!value)}
    />
  );
}

/** A list of ids with one of them added or taken out. */
export const toggled = (ids, id) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
