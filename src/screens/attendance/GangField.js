import { OpenerField } from '../../components/form/Outline.js';
import { NameField } from '../../components/form/TextField.js';
import { Segments } from '../../components/Segments.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks } from '../../contexts/services.js';
import { ChooserDialog, NamesakeOffer } from '../../dialogs/ChooserDialog.js';
import { FormDialog } from '../../dialogs/FormDialog.js';
import { useForm } from '../../hooks/useForm.js';
import { supplierNames } from '../../queries/khata.js';
import { useRead } from '../../queries/useRead.js';

const WAYS = [
  { value: false, label: 'Paid now' },
  { value: true, label: 'Owed to a gang' },
];

function NewGangDialog({ name, suppliers, close }) {
  const form = useForm({ name, gang: true });
  return (
    <FormDialog title="New gang" form={form} save={useBooks().suppliers.save} close={close}>
      <NameField
        label="Gang name"
        hint="It gets a khata under Suppliers"
        autoFocus
        {...form.field('name')}
      />
      <NamesakeOffer form={form} records={suppliers} action="Use that khata" onTake={close} />
    </FormDialog>
  );
}

/** The id of the gang that day labour is owed to, or null when it was paid on the spot. */
export function GangField({ value, onChange }) {
  const { present } = useOverlays();
  const suppliers = useRead(supplierNames) ?? [];
  const gangs = suppliers.filter(({ id, gang }) => gang || id === value);
  const add = (name) =>
    present((close) => <NewGangDialog name={name} suppliers={suppliers} close={close} />);

  async function choose() {
    const id = await (gangs.length
      ? present((close) => <ChooserDialog what="gang" records={gangs} add={add} close={close} />)
      : add(''));
    if (id) onChange(id);
  }
  return (
    <>
      <Segments
        label="Payment"
        options={WAYS}
        value={Boolean(value)}
        onChange={(isOwed) => (isOwed ? choose() : onChange(null))}
      />
      {value && (
        <OpenerField
          label="Gang"
          text={gangs.find(({ id }) => id === value)?.name ?? ''}
          icon="menu-down"
          onPress={choose}
        />
      )}
    </>
  );
}
