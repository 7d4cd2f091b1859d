import { View } from 'react-native';
import { Checkbox, Switch } from 'react-native-paper';
import { MenuRow } from '../MenuRow.js';

export function CheckField({ value, onChange, ...row }) {
  return (
    <MenuRow
      role="checkbox"
      aria-checked={Boolean(value)}
      leading={
        // The whole row is the control, so the box only shows its state.
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Checkbox.Android role="none" tabIndex={null} status={value ? 'checked' : 'unchecked'} />
        </View>
      }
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
