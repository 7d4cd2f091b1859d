import { DateField } from '../../components/form/DateField.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { ModeField } from '../../components/form/PickerField.js';
import { MoneyField, TextField } from '../../components/form/TextField.js';
import { Card, Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { CHALLAN_SOURCES } from '../../constants/challans.js';
import { useBooks } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { challanCountTick, challanDraft } from '../../queries/challans.js';
import { supplierNames } from '../../queries/khata.js';
import { materialList } from '../../queries/stock.js';
import { useRead, useReadOnce } from '../../queries/useRead.js';
import { lineField } from '../../services/challans/typed.js';
import { MOST_PHOTOS } from '../../services/entryPhotos.js';
import { PhotosField } from '../photos/PhotosField.js';
import { CountTick, MaterialAndDate } from '../stock/EntryFields.js';
import { SupplierField } from '../suppliers/SupplierField.js';
import { Items } from './Items.js';
import { ReceivedLess } from './ReceivedLess.js';
import { useDeliveryForm } from './useDeliveryForm.js';

const REMOVAL =
  'Its goods leave the stock and its bill leaves the books, along with its photos and anything received less.';

const NO_SUPPLIER = ['cash', 'client'].map((id) => ({ id, ...CHALLAN_SOURCES[id] }));

function SourceField({ delivery: { form, shown } }) {
  const choose = (id) =>
    form.set(
      id in CHALLAN_SOURCES
        ? { source: id, supplierId: null }
        : { source: 'supplier', supplierId: id },
    );
  return (
    <SupplierField
      others={NO_SUPPLIER}
      {...(!shown.supplierId && form.field('supplierId'))}
      value={shown.source === 'supplier' ? shown.supplierId : shown.source}
      onChange={choose}
    />
  );
}

function BeforeCount({ delivery: { form, materialIds } }) {
  const { id, siteId, date } = form.values;
  const tick = useRead(
    challanCountTick,
    materialIds.length > 0 && { id, siteId, date, materialIds },
    { keep: true },
  );
  return (
    <CountTick form={form} name="beforeCount" label="Before that day’s count" availability={tick} />
  );
}

function PaymentFields({ form }) {
  const { source } = form.values;
  if (source === 'client') return null;
  if (source === 'cash') return <ModeField label="Paid by" {...form.field('mode')} />;
  return (
    <Row top>
      <MoneyField half label="Paid now" {...form.field('paidNow')} />
      <ModeField half {...form.field('mode')} />
    </Row>
  );
}

function DeliveryForm({ draft, params }) {
  const { challans } = useBooks();
  const delivery = useDeliveryForm(draft, params.resumed);
  const { form, shown, figures } = delivery;
  const { sites } = useSites();
  return (
    <FormScreen
      title={draft.id ? 'Edit delivery' : 'New delivery'}
      subtitle={sites.length > 1 && sites.find(({ id }) => id === draft.siteId).name}
      form={form}
      save={({ confirmed }) => challans.save({ ...shown, confirmed })}
      savedMessage={figures.pending && 'Saved. Its rate can be filled in later.'}
      removal={{ what: 'delivery', message: REMOVAL, remove: challans.remove }}
    >
      <Card>
        {shown.lines.length === 1 ? (
          <MaterialAndDate form={form} materialPath={lineField(0, 'materialId')} />
        ) : (
          <DateField
            {...form.field('date')}
            onChange={(date) => form.set({ date, beforeCount: undefined })}
          />
        )}
        <SourceField delivery={delivery} />
        <BeforeCount delivery={delivery} />
        <Items delivery={delivery} />
      </Card>
      <Card>
        <TextField
          label="Challan number"
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('challanNo')}
        />
        <PhotosField form={form} most={MOST_PHOTOS} />
        <PaymentFields form={form} />
        <NoteField form={form} />
      </Card>
      {draft.id && <ReceivedLess id={draft.id} />}
    </FormScreen>
  );
}

/** A line has no unit until the materials are read, and a sum typed before that would look outdated. */
function Delivery(props) {
  const materials = useReadOnce(materialList);
  const suppliers = useReadOnce(supplierNames);
  return materials && suppliers ? <DeliveryForm {...props} /> : <Screen />;
}

export const DeliveryFormScreen = withDraft(challanDraft, Delivery, () => [
  [materialList],
  [supplierNames],
]);
