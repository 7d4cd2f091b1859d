import { useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native-paper';
import { useSetting } from '../../contexts/services.js';
import * as field from '../../services/fields.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { radius, size, typeScale } from '../../theme/tokens.js';
import { amountInWords } from '../../utils/money.js';
import { dotted } from '../../utils/text.js';
import { Outline } from './Outline.js';

const useStyles = makeStyles((colors) => ({
  input: { height: size.target + size.outline, backgroundColor: colors.card },
  outline: { borderRadius: radius.control },
  digits: { letterSpacing: typeScale.digits.letterSpacing },
}));

/** `half` shares a row with one other field. A `focusRequest` brings the field into sight. */
export function TextField({
  label,
  unit,
  value,
  onChange,
  error,
  hint,
  focusRequest,
  half,
  ...props
}) {
  const styles = useStyles();
  const input = useRef(null);
  useEffect(() => {
    if (focusRequest) input.current.focus();
  }, [focusRequest]);
  return (
    // Paper's floating label measures and redraws itself three times, so the outline draws a fixed one.
    <Outline label={unit ? `${label} (${unit})` : label} error={error} hint={hint} half={half} bare>
      <TextInput
        ref={input}
        mode="outlined"
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={styles.input}
        {...props}
      />
    </Outline>
  );
}

export const NameField = (props) => (
  <TextField autoCapitalize="words" autoCorrect={false} {...props} />
);

export function NumberField(props) {
  // Typing replaces a suggested figure. A field that opens empty and focused has none to select.
  const [selects] = useState(!props.autoFocus || Boolean(props.value));
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus={selects}
      contentStyle={useStyles().digits}
      {...props}
    />
  );
}

export function MoneyField({ hint, ...props }) {
  const amount = field.peekOne(props.value, field.money);
  return (
    <NumberField
      unit={useSetting('currencySymbol')}
      hint={dotted(amountInWords(amount ?? 0), hint)}
      {...props}
    />
  );
}
