import { FigureLine, useBalance } from '../../components/Figures.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { WAGE_KINDS } from '../../constants/kinds.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { wageEntryDraft } from '../../queries/wages.js';

export function WagePaymentForm({ draft, notice }) {
  const { wages } = useBooks();
  const balance = useBalance();
  const form = useForm(draft);
  const { workerName, due, moveId } = draft;
  const title = moveId ? 'Moved advance' : WAGE_KINDS[draft.kind].label;
  return (
    <FormScreen
      title={title}
      subtitle={workerName}
      form={form}
      save={wages.save}
      savedMessage={`Saved in ${workerName}’s passbook`}
      removal={{ what: 'entry', remove: wages.remove }}
    >
      {notice && <Notice icon="information-outline" message={notice} />}
      <Card>
        <MoneyField label="Amount" autoFocus={!draft.id} {...form.field('amount')} />
        <PaymentDetails form={form} withMode={!moveId} />
        {moveId && (
          <Notice
            icon="swap-horizontal"
            message="This advance was moved between two sites. A change here applies at both."
          />
        )}
      </Card>
      <Card tinted>
        <FigureLine label="Balance now" value={balance(due).value} />
      </Card>
    </FormScreen>
  );
}

export const WagePaymentFormScreen = withDraft(wageEntryDraft, WagePaymentForm);
