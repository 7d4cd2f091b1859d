import { useBalance } from '../../components/Figures.js';
import { DateField } from '../../components/form/DateField.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { khataBalanceOn, tallyDraft } from '../../queries/khata.js';
import { useRead } from '../../queries/useRead.js';
import { differenceWords } from '../../reports/khataWording.js';
import { tallyOutcome } from '../../services/khata/tallies.js';
import { moneyText } from '../../utils/money.js';
import { dotted } from '../../utils/text.js';
import { SideField } from './SideField.js';

const AS_IN_KHATA = { amount: null, isAdvance: null };

function TallyForm({ draft }) {
  const { tallies } = useBooks();
  const money = useMoney();
  const balance = useBalance();
  const form = useForm(draft);
  const { siteId, supplierId, date } = form.values;
  const inBooks =
    useRead(khataBalanceOn, { siteId, supplierId, date }, { keep: true }) ?? draft.inBooks;
  const outcome = tallyOutcome(inBooks, form.values);
  return (
    <FormScreen
      title={draft.id ? 'Edit tally' : 'Mark as tallied'}
      subtitle={dotted(draft.name, draft.siteName ?? 'All sites')}
      form={form}
      save={tallies.save}
      removal={{
        what: 'tally',
        message: 'The khata’s entries and its balance stay as they are.',
        remove: tallies.remove,
      }}
    >
      <Card>
        <DateField label="Tallied up to" {...form.field('date')} />
        <MoneyField label="Agreed balance" {...form.field('amount', moneyText(inBooks))} />
        <SideField {...form.field('isAdvance', inBooks < 0)} />
        {outcome.difference !== 0 && (
          <Notice
            message={`${differenceWords(outcome, money)} for that day: ${balance(inBooks).value}.`}
            action="Agree to the khata’s balance"
            onPress={() => form.set(AS_IN_KHATA)}
          />
        )}
        <NoteField form={form} />
      </Card>
      <Text variant="caption">
        A tally changes no figure. Sahul asks before any later change moves the balance of that day.
      </Text>
    </FormScreen>
  );
}

export const TallyFormScreen = withDraft(tallyDraft, TallyForm);
