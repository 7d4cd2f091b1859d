import { Button } from '../../components/Button.js';
import { MoneyField } from '../../components/form/TextField.js';
import { useMoney } from '../../contexts/services.js';
import { moneyText } from '../../utils/money.js';

/** The value of a return or a transfer. It shows what was `workedOut` until another is typed. */
export function ValueField({ form, workedOut, hint }) {
  const money = useMoney();
  const suggestion = workedOut > 0 ? moneyText(workedOut) : '';
  return (
    <>
      <MoneyField
        label="Value"
        hint={hint}
        placeholder={suggestion}
        {...form.field('amount', suggestion)}
      />
      {Boolean(form.values.amount) && workedOut > 0 && (
        <Button
          label={`Work it out again: ${money(workedOut)}`}
          onPress={() => form.set({ amount: undefined })}
        />
      )}
    </>
  );
}
