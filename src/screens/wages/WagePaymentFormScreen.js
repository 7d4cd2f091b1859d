import { DateField } from '../../components/form/DateField.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField, TextField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Suggestions } from '../../components/Segments.js';
import { ENTRY_KINDS } from '../../constants/entries.js';
import { wageKindOf } from '../../constants/wages.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { wageEntryDraft } from '../../queries/wages.js';
import { InstalmentField, OptionalInstalment } from '../workers/InstalmentField.js';
import { AccountNow, accountTitle, useAccount } from './AccountNow.js';

// The entries that move no money.
const WITH_REASON = {
  extraPay: {
    hint: 'Adds to wages, and is paid on payday',
    reasons: ['Bonus', 'Fare', 'Piece work', 'Salary'],
  },
  cut: { hint: 'Comes off wages', reasons: ['Came late', 'Damage', 'Food'] },
  writeOff: {
    hint: 'Gives up this much of the advance, which then counts as spend',
    reasons: ['Left the job', 'Forgiven'],
  },
};

function Fields({ form, account }) {
  const { id, kind } = form.values;
  const outstanding = id ? 0 : account.peshgi;
  const { hint, reasons } = WITH_REASON[kind] ?? {};
  if (kind === 'instalment') {
    const what = id || account.peshgi ? 'Type 0 to pause' : 'The advance becomes a peshgi';
    return (
      <>
        <InstalmentField
          form={form}
          autoFocus={!id}
          hint={`This much comes off each payday. ${what}`}
        />
        <DateField label="From" {...form.field('date')} />
      </>
    );
  }
  return (
    <>
      <MoneyField label="Amount" hint={hint} autoFocus={!id} {...form.field('amount')} />
      {kind === 'peshgi' && <InstalmentField form={form} outstanding={outstanding} />}
      {reasons ? (
        <>
          <DateField {...form.field('date')} />
          <TextField label="Reason" {...form.field('note')} />
          <Suggestions label="Usual reasons" texts={reasons} {...form.field('note')} />
        </>
      ) : (
        <PaymentDetails form={form} />
      )}
      {kind === 'advance' && <OptionalInstalment form={form} outstanding={outstanding} />}
    </>
  );
}

function WagePaymentForm({ draft }) {
  const { wages } = useBooks();
  const form = useForm(draft);
  const account = useAccount(draft);
  return (
    <FormScreen
      title={ENTRY_KINDS[wageKindOf({ ...draft, instalment: draft.instalment || null })].label}
      subtitle={accountTitle(account)}
      form={form}
      save={wages.save}
      savedMessage={`Saved in ${account.workerName}’s passbook`}
      removal={{ what: 'entry', remove: wages.remove }}
    >
      <Card>
        <Fields form={form} account={account} />
      </Card>
      <AccountNow account={account} />
    </FormScreen>
  );
}

export const WagePaymentFormScreen = withDraft(wageEntryDraft, WagePaymentForm);
