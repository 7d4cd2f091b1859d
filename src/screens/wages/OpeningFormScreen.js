import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { Card } from '../../components/Layout.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { workerOpeningDraft } from '../../queries/wages.js';
import { OpeningFields } from '../workers/OpeningFields.js';
import { accountTitle } from './AccountNow.js';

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
        <OpeningFields form={form} label="Amount" hint="What stood before the first entry" />
      </Card>
    </FormScreen>
  );
}

export const OpeningFormScreen = withDraft(workerOpeningDraft, OpeningForm);
