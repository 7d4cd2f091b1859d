import { FieldNote } from '../../components/form/FieldNote.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { useBooks } from '../../contexts/services.js';
import { returnDraft, returnOffers } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { OutgoingFields, QuantityField } from './EntryFields.js';
import { useMaterial } from './MaterialField.js';
import { useValuedForm } from './useValuedForm.js';

function ReturnForm({ draft }) {
  const { returns, stock } = useBooks();
  const { form, valueField } = useValuedForm(draft);
  const { siteId, materialId, deliveryId, supplierId } = form.values;
  const material = useMaterial(materialId);
  const offers = useRead(returnOffers, { siteId, materialId, deliveryId });
  // A supplier chosen for one material may never have delivered another.
  const keepsSupplier = draft.id && materialId === draft.materialId;
  const offer = offers?.find(({ id }) => id === supplierId) ?? offers?.[0];
  const supplier = { ...form.field('supplierId'), value: keepsSupplier ? supplierId : offer?.id };
  const rate = offer?.rate;
  const amount = valueField(rate);
  return (
    <FormScreen
      title={deliveryId ? 'Received less' : 'Return to supplier'}
      subtitle={deliveryId && material?.name}
      form={form}
      save={(typed) => returns.save({ ...typed, supplierId: supplier.value, amount: amount.value })}
      removal={{ what: 'return', remove: stock.remove }}
    >
      <Card>
        {deliveryId ? (
          <QuantityField
            form={form}
            label="Missing"
            beside="On the challan"
            level={rate?.quantity}
          />
        ) : (
          <OutgoingFields form={form} />
        )}
      </Card>
      <Card title="Supplier">
        {offers?.length > 0 && (
          <Segments
            chips
            label="Supplier"
            options={offers.map(({ id, name }) => ({ value: id, label: name }))}
            {...supplier}
          />
        )}
        <FieldNote
          error={supplier.error}
          hint={offers?.length === 0 && 'No supplier has delivered this material here.'}
        />
        <MoneyField label="Value" hint="This comes off the supplier’s khata" {...amount} />
        <NoteField form={form} />
      </Card>
    </FormScreen>
  );
}

export const ReturnFormScreen = withDraft(returnDraft, ReturnForm);
