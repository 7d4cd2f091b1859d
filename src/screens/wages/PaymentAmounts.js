import { MoneyField } from '../../components/form/TextField.js';
import { useMoney } from '../../contexts/services.js';
import { proposeAmounts } from '../../services/wages/payments.js';

/** What is paid and, with a peshgi, what is recovered. Each is proposed until the user types it. */
export function PaymentAmounts({ form, standing, autoFocus }) {
  const money = useMoney();
  const { paid, recovered } = proposeAmounts(standing, form.values);
  return (
    <>
      <MoneyField
        label="Amount paid"
        autoFocus={autoFocus}
        {...form.field('paid', paid)}
        onChange={(text) => form.set({ paid: text, typedAgainst: standing.payable })}
      />
      {(standing.peshgi > 0 || recovered !== '0') && (
        <MoneyField
          label="Against the peshgi"
          hint={`This time only, out of ${money(standing.peshgi)}`}
          {...form.field('recovered', recovered)}
        />
      )}
    </>
  );
}
