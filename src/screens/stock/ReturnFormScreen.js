import { FieldNote } from '../../components/form/FieldNote.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { ModeField } from '../../components/form/PickerField.js';
import { Card } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { returnDraft, returnPreview, returnTakers } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { OutgoingFields, outgoingReads, QuantityField } from './EntryFields.js';
import { useMaterial } from './MaterialField.js';
import { ValueField } from './ValueField.js';

const UNPRICED_HINTS = {
  pending: 'The rate is pending. Left empty, this follows it.',
  none: 'There is no price to go by. Type the value, if it has one.',
};

const takersRead = ({ id, siteId, materialId }) => [returnTakers, { id, siteId, materialId }];

const previewRead = ({ siteId, materialId, deliveryId, supplierId, date, quantity }) => [
  returnPreview,
  { siteId, materialId, deliveryId, supplierId, date, quantity },
];

function TakerField({ form }) {
  const takers = useRead(...takersRead(form.values));
  if (!takers?.length)
    return <FieldNote hint={takers && 'No supplier has delivered this material here.'} />;
  return (
    <Segments
      chips
      label="Supplier"
      options={takers.map((taker) => ({ value: taker.id, label: taker.name ?? 'No supplier' }))}
      {...form.field('supplierId', null)}
    />
  );
}

function ReturnForm({ draft }) {
  const { returns, stock } = useBooks();
  const form = useForm(draft);
  const { materialId, deliveryId, supplierId } = form.values;
  const material = useMaterial(materialId);
  const preview = useRead(...previewRead(form.values), { keep: true });
  const effect = supplierId
    ? 'This comes off the supplier’s khata'
    : 'This is money that came back';
  return (
    <FormScreen
      title={deliveryId ? 'Received less' : 'Return'}
      subtitle={deliveryId && material?.name}
      form={form}
      save={returns.save}
      removal={{ what: deliveryId ? 'entry' : 'return', remove: stock.remove }}
    >
      <Card>
        {deliveryId ? (
          <QuantityField
            form={form}
            label="Missing"
            beside="On the challan"
            level={preview?.delivered}
          />
        ) : (
          <OutgoingFields form={form} />
        )}
      </Card>
      <Card title={!deliveryId && 'Back to'}>
        {!deliveryId && <TakerField form={form} />}
        <ValueField
          form={form}
          workedOut={preview?.value}
          hint={UNPRICED_HINTS[preview?.basis] ?? effect}
        />
        {!supplierId && <ModeField {...form.field('refundMode', 'cash')} />}
        <NoteField form={form} />
      </Card>
    </FormScreen>
  );
}

export const ReturnFormScreen = withDraft(returnDraft, ReturnForm, (draft) => [
  ...outgoingReads(draft),
  takersRead(draft),
  previewRead(draft),
]);
