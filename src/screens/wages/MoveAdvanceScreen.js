import { FormScreen } from '../../components/form/FormScreen.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useToday } from '../../contexts/today.js';
import { useForm } from '../../hooks/useForm.js';
import { useRead } from '../../queries/useRead.js';
import { workerDetails } from '../../queries/workers.js';
import { moneyText } from '../../utils/money.js';

export function MoveAdvanceScreen({ route }) {
  const { fromSiteId, siteName, workerId, advance } = route.params;
  const { wages } = useBooks();
  const site = useSite();
  const money = useMoney();
  const worker = useRead(workerDetails, { id: workerId });
  const form = useForm({
    siteId: fromSiteId,
    toSiteId: site.id,
    workerId,
    date: useToday(),
    amount: moneyText(advance),
  });
  return (
    <FormScreen
      title="Bring advance here"
      subtitle={worker?.name}
      form={form}
      save={wages.moveAdvance}
    >
      <Card>
        <Text>{`The advance at ${siteName} is ${money(advance)}. What you bring comes off wages at ${site.name} instead. No cash changes hands.`}</Text>
        <MoneyField label="Amount" {...form.field('amount')} />
        <PaymentDetails form={form} withMode={false} />
      </Card>
    </FormScreen>
  );
}
