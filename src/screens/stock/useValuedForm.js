import { useForm } from '../../hooks/useForm.js';
import { suggestValue } from '../../services/stock/summaries.js';

/**
 * The form of a return or a transfer. Until a value is typed, `valueField(rate)` follows the
 * quantity: at a saved entry's own rate, or at `rate` for a new material or supplier.
 */
export function useValuedForm(draft) {
  const form = useForm({ ...draft, amount: undefined });
  const { materialId, supplierId, quantity } = form.values;
  const ownRate =
    materialId === draft.materialId && supplierId === draft.supplierId && draft.savedRate;
  return {
    form,
    valueField: (rate) => form.field('amount', suggestValue(ownRate || rate, quantity)),
  };
}
