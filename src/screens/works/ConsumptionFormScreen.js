import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { TextField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { consumptionDraft } from '../../queries/works.js';
import { OutgoingFields } from '../stock/EntryFields.js';
import { WorkField } from '../stock/WorkField.js';

const FATES = [
  { value: false, label: 'Used' },
  { value: true, label: 'Wasted' },
];

function ConsumptionForm({ draft }) {
  const { consumption, stock } = useBooks();
  const form = useForm(draft);
  return (
    <FormScreen
      title={draft.id ? 'Edit use' : 'Use material'}
      form={form}
      save={consumption.save}
      removal={{ what: 'entry', remove: stock.remove }}
    >
      <Card>
        <OutgoingFields form={form} />
        <Segments label="Used or wasted" options={FATES} {...form.field('wasted')} />
        {form.values.wasted && <TextField label="Cause" {...form.field('cause')} />}
        <WorkField form={form} />
      </Card>
    </FormScreen>
  );
}

export const ConsumptionFormScreen = withDraft(consumptionDraft, ConsumptionForm);
