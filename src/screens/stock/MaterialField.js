import { OpenerField } from '../../components/form/Outline.js';
import { PickerField } from '../../components/form/PickerField.js';
import { NameField, TextField } from '../../components/form/TextField.js';
import { UNITS } from '../../constants/units.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks } from '../../contexts/services.js';
import { ChooserDialog, NamesakeOffer } from '../../dialogs/ChooserDialog.js';
import { FormDialog } from '../../dialogs/FormDialog.js';
import { useForm } from '../../hooks/useForm.js';
import { materialList } from '../../queries/stock.js';
import { useRead, useReadOnce } from '../../queries/useRead.js';

export const useMaterial = (materialId) =>
  useRead(materialList)?.find(({ id }) => id === materialId);

export const UnitNameField = (props) => (
  <TextField
    label="Name of the unit"
    hint="Such as litre or drum"
    autoCapitalize="none"
    {...props}
  />
);

export function MaterialFields({ form, onTake }) {
  const { id, unit, inUse } = form.values;
  return (
    <>
      <NameField label="Material name" autoFocus={!id} {...form.field('name')} />
      <NamesakeOffer
        form={form}
        records={useReadOnce(materialList)}
        action="Use that material"
        onTake={onTake}
      />
      <PickerField
        label="Stock unit"
        table={inUse ? { [unit]: UNITS[unit] } : UNITS}
        hint={inUse && 'Fixed, because it has entries'}
        {...form.field('unit')}
      />
      {unit === 'other' && <UnitNameField {...form.field('unitName')} />}
    </>
  );
}

function NewMaterialDialog({ name, close }) {
  const form = useForm({ name, unit: 'bag' });
  return (
    <FormDialog title="New material" form={form} save={useBooks().materials.save} close={close}>
      <MaterialFields form={form} onTake={close} />
    </FormDialog>
  );
}

export function useAddMaterial() {
  const { present } = useOverlays();
  return (name) => present((close) => <NewMaterialDialog name={name} close={close} />);
}

/** Resolves to the id of the material that the user picks or adds. */
export function useChooseMaterial() {
  const { present } = useOverlays();
  const materials = useRead(materialList) ?? [];
  const add = useAddMaterial();
  return () =>
    present((close) => (
      <ChooserDialog what="material" records={materials} add={add} close={close} />
    ));
}

export function MaterialField({ value, onChange, ...outline }) {
  const choose = useChooseMaterial();
  const material = useMaterial(value);
  return (
    <OpenerField
      label="Material"
      text={material?.name ?? 'Choose'}
      icon="menu-down"
      onPress={() => choose().then((id) => id && onChange(id))}
      {...outline}
    />
  );
}
