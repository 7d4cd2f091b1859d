import { useForm } from '../../hooks/useForm.js';
import { useRead } from '../../hooks/useRead.js';
import { deliveryFigures, factorQuestion } from '../../services/stock/deliveryFigures.js';
import { useMaterial } from './MaterialField.js';

/**
 * A delivery's form. `terms` are what its fields show: what was typed, or else what the last
 * delivery of the material suggests.
 */
export function useDeliveryForm(draft, resumed) {
  const form = useForm({ ...draft, total: draft.total || undefined }, resumed);
  const { values } = form;
  const { siteId, materialId } = values;
  const material = useMaterial(materialId);
  const last = useRead('deliveries.lastTerms', Boolean(materialId) && { siteId, materialId });
  const [supplierId, unit, unitName, rate] = ['supplierId', 'unit', 'unitName', 'rate'].map(
    (name) => values[name] ?? last?.[name],
  );
  const question = material && unit && factorQuestion({ unit, unitName }, material);
  const lastPer = useRead(
    'deliveries.lastFactor',
    Boolean(question && supplierId) && { supplierId, materialId, unit, unitName },
  );
  const terms = {
    supplierId,
    unit,
    unitName,
    // The last rate was for the last unit, and would be wrong for any other.
    rate: unit === last?.unit ? rate : values.rate,
    per: values.per ?? lastPer,
  };
  const figures = material && unit ? deliveryFigures({ ...values, ...terms }, material) : {};
  return { form, material, terms, question, figures };
}
