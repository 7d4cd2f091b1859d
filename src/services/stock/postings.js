import { STOCK_KINDS } from '../../constants/stock.js';
import { formatQuantity } from '../../utils/quantity.js';
import { costItem, nameIn } from '../postings/items.js';

const COSTED = ['delivery', 'return', 'transferIn', 'transferOut'];
const ofMaterial = (column) => `(SELECT ${column} FROM materials WHERE id = entry.materialId)`;

/** The `kind` and `id` that open an entry. A line opens as its challan. */
export const openerOf = ({ id, entryKind, challanId }) =>
  challanId ? { kind: 'challan', id: challanId } : { kind: entryKind, id };

export const stockSource = {
  postedWith: `(SELECT challan.seq FROM stockEntries line JOIN challans challan ON challan.id = line.challanId
                WHERE line.id = entry.deliveryId) AS against`,
  postingsOf({ kind, amount, materialId, supplierId, against, refundMode }) {
    if (!COSTED.includes(kind)) return [];
    const cost = STOCK_KINDS[kind].sign * amount;
    const moneyBack = supplierId ? { owed: -amount, against } : { cash: amount, mode: refundMode };
    return [
      {
        supplierId,
        cost,
        head: 'material',
        item: costItem('material', materialId),
        ...(kind === 'return' && moneyBack),
      },
    ];
  },
  describedWith: `${nameIn('suppliers', 'supplierId')} AS name, ${ofMaterial('name')} AS materialName,
    ${ofMaterial('unit')} AS unit, ${ofMaterial('unitName')} AS unitName`,
  describe: (entry) => ({
    ...openerOf(entry),
    name: entry.name,
    detail: `${entry.materialName}, ${formatQuantity(entry.quantity, entry)}`,
  }),
};
