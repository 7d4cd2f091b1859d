import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { workerOpeningDraft } from '../../queries/wages.js';
import { accountTitle } from './AccountNow.js';
import { OptionalInstalment } from './InstalmentField.js';

const SIDES = [
  { value: false, label: 'I owe them' },
  { value: true, label: 'They hold an advance' },
];

function OpeningForm({ draft }) {
  const { workerOpenings, wages } = useBooks();
  const form = useForm(draft);
  return (
    <FormScreen
      title="Opening balance"
      subtitle={accountTitle(draft.account)}
      form={form}
      save={workerOpenings.save}
      removal={{ what: 'opening balance', remove: wages.remove }}
    >
      <Card>
        <MoneyField
          label="Amount"
          hint="What stood before the first entry"
          {...form.field('opening')}
        />
        <Segments label="Whose money" options={SIDES} {...form.field('isAdvance')} />
        {form.values.isAdvance && <OptionalInstalment form={form} />}
      </Card>
    </FormScreen>
  );
}

export const OpeningFormScreen = withDraft(workerOpeningDraft, OpeningForm);
