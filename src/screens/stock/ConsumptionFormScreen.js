import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { TextField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Segments, Suggestions } from '../../components/Segments.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { useRead } from '../../queries/useRead.js';
import { consumptionDraft, recentPurposes } from '../../queries/works.js';
import { OutgoingFields } from './EntryFields.js';

const FATES = [
  { value: false, label: 'Used' },
  { value: true, label: 'Wasted' },
];

function ConsumptionForm({ draft }) {
  const { consumption, stock } = useBooks();
  const form = useForm(draft);
  const purposes = useRead(recentPurposes, {
    siteId: draft.siteId,
    materialId: form.values.materialId,
  });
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
        <TextField label="Purpose" {...form.field('purpose')} />
        <Suggestions label="Recent purposes" texts={purposes} {...form.field('purpose')} />
      </Card>
    </FormScreen>
  );
}

export const ConsumptionFormScreen = withDraft(consumptionDraft, ConsumptionForm);
