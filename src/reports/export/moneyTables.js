import { ENTRY_KINDS } from '../../constants/entries.js';
import { openingLabel } from '../khataWording.js';
import { challanWords } from '../wording.js';
import { date, head, mode, note, rupees, site, text, workerCode } from './cells.js';

const entryName = ({ kind }) => ENTRY_KINDS[kind].label;
const below = (key) => rupees((row) => row[key] < 0 && -row[key]);
const above = (key) => rupees((row) => row[key] >= 0 && row[key]);

function khataEntryName(entry) {
  if (entry.opens) return openingLabel(entry.opens);
  return entryName(entry.kind === 'challan' ? { kind: 'bill' } : entry);
}

export const MONEY_TABLES = {
  sites: {
    file: 'sites.csv',
    columns: {
      Site: site,
      Client: (row) => row.site.clientName,
      'Start date': (row) => row.site.startDate,
      Budget: rupees((row) => row.site.budget),
      'Contract value': rupees((row) => row.site.contract),
      'Received before Sahul': rupees('received'),
    },
  },
  suppliers: {
    file: 'suppliers.csv',
    columns: {
      Supplier: text('name'),
      Phone: text('phone'),
      Gang: ({ gang }) => (gang ? 'Yes' : ''),
      'Agreed amount': rupees('agreed'),
      Site: text('siteName'),
    },
  },
  khata: {
    file: 'khata.csv',
    columns: {
      Date: date,
      Supplier: text('name'),
      Entry: khataEntryName,
      'Debit (paid)': below('owed'),
      'Credit (bill)': above('owed'),
      Challan: challanWords,
      Mode: mode,
      Note: note,
      Detail: text('detail'),
      Site: site,
    },
  },
  tallies: {
    file: 'tallies.csv',
    columns: {
      'Tallied up to': date,
      Supplier: text('name'),
      'Agreed balance': rupees('agreed'),
      Note: note,
      Site: ({ siteName }) => siteName ?? 'All sites',
    },
  },
  expenses: {
    file: 'expenses.csv',
    columns: {
      Date: date,
      Category: ({ category }) => category ?? 'Supplier bill',
      Amount: rupees('amount'),
      Supplier: text('supplierName'),
      Note: note,
      Mode: mode,
      'Counts as': head,
      Site: site,
    },
  },
  cash: {
    file: 'cash-book.csv',
    columns: {
      Date: date,
      Entry: entryName,
      Name: text('name'),
      Detail: text('detail'),
      In: above('cash'),
      Out: below('cash'),
      Balance: rupees('balance'),
      Mode: mode,
      Note: note,
      'Worker code': workerCode,
      Site: site,
    },
  },
  spend: {
    file: 'spend.csv',
    columns: {
      Date: date,
      'Counts as': head,
      'Spent on': text('label'),
      Cost: rupees('cost'),
      Site: site,
    },
  },
};
