// What each screen reads as it opens. `scope` is the site's id with the route's params.
// A read that is missing here is only slower: the screen still makes it.
import { monthOf, weekOf } from '../utils/dates.js';

/** A form reads its draft, then whatever follows from the draft. */
const form = (subject, follow) => async (ahead, scope) => {
  const draft = await ahead.read(`${subject}.draft`, scope);
  if (draft) follow?.(ahead, draft);
};

function stockFields({ read }, { id, siteId, toSiteId, materialId, date }) {
  read('materials.list');
  if (materialId) read('stock.position', { id, siteId, toSiteId, materialId, date });
}

export const OPENING_READS = {
  Dashboard: ({ read }, { siteId }) => read('spend.dashboard', { siteId }),
  Attendance({ read, today }, { siteId }) {
    read('attendance.sheet', { siteId, date: today });
    read('attendance.unmarkedDays', { siteId, ...weekOf(today) });
  },
  Materials: ({ pages }, { siteId }) => pages('deliveries.list', { siteId, search: '' }),
  Stock: ({ read }, { siteId }) => read('stock.overview', { siteId }),
  Suppliers: ({ read }, { siteId }) => read('suppliers.list', { siteId }),

  Sites: ({ read }) => read('sites.cards'),
  SiteForm: form('sites'),
  Expenses: ({ pages }, { siteId }) => pages('expenses.list', { siteId }),
  ExpenseForm: form('expenses', ({ read }) => read('expenses.recentCategories')),

  Workers: ({ read }, { siteId }) => read('workers.list', { siteId }),
  Worker({ read, pages, today }, { siteId, workerId }) {
    read('workers.get', { id: workerId });
    read('wages.account', { siteId, workerId });
    pages('passbook.payments', { siteId, workerId });
    read('passbook.markedDays', { siteId, workerId, ...monthOf(today) });
  },
  WorkerForm: form('workers'),
  WagePaymentForm: form('wages'),
  SettlementForm: form('settlements'),
  Payday: ({ read, today }, { siteId }) => read('payday.sheet', { siteId, to: today }),
  Muster: ({ read, today }, { siteId }) => read('wageSheets.muster', { siteId, ...weekOf(today) }),

  Register({ read, pages }, { siteId, materialId }) {
    pages('stock.register', { siteId, materialId });
    read('stock.summary', { siteId, materialId });
  },
  DeliveryForm: form('deliveries', (ahead, draft) => {
    stockFields(ahead, draft);
    ahead.read('suppliers.names');
  }),
  ConsumptionForm: form('consumption', (ahead, draft) => {
    const { siteId, materialId } = draft;
    stockFields(ahead, draft);
    ahead.read('consumption.recentPurposes', { siteId, materialId });
  }),
  CountForm: form('counts', ({ read }, { id, siteId, materialId, date }) =>
    read('counts.book', { id, siteId, materialId, date }),
  ),
  ReturnForm: form('returns', stockFields),
  TransferForm: form('transfers', stockFields),
  MaterialList: ({ read }) => read('materials.list'),
  MaterialForm: form('materials'),

  Khata({ read, pages }, { siteId, supplierId }) {
    pages('khata.ledger', { siteId, supplierId });
    read('khata.ageing', { siteId, supplierId });
  },
  KhataEntryForm: form('khata'),
  SupplierForm: form('suppliers', ({ read }) => read('suppliers.names')),
};
