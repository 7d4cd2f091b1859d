import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField, TextField } from '../../components/form/TextField.js';
import { Card } from '../../components/Layout.js';
import { Suggestions } from '../../components/Segments.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { expenseDraft, recentCategories } from '../../queries/money.js';
import { useReadOnce } from '../../queries/useRead.js';

function ExpenseForm({ draft }) {
  const { expenses } = useBooks();
  const form = useForm(draft);
  const categories = useReadOnce(recentCategories);
  return (
    <FormScreen
      title={draft.id ? 'Edit expense' : 'New expense'}
      form={form}
      save={expenses.save}
      removal={{ what: 'expense', remove: expenses.remove }}
    >
      <Card>
        <MoneyField label="Amount" autoFocus={!draft.id} {...form.field('amount')} />
        <TextField label="Category" {...form.field('category')} />
        <Suggestions label="Recent categories" texts={categories} {...form.field('category')} />
        <PaymentDetails form={form} withMode={false} />
      </Card>
    </FormScreen>
  );
}

export const ExpenseFormScreen = withDraft(expenseDraft, ExpenseForm);
