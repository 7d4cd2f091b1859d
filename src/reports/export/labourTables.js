import { CATEGORIES, MARKS } from '../../constants/kinds.js';
import { formatHalves } from '../../utils/numbers.js';
import { wageEntryName } from '../wageWording.js';
import { date, mode, note, rupees, site, text, workerCode } from './cells.js';

const category = (row) => CATEGORIES[row.category].label;

export const LABOUR_TABLES = {
  workers: {
    file: 'workers.csv',
    columns: {
      'Worker code': workerCode,
      Worker: text('name'),
      Category: category,
      Trade: text('trade'),
      Phone: text('phone'),
      Status: ({ active }) => (active ? 'Active' : 'Inactive'),
    },
  },
  attendance: {
    file: 'attendance.csv',
    columns: {
      Date: date,
      Worker: text('name'),
      Attendance: ({ status }) => MARKS[status].label,
      'Overtime hours': ({ otHalfHours }) => formatHalves(otHalfHours),
      'Daily rate': rupees('rateSnapshot'),
      'Overtime rate': rupees('otRateSnapshot'),
      Earned: rupees('amount'),
      'Worker code': workerCode,
      Site: site,
    },
  },
  dayLabour: {
    file: 'day-labour.csv',
    columns: {
      Date: date,
      Category: category,
      Heads: text('heads'),
      Rate: rupees('rate'),
      Cost: rupees('amount'),
      Gang: text('supplierName'),
      Mode: mode,
      Note: note,
      Site: site,
    },
  },
  wages: {
    file: 'wage-payments.csv',
    columns: {
      Date: date,
      Worker: text('name'),
      Entry: wageEntryName,
      'Period start': text('periodStart'),
      'Period end': text('periodEnd'),
      Earned: rupees('earned'),
      Repaid: rupees(({ paid }) => paid < 0 && -paid),
      Paid: rupees(({ paid, periodEnd }) => (paid > 0 || periodEnd) && paid),
      Mode: mode,
      Note: note,
      'Change in due': rupees('owed'),
      Cost: rupees(({ cost }) => cost || null),
      'Peshgi recovered': rupees(({ recovered }) => recovered || null),
      Instalment: rupees('instalment'),
      'Worker code': workerCode,
      Site: site,
    },
  },
};
