import { Button } from '../../components/Button.js';
import { DateField } from '../../components/form/DateField.js';
import { CheckField } from '../../components/form/Toggles.js';
import { useMoney } from '../../contexts/services.js';
import { inFullLabel } from '../../reports/khataWording.js';
import { moneyText } from '../../utils/money.js';

/** Which bills a payment is for, and what it takes to pay them `inFull`. */
export function SettlesFields({ form, standing, inFull }) {
  const money = useMoney();
  const { date, upTo } = form.values;
  const label = standing.hasOwnBill ? 'Its whole bill' : inFullLabel(upTo < date && upTo);
  return (
    <>
      {inFull > 0 && (
        <Button
          mode="tonal"
          label={`${label}: ${money(inFull)}`}
          onPress={() => form.set({ amount: moneyText(inFull) })}
        />
      )}
      {!standing.hasOwnBill && (standing.balanceBefore > 0 || upTo !== null) && (
        <DateField
          label="Settles bills up to"
          hint={inFull === 0 && 'No bill up to that day is unpaid'}
          {...form.field('upTo', date)}
        />
      )}
    </>
  );
}

/** Whether a payment keeps the discount that it has, or leaves its rest as one. */
export function RestFields({ form, savedDiscount, canLeave }) {
  const money = useMoney();
  const { discountRest } = form.values;
  const choice = (chosen, otherwise) => ({
    value: discountRest === chosen,
    onChange: (isTicked) => form.set({ discountRest: isTicked ? chosen : otherwise }),
  });
  const isOffered = canLeave > 0 && (canLeave !== savedDiscount || discountRest === true);
  return (
    <>
      {savedDiscount > 0 && (
        <CheckField
          label={`Keep its discount of ${money(savedDiscount)}`}
          {...choice('kept', false)}
        />
      )}
      {isOffered && (
        <CheckField
          label={`Leave the other ${money(canLeave)} as a discount`}
          {...choice(true, savedDiscount > 0 && 'kept')}
        />
      )}
    </>
  );
}
