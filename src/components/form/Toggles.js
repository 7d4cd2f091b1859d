import { Switch } from 'react-native-paper';
import { MenuRow } from '../MenuRow.js';

export const tickIcon = (isTicked) => (isTicked ? 'checkbox-marked' : 'checkbox-blank-outline');

export function CheckField({ value, onChange, ...row }) {
  return (
    <MenuRow
      role="checkbox"
      aria-checked={Boolean(value)}
      icon={tickIcon(value)}
      label={row.label}
      caption={row.hint}
      trailing={null}
      onPress={() => onChange(!value)}
    />
  );
}

export function SwitchField({ icon, label, hint, value, onChange }) {
  return (
    <MenuRow
      // The whole row takes a tap, and a screen reader meets only the switch.
      role="none"
      accessible={false}
      tabIndex={-1}
      icon={icon}
      label={label}
      caption={hint}
      trailing={<Switch aria-label={label} value={Boolean(value)} onValueChange={onChange} />}
      onPress={() => onChange(!value)}
    />
  );
}

/** A list of ids with one of them added or taken out. */
export const toggled = (ids, id) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
