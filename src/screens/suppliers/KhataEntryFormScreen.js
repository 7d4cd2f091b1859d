import { Button } from '../../components/Button.js';
import { FigureLine, FigureLines, useBalance } from '../../components/Figures.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { CheckField, SwitchField } from '../../components/form/Toggles.js';
import { Card } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { challanList } from '../../queries/challans.js';
import { khataEntryDraft } from '../../queries/khata.js';
import { useRead } from '../../queries/useRead.js';
import { challanWords } from '../../reports/wording.js';
import { movesMoney, outcomeOf } from '../../services/khata/khata.js';
import { formatDay } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { dotted } from '../../utils/text.js';

function AlreadyBilled({ siteId, supplierId }) {
  const money = useMoney();
  const rows = useRead(challanList, { siteId, supplierId, limit: 5 })?.rows;
  if (!rows?.length) return null;
  return (
    <Card title="Already billed">
      <Text variant="caption">
        These latest deliveries are in the khata. Do not enter them again.
      </Text>
      <FigureLines
        lines={rows.map((row) => [
          dotted(formatDay(row.date, 'd MMM'), row.goods, challanWords(row)),
          money(row.amount),
        ])}
      />
    </Card>
  );
}

function KhataEntryForm({ draft }) {
  const { khata } = useBooks();
  const money = useMoney();
  const balance = useBalance();
  const form = useForm(draft);
  const { id, type, toSettle } = draft;
  const outcome = outcomeOf(draft, form.values);
  const canSettle = type === 'payment' && toSettle > 0;
  return (
    <FormScreen
      title={`${id ? 'Edit' : 'Add'} ${type}`}
      subtitle={draft.supplierName}
      form={form}
      save={khata.save}
      removal={{
        what: type,
        message: draft.discountRest ? 'Its discount goes with it.' : undefined,
        remove: khata.remove,
      }}
    >
      <Card>
        <MoneyField label="Amount" autoFocus={!id} {...form.field('amount')} />
        {canSettle && (
          <Button
            mode="tonal"
            label={`${draft.discountRest ? 'With no discount' : 'Full balance'}: ${money(toSettle)}`}
            onPress={() => form.set({ amount: moneyText(toSettle) })}
          />
        )}
        <FigureLine strong label="Balance after" {...balance(outcome.balance)} />
        {canSettle && outcome.rest > 0 && outcome.rest < toSettle && (
          <CheckField
            label={`Leave the other ${money(outcome.rest)} as a discount`}
            {...form.field('discountRest')}
          />
        )}
      </Card>
      {type === 'bill' && !id && (
        <AlreadyBilled siteId={draft.siteId} supplierId={draft.supplierId} />
      )}
      <Card>
        <PaymentDetails form={form} withMode={movesMoney(type)} />
        {type === 'bill' && (
          <SwitchField
            label="Count in site spend"
            hint="As an expense, such as machine hire or cartage"
            {...form.field('inSpend')}
          />
        )}
      </Card>
    </FormScreen>
  );
}

export const KhataEntryFormScreen = withDraft(khataEntryDraft, KhataEntryForm);
