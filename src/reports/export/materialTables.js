import { CHALLAN_SOURCES } from '../../constants/challans.js';
import { STOCK_KINDS } from '../../constants/stock.js';
import { WORK_UNITS } from '../../constants/works.js';
import { unitWord } from '../../utils/quantity.js';
import { dotted } from '../../utils/text.js';
import { challanWords } from '../wording.js';
import { sizeWords } from '../workWording.js';
import { date, percent, rupees, site, text, units } from './cells.js';

/** A figure of the whole challan stands on its first line only, so that its column adds up. */
const ofChallan = (key) => rupees(({ isFirst, challan }) => isFirst && challan[key]);

export const MATERIAL_TABLES = {
  challans: {
    file: 'challans.csv',
    columns: {
      Date: ({ challan }) => challan.date,
      From: ({ challan }) => challan.supplierName ?? CHALLAN_SOURCES[challan.source].name,
      Challan: ({ challan }) => challanWords(challan),
      Material: ({ material }) => material.name,
      Quantity: units('typedQuantity'),
      Unit: (line) => unitWord(line),
      Rate: rupees('unitRate'),
      'GST %': percent('gst'),
      Price: rupees('price'),
      Charges: ofChallan('charges'),
      Bill: ofChallan('bill'),
      Status: ({ challan }) => (challan.pending ? 'Rate pending' : ''),
      Note: ({ challan }) => challan.note,
      Site: site,
    },
  },
  stock: {
    file: 'stock-entries.csv',
    columns: {
      Date: date,
      Material: text('name'),
      Entry: ({ entryKind }) => STOCK_KINDS[entryKind].label,
      Quantity: units('quantity'),
      Unit: (entry) => unitWord(entry),
      Amount: rupees('amount'),
      Supplier: text('supplierName'),
      Challan: challanWords,
      'Other site': text('otherSiteName'),
      Purpose: ({ workName, cause }) => dotted(workName, cause),
      Note: ({ note, challanNote }) => note ?? challanNote,
      Cost: rupees('cost'),
      'On hand': units('level'),
      Loss: rupees(({ loss }) => loss || null),
      Site: site,
    },
  },
  works: {
    file: 'works.csv',
    columns: {
      Work: ({ work }) => work.name,
      Type: ({ work }) => work.typeName,
      Measured: ({ work }) => work.extent && sizeWords(work),
      Size: units(({ work }) => work.extent?.quantity),
      'Size unit': ({ work }) => WORK_UNITS[work.extent?.unit]?.label,
      Material: ({ material }) => material?.name,
      Unit: ({ material }) => material && unitWord(material),
      Used: units('used'),
      Expected: units('expected'),
      Excess: units('excess'),
      'Excess value (estimate)': rupees('value'),
      Flagged: ({ flagged }) => (flagged ? 'Yes' : ''),
      Wasted: units('wasted'),
      'Last used': text('lastUsed'),
      Site: site,
    },
  },
  norms: {
    file: 'norms.csv',
    columns: {
      Type: ({ type }) => type.name,
      'For one': ({ type }) => WORK_UNITS[type.unit].label,
      Material: text('name'),
      Quantity: units('quantity'),
      Unit: (norm) => unitWord(norm),
    },
  },
};
