import { useMemo } from 'react';
import { useForm } from '../../hooks/useForm.js';
import { lastLines, lastSupplier } from '../../queries/challans.js';
import { materialList } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { withSuggestions } from '../../services/challans/lastTerms.js';
import { lineFields, peekChallan } from '../../services/challans/typed.js';
import { amountStamp, totalStamp } from '../../services/challans/typedSums.js';
import { withChanges } from '../../utils/paths.js';

function workOut(form, { materials, materialIds, supplierId, history }) {
  const { lines } = form.values;
  const earlier = lines.map(({ materialId }) => history?.[materialId] ?? []);
  const suggest = (line, at) => {
    const material = materials.find((each) => each.id === line.materialId);
    // GST is typed once for all the sizes of one material.
    const gst =
      line.gst ??
      lines.find((each) => each.materialId === line.materialId && each.gst !== undefined)?.gst;
    return material ? withSuggestions({ ...line, gst }, material, earlier[at]) : line;
  };
  const shown = { ...form.values, supplierId, lines: lines.map(suggest) };
  const figuresWith = (changes) => peekChallan(withChanges(shown, changes), materials);

  return {
    form,
    shown,
    earlier,
    materialIds,
    figures: figuresWith({}),
    typeAmount(at, amount) {
      const [line] = figuresWith({ lines: [suggest({ ...lines[at], amount }, at)] }).lines;
      form.set(lineFields({ amount, amountFor: amountStamp(line) }, at));
    },
    typeTotal: (total) => form.set({ total, totalFor: totalStamp(figuresWith({ total })) }),
  };
}

/**
 * A challan's form. `shown` is what its fields show, and what is saved: what was typed, or else
 * what the supplier's `earlier` lines suggest. `figures` are worked out from that.
 */
export function useDeliveryForm(draft, resumed) {
  const form = useForm(draft, resumed);
  const { id, siteId, date, source, lines } = form.values;
  const materials = useRead(materialList);
  const materialIds = useMemo(
    () => [...new Set(lines.map(({ materialId }) => materialId).filter(Boolean))],
    [lines],
  );
  const suggests = source === 'supplier' && materialIds.length > 0;
  const usualSupplier = useRead(
    lastSupplier,
    suggests && !form.values.supplierId && { siteId, materialId: materialIds[0] },
  );
  const supplierId = form.values.supplierId ?? usualSupplier;
  const history = useRead(
    lastLines,
    suggests && Boolean(supplierId) && { id, supplierId, materialIds, date },
    { keep: true },
  );
  // The compiler leaves this out, and a long challan would be worked out again at every read.
  return useMemo(
    () => workOut(form, { materials: materials ?? [], materialIds, supplierId, history }),
    [form, materials, materialIds, supplierId, history],
  );
}
