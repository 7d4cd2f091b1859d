import { Button } from '../../components/Button.js';
import { FigureLines, useBalance } from '../../components/Figures.js';
import { FormDialog } from '../../components/form/FormDialog.js';
import { ModeField } from '../../components/form/PickerField.js';
import { MoneyField } from '../../components/form/TextField.js';
import { CheckField } from '../../components/form/Toggles.js';
import { Card } from '../../components/Layout.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { space } from '../../constants/theme.js';
import { useMoney } from '../../contexts/ledger.js';
import { useOverlays } from '../../contexts/overlays.js';
import { makeStyles } from '../../hooks/makeStyles.js';
import { useForm } from '../../hooks/useForm.js';
import { workedWords } from '../../reports/wording.js';
import { chosenPayment, readPayment } from '../../services/wages/payday.js';
import { formatDay } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { dotted } from '../../utils/text.js';
import { BalanceElsewhere } from './BalanceElsewhere.js';

const useStyles = makeStyles(() => ({
  card: { paddingTop: space.xs, paddingBottom: space.sm, gap: space.xs },
}));

function PaymentDialog({ row, amount, mode, close }) {
  const money = useMoney();
  const form = useForm({ amount: moneyText(amount), mode });
  return (
    <FormDialog
      title={`Pay ${row.name}`}
      action="Done"
      form={form}
      save={readPayment}
      close={close}
    >
      <MoneyField
        label="Amount"
        hint={`${money(row.payable)} is payable`}
        autoFocus
        {...form.field('amount')}
      />
      <ModeField {...form.field('mode')} />
    </FormDialog>
  );
}

export function PaydayRow({ row, change, onChange }) {
  const styles = useStyles();
  const { present } = useOverlays();
  const money = useMoney();
  const balance = useBalance();
  const { amount, mode, leftOut } = chosenPayment(row, change);
  const paying = `${money(amount)} · ${PAYMENT_MODES[mode].label}`;

  async function edit() {
    const payment = await present((close) => (
      <PaymentDialog row={row} amount={amount} mode={mode} close={close} />
    ));
    // An amount left as it was keeps following the sheet.
    if (payment)
      onChange(row.workerId, {
        ...payment,
        amount: payment.amount === row.payable ? undefined : payment.amount,
      });
  }
  return (
    <Card role="group" aria-label={row.name} style={styles.card}>
      <CheckField
        label={row.name}
        hint={
          row.marked
            ? dotted(workedWords(row), `from ${formatDay(row.from, 'd MMM')}`)
            : 'No days to settle'
        }
        value={!leftOut}
        onChange={(included) => onChange(row.workerId, { leftOut: !included })}
      />
      <FigureLines
        lines={[
          ['Earned', money(row.earned)],
          [row.kharchi < 0 ? 'Plus repaid' : 'Less kharchi', money(Math.abs(row.kharchi))],
          ['Brought forward', balance(row.broughtForward).value],
          ['Payable', money(row.payable), 'primary'],
          row.balance < 0 && ['Carried forward', balance(row.balance).value],
        ]}
      />
      {row.elsewhere.map((other) => (
        <BalanceElsewhere key={other.siteId} {...other} due={-other.advance} />
      ))}
      <Button
        mode="tonal"
        icon="pencil-outline"
        label={leftOut ? 'Left out' : paying}
        aria-label={`Change payment to ${row.name}: ${paying}`}
        disabled={leftOut}
        onPress={edit}
      />
    </Card>
  );
}
