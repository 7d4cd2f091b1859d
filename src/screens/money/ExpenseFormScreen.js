import { DateField } from '../../components/form/DateField.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { ModeField, PickerField } from '../../components/form/PickerField.js';
import { MoneyField, TextField } from '../../components/form/TextField.js';
import { Card, Row } from '../../components/Layout.js';
import { Suggestions } from '../../components/Segments.js';
import { SPEND_HEADS } from '../../constants/entries.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { useRouteSite } from '../../hooks/useRouteSite.js';
import { expenseDraft } from '../../queries/money.js';
import { suggestedHead } from '../../services/money/expenses.js';
import { PhotosField } from '../photos/PhotosField.js';

const SUGGESTED = 6;
// An expense from the first release has no mode, and need not be given one.
const MODES_OR_NONE = { '': { label: 'Not noted' }, ...PAYMENT_MODES };

function ExpenseForm({ draft, params }) {
  const { expenses } = useBooks();
  const form = useForm({ ...draft, head: undefined }, params.resumed);
  const site = useRouteSite({ params: draft });
  const { category, photos } = form.values;
  const head = form.values.head ?? suggestedHead(draft, category);
  return (
    <FormScreen
      title={draft.id ? 'Edit expense' : 'New expense'}
      subtitle={site.name}
      form={form}
      save={(typed) => expenses.save({ ...typed, head })}
      removal={{ what: 'expense', remove: expenses.remove }}
    >
      <Card>
        <MoneyField label="Amount" autoFocus={!draft.id} {...form.field('amount')} />
        <TextField label="Category" {...form.field('category')} />
        <Suggestions
          label="Recent categories"
          texts={draft.categories.slice(0, SUGGESTED).map((known) => known.category)}
          {...form.field('category')}
        />
        <Row top>
          <DateField half {...form.field('date')} />
          <ModeField
            half
            table={draft.mode ? PAYMENT_MODES : MODES_OR_NONE}
            {...form.field('mode', '')}
          />
        </Row>
        <NoteField form={form} />
        <MoreDetails open={head !== 'other' || photos?.length > 0}>
          <PickerField
            label="Counts as"
            table={SPEND_HEADS}
            hint="This category will remember it"
            {...form.field('head', head)}
          />
          <PhotosField form={form} />
        </MoreDetails>
      </Card>
    </FormScreen>
  );
}

export const ExpenseFormScreen = withDraft(expenseDraft, ExpenseForm);
