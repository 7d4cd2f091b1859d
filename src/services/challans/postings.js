import { CHALLAN_SOURCES } from '../../constants/challans.js';
import { dotted } from '../../utils/text.js';
import { nameIn } from '../postings/items.js';
import { billRows, goodsWords } from './breakdown.js';
import { LINES_OF_ENTRY, withLines } from './lines.js';

// Each line posts its own value as cost. `unshared` is what the lines leave of the bill.
export const challanSource = {
  postingsOf: ({ supplierId, bill, unshared, mode }) => [
    {
      ...(supplierId ? { supplierId, owed: bill } : { cash: -bill, mode }),
      cost: unshared,
      head: 'material',
      item: 'charges',
    },
  ],
  describedWith: `${nameIn('suppliers', 'supplierId')} AS name, ${LINES_OF_ENTRY},
    EXISTS (SELECT 1 FROM photos WHERE challanId = entry.id) AS hasPhoto`,
  describe(record, money) {
    const challan = withLines(record);
    const { name, source, challanNo } = challan;
    const goods = goodsWords(challan.lines);
    return {
      kind: 'challan',
      name: name ?? CHALLAN_SOURCES[source].name,
      detail: dotted(goods, challanNo && `Challan ${challanNo}`),
      goods,
      challanNo,
      pending: Boolean(challan.pending),
      hasPhoto: Boolean(challan.hasPhoto),
      lines: billRows(challan, money),
      itemCount: challan.lines.length,
    };
  },
};
