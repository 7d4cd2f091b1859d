import { FigureLine, useBalance } from '../../components/Figures.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { WAGE_KINDS } from '../../constants/kinds.js';
import { useBooks } from '../../contexts/ledger.js';
import { useForm } from '../../hooks/useForm.js';
import { useRead } from '../../hooks/useRead.js';

export function WagePaymentForm({ draft, notice }) {
  const { wages } = useBooks();
  const balance = useBalance();
  const form = useForm(draft);
  const { siteId, workerId, moveId } = draft;
  const worker = useRead('workers.get', { id: workerId });
  const account = useRead('wages.account', { siteId, workerId });
  const title = moveId ? 'Moved advance' : WAGE_KINDS[draft.kind].label;
  return (
    <FormScreen
      title={title}
      subtitle={worker?.name ?? ' '}
      form={form}
      save={wages.save}
      savedMessage={`Saved in ${worker?.name}’s passbook`}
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
      {account && (
        <Card tinted>
          <FigureLine label="Balance now" value={balance(account.due).value} />
        </Card>
      )}
    </FormScreen>
  );
}

export const WagePaymentFormScreen = withDraft('wages', WagePaymentForm);
