import { FieldNote } from '../../components/form/FieldNote.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { Card } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { useBooks } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { useForm } from '../../hooks/useForm.js';
import { stockAvailable, transferDraft, transferPreview } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { otherSite } from '../../reports/wording.js';
import { CountTick, OutgoingFields } from './EntryFields.js';
import { ValueField } from './ValueField.js';

function TransferForm({ draft }) {
  const { transfers, stock } = useBooks();
  const { sites } = useSites();
  const form = useForm(draft);
  const { id, arrivalId, siteId, toSiteId, materialId, date, quantity } = form.values;
  const typed = { id, siteId, materialId, date, quantity };
  const preview = useRead(transferPreview, typed, { keep: true });
  const beforeCount = form.values.toBeforeCount;
  const arrival = useRead(
    stockAvailable,
    Boolean(toSiteId) && { id: arrivalId, siteId: toSiteId, materialId, date, beforeCount },
    { keep: true },
  );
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

export const TransferFormScreen = withDraft(transferDraft, TransferForm);
