import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoneyField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { SPEND_HEADS } from '../../constants/entries.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { earlierDraft } from '../../queries/money.js';

function EarlierForm({ draft, params }) {
  const { earlier } = useBooks();
  const form = useForm(draft);
  const client = (
    <Card title="The client">
      <MoneyField label="Contract value" {...form.field('contract')} />
      <MoneyField label="Received before Sahul" {...form.field('received')} />
    </Card>
  );
  return (
    <FormScreen
      title="Starting figures"
      subtitle={draft.siteName}
      form={form}
      save={earlier.save}
      removal={{
        what: 'entry',
        message:
          'What was spent and received before Sahul leaves the totals. The contract value stays.',
        remove: () => earlier.remove(draft),
      }}
    >
      {params.clientFirst && client}
      <Card title="Spent before Sahul">
        <Text variant="caption">
          Count what you still owe workers and suppliers too, and any advance that a gang holds.
          Their opening balances are not added to spend again.
        </Text>
        {Object.entries(SPEND_HEADS).map(([head, { label }]) => (
          <MoneyField key={head} label={label} {...form.field(head)} />
        ))}
      </Card>
      {!params.clientFirst && client}
    </FormScreen>
  );
}

export const EarlierFormScreen = withDraft(earlierDraft, EarlierForm);
