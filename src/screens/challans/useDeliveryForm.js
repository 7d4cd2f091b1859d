import { useForm } from '../../hooks/useForm.js';
import { lastFactor, lastTerms } from '../../queries/challans.js';
import { useRead } from '../../queries/useRead.js';
import { deliveryFigures, factorQuestion } from '../../services/stock/deliveryFigures.js';
import { sameUnit } from '../../services/stock/materials.js';
import { useMaterial } from '../stock/MaterialField.js';

/**
 * A delivery's form. `terms` are what its fields show: what was typed, or else what the last
 * delivery of the material suggests.
 */
export function useDeliveryForm(draft, resumed) {
  const form = useForm({ ...draft, rate: undefined, total: draft.total || undefined }, resumed);
  const { values } = form;
  const { siteId, materialId } = values;
  const material = useMaterial(materialId);
  const last = useRead(lastTerms, Boolean(materialId) && { siteId, materialId });
  const [supplierId, unit, unitName] = ['supplierId', 'unit', 'unitName'].map(
    (name) => values[name] ?? last?.[name],
  );
  const question = material && unit && factorQuestion({ unit, unitName }, material);
  const lastPer = useRead(
    lastFactor,
    Boolean(question && supplierId) && { supplierId, materialId, unit, unitName },
  );
  const earlier = draft.id ? draft : last;
  const terms = {
    supplierId,
    unit,
    unitName,
    // An earlier rate was for its own unit, and would be wrong for any other.
    rate: values.rate ?? (earlier && sameUnit(earlier, { unit, unitName }) ? earlier.rate : ''),
    per: values.per ?? lastPer,
  };
  const figures = material && unit ? deliveryFigures({ ...values, ...terms }, material) : {};
  return { form, material, terms, question, figures };
}
