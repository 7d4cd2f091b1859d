import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { Card } from '../../components/Layout.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { consumptionDraft } from '../../queries/works.js';
import { OutgoingFields, outgoingReads } from '../stock/EntryFields.js';
import { WorkField, worksRead } from '../stock/WorkField.js';
import { FateFields } from './FateFields.js';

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
        <FateFields form={form} />
        <WorkField form={form} />
      </Card>
    </FormScreen>
  );
}

export const ConsumptionFormScreen = withDraft(consumptionDraft, ConsumptionForm, (draft) => [
  ...outgoingReads(draft),
  worksRead(draft),
]);
