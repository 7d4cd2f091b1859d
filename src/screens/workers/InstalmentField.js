import { MoreDetails } from '../../components/form/MoreDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { useMoney } from '../../contexts/services.js';

/** `outstanding` is the peshgi that this one adds to: an account has a single instalment. */
export function InstalmentField({ form, outstanding, ...props }) {
  const money = useMoney();
  const hint = outstanding
    ? `For the whole peshgi, with the ${money(outstanding)} already outstanding`
    : 'This much comes off each payday';
  return <MoneyField label="Instalment" hint={hint} {...form.field('instalment')} {...props} />;
}

/** For an advance that comes off whole unless it is given an instalment. */
export function OptionalInstalment(props) {
  return (
    <MoreDetails label="Recover in instalments" open={props.form.values.instalment}>
      <InstalmentField {...props} />
    </MoreDetails>
  );
}
