import { useState } from 'react';
import { FigureLine, FigureLines, useBalance } from '../../components/Figures.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { HAND_ENTRIES } from '../../constants/khata.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import {
  khataEntryDraft,
  khataStanding,
  openChallans,
  supplierNames,
} from '../../queries/khata.js';
import { useRead } from '../../queries/useRead.js';
import { outcomeOf } from '../../services/khata/outcome.js';
import { formatDay } from '../../utils/dates.js';
import { moneyTextOrNone } from '../../utils/money.js';
import { dotted } from '../../utils/text.js';
import { PhotosField } from '../photos/PhotosField.js';
import { BillDetails, MeasureFields } from './BillFields.js';
import { OpenChallans } from './OpenChallans.js';
import { RestFields, SettlesFields } from './PaymentFields.js';
import { SupplierField } from './SupplierField.js';

/** The draft's standing, read again once the form changes what it depends on. */
function useStanding(draft, { id, type, siteId, supplierId, date, upTo }) {
  const isMoved = supplierId !== draft.supplierId || date !== draft.date || upTo !== draft.upTo;
  const input = isMoved && { id, type, siteId, supplierId, date, upTo };
  return useRead(khataStanding, input, { keep: true }) ?? draft.standing;
}

function KhataEntryForm({ draft, params }) {
  const { khata } = useBooks();
  const money = useMoney();
  const balance = useBalance();
  const form = useForm(draft, params.resumed);
  const standing = useStanding(draft, form.values);
  const outcome = outcomeOf(standing, form.values);
  const { id, type, shares, isPieceWork, hasUnusualHead } = draft;
  const { date, quantity, rate, paidNow, photos } = form.values;
  const [isBill, isPayment] = [type === 'bill', type === 'payment'];
  return (
    <FormScreen
      title={`${id ? 'Edit' : 'Add'} ${type}`}
      subtitle={dotted(standing.name, standing.siteName)}
      form={form}
      save={khata.save}
      savedMessage={date > params.upTo && `Saved on ${formatDay(date)}, after the dates shown.`}
      removal={{
        what: type,
        message: draft.discountRest ? 'Its discount goes with it.' : undefined,
        remove: khata.remove,
      }}
    >
      <Card>
        {isPieceWork && <MeasureFields form={form} />}
        <MoneyField
          label="Amount"
          autoFocus={!id && !isPieceWork}
          {...form.field('amount', moneyTextOrNone(outcome.amount))}
        />
        {isPayment && <SettlesFields form={form} standing={standing} inFull={outcome.inFull} />}
        <FigureLine strong label="Balance after" {...balance(outcome.balance)} />
        {isPayment && (
          <RestFields
            form={form}
            savedDiscount={standing.savedDiscount}
            canLeave={outcome.canLeave}
          />
        )}
      </Card>
      {shares.length > 0 && (
        <Card title="Paid together with">
          <FigureLines lines={shares.map(({ siteName, amount }) => [siteName, money(amount)])} />
        </Card>
      )}
      <Card>
        <PaymentDetails form={form} withMode={HAND_ENTRIES[type].movesMoney} />
        <MoreDetails
          label={isBill || id ? undefined : 'Add a photo'}
          open={
            photos.length > 0 || paidNow || hasUnusualHead || (!isPieceWork && (quantity || rate))
          }
        >
          {isBill && !isPieceWork && (
            <MeasureFields
              form={form}
              hint={rate && outcome.amount > 0 && `The bill is ${money(outcome.amount)}`}
            />
          )}
          {isBill && <BillDetails form={form} heads={draft.heads} />}
          {id && <SupplierField {...form.field('supplierId')} />}
          <PhotosField form={form} />
        </MoreDetails>
      </Card>
    </FormScreen>
  );
}

function KhataEntry({ draft, params }) {
  const [isAsking, setAsking] = useState(draft.mayBeForChallans && !params.resumed);
  if (isAsking)
    return <OpenChallans account={draft.standing} onSeparate={() => setAsking(false)} />;
  return <KhataEntryForm draft={draft} params={params} />;
}

export const KhataEntryFormScreen = withDraft(
  khataEntryDraft,
  KhataEntry,
  ({ id, siteId, supplierId, mayBeForChallans }) => [
    [openChallans, mayBeForChallans && { siteId, supplierId }],
    [supplierNames, Boolean(id) && {}],
  ],
);
