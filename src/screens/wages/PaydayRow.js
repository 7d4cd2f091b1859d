import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { FigureLine, useBalance } from '../../components/Figures.js';
import { ModeField } from '../../components/form/PickerField.js';
import { MoneyField } from '../../components/form/TextField.js';
import { CheckField } from '../../components/form/Toggles.js';
import { Card, Fill, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useMoney } from '../../contexts/services.js';
import { FormDialog } from '../../dialogs/FormDialog.js';
import { useForm } from '../../hooks/useForm.js';
import { workedWords } from '../../reports/wording.js';
import { chosenPayment, readPayment } from '../../services/wages/payday.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { space } from '../../theme/tokens.js';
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

function Part({ label, value, tone }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="tag" tone="muted">
        {label}
      </Text>
      <Text variant="label" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

export function PaydayRow({ row, change, onChange }) {
  const styles = useStyles();
  const { present } = useOverlays();
  const money = useMoney();
  const balance = useBalance();
  const { amount, mode, leftOut, carried } = chosenPayment(row, change);
  const modeName = PAYMENT_MODES[mode].label;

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
      <Row>
        <Fill>
          <CheckField
            label={row.name}
            hint={
              leftOut
                ? 'Left out'
                : dotted(
                    workedWords(row),
                    row.marked && `from ${formatDay(row.from, 'd\u00a0MMM')}`,
                  )
            }
            value={!leftOut}
            onChange={(included) => onChange(row.workerId, { leftOut: !included })}
          />
        </Fill>
        <Button
          label="Change"
          aria-label={`Change payment to ${row.name}`}
          disabled={leftOut}
          onPress={edit}
        />
      </Row>
      <Row wrap between>
        <Part label="Earned" value={money(row.earned)} />
        <Part
          label={row.kharchi < 0 ? 'Plus repaid' : 'Less kharchi'}
          value={money(Math.abs(row.kharchi))}
        />
        <Part
          label="Brought forward"
          value={row.broughtForward ? balance(row.broughtForward).value : money(0)}
        />
        <Part label="Payable" value={money(row.payable)} tone="primary" />
      </Row>
      {!leftOut && (amount !== row.payable || mode !== 'cash') && (
        <FigureLine strong label={`Paying · ${modeName}`} value={money(amount)} tone="warning" />
      )}
      {carried !== 0 && <FigureLine label="Carried forward" {...balance(carried)} />}
      {row.elsewhere.map((other) => (
        <BalanceElsewhere key={other.siteId} {...other} due={-other.advance} />
      ))}
    </Card>
  );
}
