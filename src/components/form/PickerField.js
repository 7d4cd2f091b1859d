import { Picker } from '@react-native-picker/picker';
import { optionsOf, PAYMENT_MODES } from '../../constants/kinds.js';
import { makeStyles, useColors } from '../../theme/makeStyles.js';
import { size, space, typeScale } from '../../theme/tokens.js';
import { Outline } from './Outline.js';

const { fontFamily, fontSize } = typeScale.body;

const useStyles = makeStyles((colors) => ({
  picker: { minHeight: size.target, marginHorizontal: space.sm, borderWidth: 0 },
  // Android's rows ignore the control's colours, so each is given them.
  item: { fontFamily, fontSize, color: colors.text, backgroundColor: colors.card },
  wheel: { height: 2 * size.field },
}));

/** One of the kinds in a table of constants. */
export function PickerField({ table, value, onChange, ...outline }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Outline {...outline}>
      <Picker
        aria-label={outline.label}
        accessibilityLabel={outline.label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(next) => onChange(next)}
        dropdownIconColor={colors.muted}
        style={[styles.item, styles.picker]}
        itemStyle={[styles.item, styles.wheel]}
      >
        {optionsOf(table).map((option) => (
          <Picker.Item key={option.value} {...option} style={styles.item} />
        ))}
      </Picker>
    </Outline>
  );
}

export const ModeField = (props) => <PickerField label="Mode" table={PAYMENT_MODES} {...props} />;
