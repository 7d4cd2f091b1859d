import { memo, useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { useSetting } from '../../contexts/services.js';
import * as field from '../../services/fields.js';
import { makeStyles, useColors } from '../../theme/makeStyles.js';
import { size, typeScale } from '../../theme/tokens.js';
import { amountInWords } from '../../utils/money.js';
import { dotted } from '../../utils/text.js';
import { useNextKey } from './FieldOrder.js';
import { FIELD_PADDING, Outline } from './Outline.js';

// With a line height, iOS sets the text of an input off its centre.
const faceOf = ({ lineHeight, ...face }) => face;

const useStyles = makeStyles((colors) => ({
  // The outline shows the focus, in place of a browser's ring.
  input: {
    minHeight: size.target,
    padding: FIELD_PADDING,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
  },
  fixed: { color: colors.muted },
  body: faceOf(typeScale.body),
  digits: faceOf(typeScale.digits),
}));

/**
 * `half` shares a row with one other field. A `focusRequest` brings the field into sight. A long
 * challan has a hundred of these, so it is the platform's own input, which is far lighter than Paper's.
 */
export const TextField = memo(function Field({
  label,
  unit,
  value,
  onChange,
  error,
  hint,
  focusRequest,
  half,
  variant = 'body',
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef(null);
  const [focused, setFocused] = useState(false);
  const isEditable = !props.disabled && props.editable !== false;
  const nextKey = useNextKey(input, isEditable);
  useEffect(() => {
    if (focusRequest) input.current.focus();
  }, [focusRequest]);
  return (
    <Outline
      label={unit ? `${label} (${unit})` : label}
      error={error}
      hint={hint}
      half={half}
      focused={focused}
    >
      <TextInput
        ref={input}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        editable={isEditable}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        {...(!props.multiline && nextKey)}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, styles[variant], !isEditable && styles.fixed]}
      />
    </Outline>
  );
});

export const NameField = (props) => (
  <TextField autoCapitalize="words" autoCorrect={false} {...props} />
);

export function NumberField(props) {
  // Typing replaces a suggested figure. A field that opens empty and focused has none to select.
  const [selects] = useState(!props.autoFocus || Boolean(props.value));
  return <TextField inputMode="decimal" selectTextOnFocus={selects} variant="digits" {...props} />;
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
