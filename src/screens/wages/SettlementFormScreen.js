import { EmptyState } from '../../components/EmptyState.js';
import { FigureLine } from '../../components/Figures.js';
import { PeriodFields } from '../../components/form/DateField.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card, Page } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { useRead } from '../../queries/useRead.js';
import { settlementDraft, settlementFigures } from '../../queries/wages.js';
import { settlementChange } from '../../reports/wording.js';
import { moneyText } from '../../utils/money.js';
import { WagePaymentForm } from './WagePaymentFormScreen.js';

function SettlementForm({ draft }) {
  const { settlements, wages } = useBooks();
  const money = useMoney();
  const { id, siteId, workerId } = draft;
  // On a new settlement the amount follows the period until the user types one.
  const form = useForm({ ...draft, paid: id && draft.paid });
  const { from, to } = form.values;
  const isMoved = from !== draft.from || to !== draft.to;
  const figures =
    useRead(settlementFigures, isMoved && { id, siteId, workerId, from, to }, { keep: true }) ??
    draft.figures;
  const paid = form.field('paid', moneyText(figures.payable));
  const change = settlementChange(figures, money);
  return (
    <FormScreen
      title={id ? 'Edit settlement' : 'Settle wages'}
      subtitle={draft.workerName}
      form={form}
      save={(typed) => settlements.save({ ...typed, paid: paid.value })}
      removal={{
        what: 'settlement',
        message: 'Its days become unsettled, and what was paid is due again.',
        remove: wages.remove,
      }}
    >
      <Card title="Period">
        <PeriodFields form={form} />
        <FigureLine strong label="Earned in this period" value={money(figures.earned)} />
        {change && <Notice message={change} />}
        {!id && (
          <FigureLine label="Payable, after all that was paid" value={money(figures.payable)} />
        )}
      </Card>
      <Card title="Payment">
        <MoneyField label="Amount paid" {...paid} />
        <PaymentDetails form={form} dateLabel="Paid on" />
      </Card>
    </FormScreen>
  );
}

/** With every day up to today settled there is no period left, so what remains is paid as a balance. */
function SettlementOrBalance({ draft }) {
  if (draft.from) return <SettlementForm draft={draft} />;
  const message = 'Every marked day up to today is settled.';
  if (draft.payable > 0) {
    return (
      <WagePaymentForm
        draft={{ ...draft, kind: 'balance', amount: draft.paid }}
        notice={`${message} This pays what was left.`}
      />
    );
  }
  return (
    <Screen title="Settle wages">
      <Page>
        <EmptyState icon="check-decagram-outline" message={`${message} Nothing is due.`} />
      </Page>
    </Screen>
  );
}

export const SettlementFormScreen = withDraft(settlementDraft, SettlementOrBalance);
