import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { Card } from '../../components/Layout.js';
import { useBooks } from '../../contexts/services.js';
import { rateDraft } from '../../queries/workers.js';
import { ratesDiffer } from '../../services/workers/rates.js';
import { FixPreview, RaiseFields, RateFields } from './RateFields.js';
import { useRatesForm } from './useRatesForm.js';

/** A new raise, or saved rates to fix, re-date or delete. */
function RateForm({ draft }) {
  const books = useBooks();
  const { form, rates } = useRatesForm(draft);
  const { id, workerId, name, from } = draft;
  const change = { id, workerId, ...rates };
  const isFix = Boolean(id) && ratesDiffer(rates, draft);
  return (
    <FormScreen
      title={id ? 'Fix rates' : 'New raise'}
      subtitle={name}
      form={form}
      save={(typed) => books.rates.save({ ...typed, ...rates })}
      removal={
        from && {
          what: 'raise',
          message: 'Its days go back to the earlier rates.',
          remove: books.rates.remove,
        }
      }
    >
      <Card>
        <RateFields form={form} rates={rates} />
        {from && <RaiseFields form={form} change={change} isFix={isFix} />}
        {!from && isFix && <FixPreview change={change} />}
      </Card>
    </FormScreen>
  );
}

export const RateFormScreen = withDraft(rateDraft, RateForm);
