import { useNavigation } from '@react-navigation/native';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoneyField, NameField, TextField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { useBooks } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { NamesakeOffer } from '../../dialogs/ChooserDialog.js';
import { useForm } from '../../hooks/useForm.js';
import { supplierDraft, supplierNames } from '../../queries/khata.js';
import { useReadOnce } from '../../queries/useRead.js';

const SIDES = [
  { value: false, label: 'I owe this' },
  { value: true, label: 'Advance paid' },
];

export function SupplierFields({ form, onTake }) {
  return (
    <>
      <NameField label="Supplier name" autoFocus={!form.values.id} {...form.field('name')} />
      <NamesakeOffer
        form={form}
        records={useReadOnce(supplierNames)}
        action="Use that supplier"
        onTake={onTake}
      />
      <TextField label="Phone" inputMode="tel" {...form.field('phone')} />
    </>
  );
}

function SupplierForm({ draft }) {
  const navigation = useNavigation();
  const { suppliers } = useBooks();
  const site = useSite();
  const form = useForm(draft);
  return (
    <FormScreen
      title={draft.id ? 'Edit supplier' : 'New supplier'}
      form={form}
      save={suppliers.save}
      removal={{
        what: 'supplier',
        message: 'A supplier with no entries is removed from every site.',
        remove: suppliers.remove,
        withItsPage: true,
      }}
    >
      <Card>
        <SupplierFields
          form={form}
          onTake={(supplierId) => navigation.replace('Khata', { supplierId })}
        />
        <TextField label="Materials supplied" {...form.field('materialsSupplied')} />
      </Card>
      <Card title={`At ${site.name}`}>
        <MoneyField
          label="Opening balance"
          hint="What stood in the khata before you began with Sahul"
          {...form.field('opening')}
        />
        <Segments label="Owed or advance" options={SIDES} {...form.field('isAdvance')} />
      </Card>
    </FormScreen>
  );
}

export const SupplierFormScreen = withDraft(supplierDraft, SupplierForm);
