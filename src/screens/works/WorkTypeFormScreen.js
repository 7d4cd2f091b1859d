import { Button } from '../../components/Button.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { PickerField } from '../../components/form/PickerField.js';
import { NumberField, TextField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { WORK_UNITS } from '../../constants/works.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { materialList } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { workTypeDraft } from '../../queries/works.js';
import { normSource } from '../../reports/workWording.js';
import * as field from '../../services/fields.js';
import { unitWord } from '../../utils/quantity.js';
import { useAddMaterial } from '../stock/MaterialField.js';

function NormField({ form, material }) {
  const typed = form.field(`lines.${material.id}.quantity`);
  const norm = {
    ...material,
    ...form.values.lines[material.id],
    quantity: field.peekOne(typed.value, field.quantity),
  };
  return (
    <NumberField
      label={material.name}
      unit={unitWord(norm)}
      hint={normSource(norm, form.values)}
      {...typed}
    />
  );
}

function WorkTypeForm({ draft }) {
  const { workTypes } = useBooks();
  const addMaterial = useAddMaterial();
  const materials = useRead(materialList) ?? [];
  const form = useForm(draft);
  const fieldsOf = (withNorm) =>
    materials
      .filter(({ id }) => id in draft.lines === withNorm)
      .map((material) => <NormField key={material.id} form={form} material={material} />);
  return (
    <FormScreen
      title={draft.id ? 'Edit norms' : 'New type of work'}
      form={form}
      save={workTypes.save}
      removal={{ what: 'type', message: 'Its norms go with it.', remove: workTypes.remove }}
    >
      <Card>
        <TextField label="Type name" autoFocus={!draft.id} {...form.field('name')} />
        {!draft.isUnitFixed && (
          <PickerField label="Measured in" table={WORK_UNITS} {...form.field('unit')} />
        )}
      </Card>
      <Card title={`One ${WORK_UNITS[form.values.unit].label} takes`}>
        {fieldsOf(true)}
        <MoreDetails label="Other materials" open={Object.keys(draft.lines).length === 0}>
          {fieldsOf(false)}
          <Button icon="plus" label="New material" onPress={() => addMaterial('')} />
        </MoreDetails>
      </Card>
      <Card>
        <TextField
          label="Source of your own figures"
          placeholder="Optional, such as the mix design"
          {...form.field('source')}
        />
        {draft.inUse && (
          <Text variant="caption">Every work of this type follows these norms, at every site.</Text>
        )}
      </Card>
    </FormScreen>
  );
}

export const WorkTypeFormScreen = withDraft(workTypeDraft, WorkTypeForm, () => [[materialList]]);
