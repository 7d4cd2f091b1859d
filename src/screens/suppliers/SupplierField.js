import { OpenerField } from '../../components/form/Outline.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks } from '../../contexts/services.js';
import { ChooserDialog } from '../../dialogs/ChooserDialog.js';
import { FormDialog } from '../../dialogs/FormDialog.js';
import { useForm } from '../../hooks/useForm.js';
import { supplierNames } from '../../queries/khata.js';
import { useRead } from '../../queries/useRead.js';
import { SupplierFields } from './SupplierFormScreen.js';

function NewSupplierDialog({ name, close }) {
  const form = useForm({ name });
  return (
    <FormDialog title="New supplier" form={form} save={useBooks().suppliers.save} close={close}>
      <SupplierFields form={form} onTake={close} />
    </FormDialog>
  );
}

/** `others` are choices that are not suppliers, each with an `id` and a `name`. */
export function SupplierField({ value, onChange, others = [], ...outline }) {
  const { present } = useOverlays();
  const names = useRead(supplierNames);
  const suppliers = [...others, ...(names ?? [])];
  const add = (name) => present((close) => <NewSupplierDialog name={name} close={close} />);
  const choose = () =>
    present((close) => (
      <ChooserDialog what="supplier" records={suppliers} add={add} close={close} />
    ));
  const text =
    suppliers.find(({ id }) => id === value)?.name ?? (value && !names ? '…' : 'Choose or add');
  return (
    <OpenerField
      label="Supplier"
      text={text}
      icon="menu-down"
      onPress={() => choose().then((id) => id && onChange(id))}
      {...outline}
    />
  );
}
