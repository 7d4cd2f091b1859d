import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { CASH_KINDS, ENTRY_KINDS } from '../../constants/entries.js';
import { optionsOf } from '../../constants/kinds.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { useRouteSite } from '../../hooks/useRouteSite.js';
import { cashEntryDraft } from '../../queries/money.js';

const MEANINGS = {
  receipt: 'What the client paid you for this site.',
  ownMoney: 'Money that you put in, or had in hand when you began with Sahul.',
  takenOut:
    'Money that you took for yourself or another site. What you spent on this site goes in Expenses instead.',
};

function CashEntryForm({ draft }) {
  const { cashEntries } = useBooks();
  const form = useForm(draft);
  const site = useRouteSite({ params: draft });
  const { kind } = form.values;
  return (
    <FormScreen
      title={ENTRY_KINDS[kind].label}
      subtitle={site.name}
      form={form}
      save={cashEntries.save}
      removal={{ what: 'entry', remove: cashEntries.remove }}
    >
      <Card>
        <Segments label="Kind of entry" options={optionsOf(CASH_KINDS)} {...form.field('kind')} />
        <Text variant="caption">{MEANINGS[kind]}</Text>
        <MoneyField label="Amount" autoFocus={!draft.id} {...form.field('amount')} />
        <PaymentDetails form={form} />
      </Card>
    </FormScreen>
  );
}

export const CashEntryFormScreen = withDraft(cashEntryDraft, CashEntryForm);
