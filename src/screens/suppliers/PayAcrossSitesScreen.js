import { Button } from '../../components/Button.js';
import { FigureLine, useBalance } from '../../components/Figures.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card, Stack } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { duesAcrossSites } from '../../queries/khata.js';
import { useRead } from '../../queries/useRead.js';
import { inFullLabel } from '../../reports/khataWording.js';
import { splitOutcome } from '../../services/khata/acrossSites.js';
import { moneyText, moneyTextOrNone } from '../../utils/money.js';
import { PhotosField } from '../photos/PhotosField.js';
import { RestFields } from './PaymentFields.js';

function Share({ form, site }) {
  const balance = useBalance();
  return (
    <Stack>
      <FigureLine strong label={site.siteName} {...balance(site.balance)} />
      <MoneyField
        label="Share"
        aria-label={`Share of ${site.siteName}`}
        hint={site.share > 0 && `Balance after: ${balance(site.after).value}`}
        {...form.field(site.siteId, moneyTextOrNone(site.share))}
      />
    </Stack>
  );
}

function PayAcrossSites({ draft, params }) {
  const { khata } = useBooks();
  const money = useMoney();
  const { accounts, upTo, inFull, advances } = draft;
  const [{ siteId, supplierId, name }] = accounts;
  const form = useForm(
    { siteId, supplierId, upTo, date: draft.date, mode: 'cash' },
    params.resumed,
  );
  const { date } = form.values;
  const redated = date !== draft.date && { siteId, supplierId, upTo, date };
  const dues = useRead(duesAcrossSites, redated, { keep: true }) ?? draft;
  const { paid, canLeave, sites } = splitOutcome(dues, form.values);
  const unused = sites.slice(1).filter(({ account }) => !account);
  const shareOf = (site) => <Share key={site.siteId} form={form} site={site} />;
  const untouched = Object.fromEntries(accounts.map((account) => [account.siteId, null]));
  return (
    <FormScreen
      title="Pay across sites"
      subtitle={name}
      form={form}
      save={khata.payAcrossSites}
      saveLabel={paid ? `Pay ${money(paid)}` : 'Pay'}
      savedMessage={`Paid ${money(paid)}`}
    >
      <Card>
        <MoneyField label="Amount" autoFocus {...form.field('amount', moneyTextOrNone(paid))} />
        {inFull > 0 && (
          <Button
            mode="tonal"
            label={`${inFullLabel(upTo)}: ${money(inFull)}`}
            onPress={() => form.set({ ...untouched, amount: moneyText(inFull) })}
          />
        )}
        {inFull > 0 && advances > 0 && (
          <Notice
            message={`The supplier also holds ${money(advances)} as an advance, which is not taken off that sum.`}
          />
        )}
        <RestFields form={form} savedDiscount={0} canLeave={canLeave} />
      </Card>
      <Card>
        <Text variant="caption">
          The oldest bills are paid first. Change a share, and the others follow.
        </Text>
        {sites.filter((site) => !unused.includes(site)).map(shareOf)}
        {unused.length > 0 && (
          <MoreDetails label="Other sites" open={unused.some(({ share }) => share > 0)}>
            {unused.map(shareOf)}
          </MoreDetails>
        )}
      </Card>
      <Card>
        <PaymentDetails form={form} />
        <MoreDetails label="Add a photo" open={form.values.photos?.length > 0}>
          <PhotosField form={form} />
        </MoreDetails>
      </Card>
    </FormScreen>
  );
}

export const PayAcrossSitesScreen = withDraft(duesAcrossSites, PayAcrossSites);
