import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { FigureLine } from '../../components/Figures.js';
import { PickerField } from '../../components/form/PickerField.js';
import { MoneyField, NumberField } from '../../components/form/TextField.js';
import { Fill, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { UNITS } from '../../constants/units.js';
import { useMoney } from '../../contexts/services.js';
import { amountAtRate } from '../../services/challans/pricing.js';
import { lineField, lineFields, moneyOrEmpty } from '../../services/challans/typed.js';
import { isInverted, unitQuestion } from '../../services/challans/units.js';
import { sameUnit } from '../../services/stock/materials.js';
import { formatQuantity, oneUnit } from '../../utils/quantity.js';
import { UnitNameField } from '../stock/MaterialField.js';
import { GstField, RateJump } from './RateFields.js';

const NO_MATERIAL = { unit: 'bag' };

/** Offers to drop a typed sum that differs from what is `workedOut`. */
export function WorkOutAgain({ typed, workedOut, onPress }) {
  const money = useMoney();
  if (typed === null || workedOut === null || typed === workedOut) return null;
  return <Button label={`Work it out again: ${money(workedOut)}`} onPress={onPress} />;
}

function QuantityFields({ delivery: { form, shown, figures }, at, autoFocus }) {
  const line = shown.lines[at];
  const { material, quantity } = figures.lines[at];
  // A figure is typed for the unit in sight, so another supplier or date must not suggest a new one.
  const unitInSight = material && {
    unit: sameUnit(line, material) ? null : line.unit,
    unitName: line.unitName,
  };
  const fieldOf = (name, changesWith) => ({
    ...form.field(lineField(at, name)),
    value: line[name] ?? NO_MATERIAL[name],
    onChange: (value) =>
      form.set(lineFields({ ...unitInSight, ...changesWith, [name]: value }, at)),
  });
  const question = material && unitQuestion(line, material);
  return (
    <>
      <Row top>
        <NumberField half label="Quantity" autoFocus={autoFocus} {...fieldOf('quantity')} />
        <PickerField
          half
          label="Unit"
          table={UNITS}
          {...fieldOf('unit', { per: undefined, inverted: undefined })}
        />
      </Row>
      {line.unit === 'other' && <UnitNameField {...fieldOf('unitName', { unit: 'other' })} />}
      {question && (
        <NumberField
          label={question}
          {...fieldOf('per', { inverted: isInverted(line, material) })}
        />
      )}
      {quantity > 0 && !sameUnit(line, material) && (
        <FigureLine
          label="Adds to stock"
          tone="primary"
          value={formatQuantity(quantity, material)}
        />
      )}
    </>
  );
}

function PriceFields({ delivery, at, isItemised }) {
  const money = useMoney();
  const { form, shown, figures, earlier, typeAmount } = delivery;
  const line = shown.lines[at];
  const terms = figures.lines[at];
  const fieldOf = (name, suggestion) => form.field(lineField(at, name), suggestion ?? line[name]);
  const workedOut = amountAtRate(terms);
  const isPending =
    shown.source === 'supplier' && figures.pending && terms.quantity > 0 && terms.price === null;
  // Once shown, GST stays, so that emptying it does not take it from under the thumb.
  const [hasGst, setHasGst] = useState(false);
  if (!hasGst && (isItemised || line.gst)) setHasGst(true);
  return (
    <>
      <Row top>
        <MoneyField
          half
          label="Rate"
          hint={`For ${oneUnit(line.unit ? line : NO_MATERIAL)}`}
          {...fieldOf('rate')}
        />
        <MoneyField
          half
          label={hasGst ? 'Amount' : 'Total'}
          hint={isPending ? 'Rate pending' : hasGst && 'Before GST'}
          placeholder={moneyOrEmpty(workedOut)}
          {...fieldOf('amount', moneyOrEmpty(workedOut))}
          onChange={(amount) => typeAmount(at, amount)}
        />
      </Row>
      {hasGst && (
        <Row>
          <GstField {...fieldOf('gst')} />
          <Fill>
            {terms.gst > 0 && terms.price !== null && (
              <Text variant="label" align="center">
                {money(terms.price)} with GST
              </Text>
            )}
          </Fill>
        </Row>
      )}
      <RateJump rate={line.rate} line={terms} earlier={earlier[at]} />
      <WorkOutAgain
        typed={terms.typedAmount}
        workedOut={workedOut}
        onPress={() => typeAmount(at, undefined)}
      />
    </>
  );
}

/** The fields of the line `at`, after its material. */
export function LineFields({ autoFocus, isItemised, ...line }) {
  return (
    <>
      <QuantityFields {...line} autoFocus={autoFocus} />
      {line.delivery.shown.source !== 'client' && <PriceFields {...line} isItemised={isItemised} />}
    </>
  );
}
