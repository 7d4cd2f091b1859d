import { Button } from '../../components/Button.js';
import { FigureCard, FigureLine, useBalance } from '../../components/Figures.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useToday } from '../../contexts/today.js';
import { useForm } from '../../hooks/useForm.js';
import { khataAtAllSites } from '../../queries/khata.js';
import { useReadOnce } from '../../queries/useRead.js';
import { splitOutcome } from '../../services/khata/khata.js';
import { moneyText } from '../../utils/money.js';

/** A supplier's balance at every site, and one payment split across them. Each site's id names its field. */
export function AllSitesScreen({ route }) {
  const { supplierId } = route.params;
  const { khata } = useBooks();
  const money = useMoney();
  const balance = useBalance();
  const form = useForm({ supplierId, date: useToday(), mode: 'cash' });
  const standing = useReadOnce(khataAtAllSites, { supplierId });
  if (!standing) return null;

  const { accounts, total } = standing;
  const { paid, after } = splitOutcome(accounts, form.values);
  const owing = accounts.filter((account) => account.balance > 0);
  const fillIn = () =>
    form.set(
      Object.fromEntries(owing.map((account) => [account.siteId, moneyText(account.balance)])),
    );
  return (
    <FormScreen
      title="All sites"
      subtitle={accounts[0].name}
      form={form}
      save={khata.payAcrossSites}
      saveLabel={`Pay ${money(paid)}`}
      savedMessage={`Paid ${money(paid)}`}
    >
      <FigureCard tinted label="Total for all sites" value={balance(total).value} tone="onTint" />
      {owing.length > 0 && (
        <Button mode="tonal" label="Fill in every full balance" onPress={fillIn} />
      )}
      {accounts.map(({ siteId, siteName, balance: before }) => (
        <Card key={siteId}>
          <FigureLine strong label={siteName} {...balance(before)} />
          <MoneyField
            label="Pay for this site"
            aria-label={`Pay for ${siteName}`}
            hint={after[siteId] !== before && `Balance after: ${balance(after[siteId]).value}`}
            {...form.field(siteId)}
          />
        </Card>
      ))}
      <Card>
        <PaymentDetails form={form} />
      </Card>
    </FormScreen>
  );
}
