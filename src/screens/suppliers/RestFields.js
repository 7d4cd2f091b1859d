import { CheckField } from '../../components/form/Toggles.js';
import { useMoney } from '../../contexts/services.js';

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
