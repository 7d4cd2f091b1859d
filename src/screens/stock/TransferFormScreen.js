import { FieldNote } from '../../components/form/FieldNote.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { Card } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { useBooks } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { useForm } from '../../hooks/useForm.js';
import { transferDraft, transferPreview } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { otherSite } from '../../reports/wording.js';
import { availableRead, CountTick, OutgoingFields, outgoingReads } from './EntryFields.js';
import { ValueField } from './ValueField.js';

const previewRead = ({ id, siteId, materialId, date, quantity }) => [
  transferPreview,
  { id, siteId, materialId, date, quantity },
];

const arrivalRead = ({ arrivalId, toSiteId, toBeforeCount, ...sent }) =>
  availableRead({ ...sent, id: arrivalId, siteId: toSiteId, beforeCount: toBeforeCount });

function TransferForm({ draft }) {
  const { transfers, stock } = useBooks();
  const { sites } = useSites();
  const form = useForm(draft);
  const { id, siteId, toSiteId, quantity } = form.values;
  const preview = useRead(...previewRead(form.values), { keep: true });
  const arrival = useRead(...arrivalRead(form.values), { keep: true });
  const nameOf = (wanted) =>
    otherSite({ otherSiteName: sites.find((site) => site.id === wanted)?.name });
  const lostItsOtherHalf = id && !(draft.siteId && draft.toSiteId);
  return (
    <FormScreen
      title="Transfer"
      subtitle={`From ${nameOf(siteId)}`}
      form={form}
      save={transfers.save}
      removal={{ what: 'transfer', message: 'It is deleted at both sites.', remove: stock.remove }}
    >
      <Card>
        <OutgoingFields form={form} />
      </Card>
      <Card title={lostItsOtherHalf ? `To ${nameOf(toSiteId)}` : 'To'}>
        {!lostItsOtherHalf && (
          <Segments
            chips
            label="To site"
            options={sites
              .filter((site) => site.id !== siteId)
              .map((site) => ({ value: site.id, label: site.name }))}
            value={toSiteId}
            onChange={(chosen) => form.set({ toSiteId: chosen, toBeforeCount: undefined })}
          />
        )}
        <FieldNote error={form.field('toSiteId').error} />
        <CountTick
          form={form}
          name="toBeforeCount"
          label={`Arrived before the count at ${nameOf(toSiteId)}`}
          availability={arrival}
        />
        <ValueField
          form={form}
          workedOut={preview?.value}
          hint={
            quantity && preview?.value === 0
              ? 'This stock has no price, so no spend moves with it'
              : 'This much spend moves with the stock'
          }
        />
        <NoteField form={form} />
      </Card>
    </FormScreen>
  );
}

export const TransferFormScreen = withDraft(transferDraft, TransferForm, (draft) => [
  ...outgoingReads(draft),
  previewRead(draft),
  arrivalRead(draft),
]);
