import { useState } from 'react';
import { DateField } from '../../components/form/DateField.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { MoneyField, NameField, TextField } from '../../components/form/TextField.js';
import { SwitchField } from '../../components/form/Toggles.js';
import { Card } from '../../components/Layout.js';
import { useBooks, useSetting } from '../../contexts/services.js';
import { NamesakeOffer } from '../../dialogs/ChooserDialog.js';
import { useAction } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';
import { supplierDraft, supplierNames } from '../../queries/khata.js';
import { useReadOnce } from '../../queries/useRead.js';
import { SideField } from './SideField.js';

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

/** What was typed for a new supplier and still holds for the one that already has the name. */
const carriedOver = ({
  phone,
  materialsSupplied,
  gang,
  agreed,
  opening,
  isAdvance,
  openingDate,
}) => ({
  ...(phone && { phone }),
  ...(materialsSupplied && { materialsSupplied }),
  ...(gang && { gang }),
  ...(agreed && { agreed }),
  ...(opening && { opening, isAdvance, openingDate }),
});

function OpeningFields({ form, saved }) {
  const symbol = useSetting('currencySymbol');
  const { opening } = form.values;
  const isReplaced = saved.opening !== '' && opening !== saved.opening;
  return (
    <>
      <MoneyField
        label="Opening balance"
        hint={
          isReplaced
            ? `In place of ${symbol}${saved.opening}`
            : 'What stood in the khata before you began with Sahul'
        }
        {...form.field('opening')}
      />
      {opening !== '' && (
        <>
          <SideField {...form.field('isAdvance')} />
          <DateField label="Standing since" {...form.field('openingDate', saved.startDate)} />
        </>
      )}
    </>
  );
}

function SupplierForm({ draft }) {
  const { suppliers } = useBooks();
  const [act] = useAction();
  const [saved, setSaved] = useState(draft);
  const form = useForm(draft);
  const { gang } = form.values;
  const editNamesake = (id) =>
    act(async () => {
      const namesake = await suppliers.draft({ id, siteId: draft.siteId });
      setSaved(namesake);
      form.restart(namesake);
      if (!saved.id) form.set(carriedOver(form.values));
    }, 'Not opened');
  return (
    <FormScreen
      title={saved.id ? 'Edit supplier' : 'New supplier'}
      form={form}
      save={suppliers.save}
      removal={{
        what: 'supplier',
        message: 'A supplier with no entries is removed from every site.',
        remove: suppliers.remove,
        withItsPage: Boolean(draft.id) && saved.id === draft.id,
      }}
    >
      <Card>
        <SupplierFields form={form} onTake={editNamesake} />
        <TextField label="Materials supplied" {...form.field('materialsSupplied')} />
      </Card>
      <Card title={`At ${draft.siteName}`}>
        <OpeningFields form={form} saved={saved} />
      </Card>
      <MoreDetails open={gang}>
        <Card>
          <SwitchField
            label="A gang or tradesman"
            hint="Supplies labour. What you pay counts as workforce cost, even before a bill."
            {...form.field('gang')}
          />
          {Boolean(gang) && (
            <MoneyField
              label="Agreed amount"
              hint={`For the whole job at ${draft.siteName}, if there is one`}
              {...form.field('agreed')}
            />
          )}
        </Card>
      </MoreDetails>
    </FormScreen>
  );
}

export const SupplierFormScreen = withDraft(supplierDraft, SupplierForm, () => [[supplierNames]]);
