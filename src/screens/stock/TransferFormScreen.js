import { FieldNote } from '../../components/form/FieldNote.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { useBooks } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { stockSummary, transferDraft } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { otherSite } from '../../reports/wording.js';
import { OutgoingFields } from './EntryFields.js';
import { useValuedForm } from './useValuedForm.js';

function TransferForm({ draft }) {
  const { transfers, stock } = useBooks();
  const { sites } = useSites();
  const others = sites.filter(({ id }) => id !== draft.siteId);
  const { form, valueField } = useValuedForm({
    ...draft,
    toSiteId: !draft.id && others.length === 1 ? others[0].id : draft.toSiteId,
  });
  const { siteId, materialId } = form.values;
  const summary = useRead(stockSummary, siteId && { siteId, materialId });
  const amount = valueField(summary?.rate);
  const nameOf = (wanted) =>
    otherSite({ otherSiteName: sites.find(({ id }) => id === wanted)?.name });
  const lostItsOtherHalf = draft.id && !(draft.siteId && draft.toSiteId);
  return (
    <FormScreen
      title="Transfer"
      subtitle={`From ${nameOf(siteId)}`}
      form={form}
      save={(typed) => transfers.save({ ...typed, amount: amount.value })}
      removal={{ what: 'transfer', message: 'It is deleted at both sites.', remove: stock.remove }}
    >
      <Card>
        <OutgoingFields form={form} />
      </Card>
      <Card title={lostItsOtherHalf ? `To ${nameOf(draft.toSiteId)}` : 'To'}>
        {!lostItsOtherHalf && (
          <Segments
            chips
            label="To site"
            options={others.map(({ id, name }) => ({ value: id, label: name }))}
            {...form.field('toSiteId')}
          />
        )}
        <FieldNote error={form.field('toSiteId').error} />
        <MoneyField
          label="Value"
          hint={
            summary?.rate === null
              ? 'No rate yet. Enter a value, or 0.'
              : 'This much spend moves with the stock'
          }
          {...amount}
        />
        <NoteField form={form} />
      </Card>
    </FormScreen>
  );
}

export const TransferFormScreen = withDraft(transferDraft, TransferForm);
