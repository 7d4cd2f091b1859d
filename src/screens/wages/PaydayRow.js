import { Button, IconButton } from '../../components/Button.js';
import { FigureLine } from '../../components/Figures.js';
import { ModeField } from '../../components/form/PickerField.js';
import { tickIcon } from '../../components/form/Toggles.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useMoney } from '../../contexts/services.js';
import { FormDialog } from '../../dialogs/FormDialog.js';
import { useForm } from '../../hooks/useForm.js';
import { useLink } from '../../hooks/useLink.js';
import { elsewhereWords, outcomeWords, workingWords } from '../../reports/paySlip.js';
import { changePayment } from '../../services/wages/payday.js';
import { chosenPayment } from '../../services/wages/payments.js';
import { dotted } from '../../utils/text.js';
import { BalanceElsewhere } from './BalanceElsewhere.js';
import { PaymentAmounts } from './PaymentAmounts.js';
import { WageRow } from './WageRow.js';

function PaymentDialog({ siteId, row, payment, onPassbook, close }) {
  const money = useMoney();
  const form = useForm({ ...payment.typed, mode: payment.mode });
  return (
    <FormDialog
      title={`Pay ${row.label}`}
      action="Done"
      form={form}
      save={(typed) => changePayment(money, row, typed)}
      close={close}
    >
      <FigureLine strong label="Payable" value={money(row.payable)} />
      <PaymentAmounts form={form} standing={row} autoFocus />
      <ModeField {...form.field('mode')} />
      <BalanceElsewhere {...row} siteId={siteId} />
      <Button
        label="Open passbook"
        onPress={() => {
          close();
          onPassbook();
        }}
      />
    </FormDialog>
  );
}

export function PaydayRow({ siteId, row, change, onChange }) {
  const { present } = useOverlays();
  const money = useMoney();
  const payment = chosenPayment(row, change);
  const { leftOut, paid } = payment;
  const passbook = useLink()('Worker', { siteId, workerId: row.workerId });

  async function edit() {
    const changed = await present((close) => (
      <PaymentDialog
        siteId={siteId}
        row={row}
        payment={payment}
        onPassbook={passbook.onPress}
        close={close}
      />
    ));
    if (changed) onChange(row.workerId, changed);
  }
  const tick = (
    <IconButton
      role="checkbox"
      aria-checked={!leftOut}
      icon={tickIcon(!leftOut)}
      tone="primary"
      label={`Include ${row.label}`}
      onPress={() => onChange(row.workerId, { ...change, leftOut: !leftOut })}
    />
  );
  return (
    <WageRow
      control={tick}
      name={row.label}
      amount={leftOut ? 'Left out' : money(paid)}
      tone={leftOut || !paid ? 'muted' : 'primary'}
      working={workingWords(payment, money)}
      remark={dotted(
        !leftOut && outcomeWords(payment, money),
        ...row.elsewhere.map((other) => elsewhereWords(other, money)),
      )}
      accessibilityHint="Changes the amount or the mode"
      onPress={edit}
    />
  );
}
