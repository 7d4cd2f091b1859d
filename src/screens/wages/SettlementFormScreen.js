import { Button } from '../../components/Button.js';
import { FigureLine, FigureLines } from '../../components/Figures.js';
import { DateField, PeriodFields } from '../../components/form/DateField.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { ModeField } from '../../components/form/PickerField.js';
import { Card, Row } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { useRead } from '../../queries/useRead.js';
import { settlementDraft, settlementFigures } from '../../queries/wages.js';
import { adjustmentLines } from '../../reports/paySlip.js';
import { settlementChange } from '../../reports/wageWording.js';
import { proposeAmounts } from '../../services/wages/payments.js';
import { accountTitle, useAccount } from './AccountNow.js';
import { BalanceElsewhere } from './BalanceElsewhere.js';
import { PaymentAmounts } from './PaymentAmounts.js';
import { useShareSlip } from './useShareSlip.js';

const KINDS = {
  settlement: {
    titles: ['Settle wages', 'Edit settlement'],
    what: 'settlement',
    message: 'Its days become unsettled, and what was paid is due again.',
  },
  balance: { titles: ['Pay an old balance', 'Balance paid'], what: 'payment' },
};

function Working({ form, figures }) {
  const money = useMoney();
  const { id, kind } = form.values;
  const hasPeriod = kind === 'settlement';
  const { earnedThen = null, earned } = figures;
  const hasWorking = !id && (hasPeriod || figures.broughtForward !== figures.payable);
  const change = settlementChange({ earned: earnedThen, earnedNow: earned }, money);
  return (
    <Card>
      {hasPeriod ? (
        <PeriodFields form={form} />
      ) : (
        <Text variant="caption">
          This pays an opening balance, or what was left over from an earlier payday.
        </Text>
      )}
      <FigureLines
        lines={[
          hasPeriod && ['Earned in this period', money(earnedThen)],
          ...(hasWorking ? adjustmentLines(figures, money) : []),
        ]}
      />
      {change && <Notice message={change} />}
      {!id && <FigureLine strong label="Payable" value={money(figures.payable)} />}
    </Card>
  );
}

function SettlementForm({ draft }) {
  const { settlements, wages } = useBooks();
  const { id, siteId, workerId, kind } = draft;
  const { titles, ...removal } = KINDS[kind];
  const account = useAccount(draft);
  const shareSlip = useShareSlip(account.siteName);
  const form = useForm(id ? draft : { ...draft, paid: undefined, recovered: undefined });
  const { from, to, paidOn } = form.values;
  const terms = { id, siteId, workerId, kind, from, to, paidOn };
  const figures = useRead(settlementFigures, terms, { keep: true }) ?? draft.figures;
  // While the books are busy, the figures on screen can still be those of other dates.
  const save = async (typed) =>
    settlements.save({ ...typed, ...proposeAmounts(await settlements.figures(terms), typed) });
  return (
    <FormScreen
      title={titles[id ? 1 : 0]}
      subtitle={accountTitle(account)}
      form={form}
      save={save}
      removal={{ ...removal, remove: wages.remove }}
    >
      <Working form={form} figures={figures} />
      <BalanceElsewhere {...account} />
      <Card>
        <PaymentAmounts form={form} standing={figures} />
        <Row top>
          <DateField half label="Paid on" {...form.field('paidOn')} />
          <ModeField half {...form.field('mode')} />
        </Row>
        <NoteField form={form} />
      </Card>
      {id && !form.isChanged && (
        <Button
          icon="share-variant-outline"
          label="Share slip"
          onPress={() => shareSlip(draft.payment)}
        />
      )}
    </FormScreen>
  );
}

export const SettlementFormScreen = withDraft(settlementDraft, SettlementForm);
