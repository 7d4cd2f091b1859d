/** Every kind of entry that a list can show: its `label`, and the `form` that opens it by its id. */
export const ENTRY_KINDS = {
  // The day sheet
  mark: { label: 'Attendance', form: 'Day' },
  dayLabour: { label: 'Day labour', form: 'DayLabourForm' },

  // Wages
  workerOpening: { label: 'Opening balance', form: 'WorkerOpeningForm' },
  settlement: { label: 'Wages paid', form: 'SettlementForm' },
  balancePaid: { label: 'Balance paid', form: 'SettlementForm' },
  kharchi: { label: 'Kharchi', form: 'WagePaymentForm' },
  peshgi: { label: 'Peshgi', form: 'WagePaymentForm' },
  instalment: { label: 'Instalment', form: 'WagePaymentForm' },
  repayment: { label: 'Repayment', form: 'WagePaymentForm' },
  extraPay: { label: 'Extra pay', form: 'WagePaymentForm' },
  cut: { label: 'Cut', form: 'WagePaymentForm' },
  writeOff: { label: 'Write-off', form: 'WagePaymentForm' },
  movedAdvance: { label: 'Moved advance', form: 'MoveAdvance' },

  // Challans
  challan: { label: 'Delivery', form: 'DeliveryForm' },

  // Stock
  opening: { label: 'Opening stock', form: 'CountForm' },
  count: { label: 'Count', form: 'CountForm' },
  return: { label: 'Return', form: 'ReturnForm' },
  receivedLess: { label: 'Received less', form: 'ReturnForm' },
  transferIn: { label: 'Transfer in', form: 'TransferForm' },
  transferOut: { label: 'Transfer out', form: 'TransferForm' },

  // Use
  use: { label: 'Use', form: 'ConsumptionForm' },
  waste: { label: 'Waste', form: 'ConsumptionForm' },

  // The khata
  supplierOpening: { label: 'Opening balance', form: 'SupplierForm' },
  bill: { label: 'Bill', form: 'KhataEntryForm' },
  payment: { label: 'Payment', form: 'KhataEntryForm' },
  advance: { label: 'Advance', form: 'KhataEntryForm' },
  discount: { label: 'Discount', form: 'KhataEntryForm' },
  refund: { label: 'Refund', form: 'KhataEntryForm' },
  tally: { label: 'Tally', form: 'TallyForm' },

  // The site's own money
  expense: { label: 'Expense', form: 'ExpenseForm' },
  receipt: { label: 'From the client', form: 'CashEntryForm' },
  ownMoney: { label: 'Own money put in', form: 'CashEntryForm' },
  takenOut: { label: 'Money taken out', form: 'CashEntryForm' },
  earlier: { label: 'Before Sahul', form: 'EarlierForm' },
};

/** `sign` is 1 for money into a site's cash book. */
export const CASH_KINDS = {
  receipt: { label: 'From client', sign: 1 },
  ownMoney: { label: 'Own money', sign: 1 },
  takenOut: { label: 'Taken out', sign: -1 },
};

export const SPEND_HEADS = {
  workforce: { label: 'Workforce' },
  material: { label: 'Material' },
  other: { label: 'Other' },
};

/** The items of spend that are not a material, a supplier or an expense's category. */
export const COST_ITEMS = {
  earlier: { label: 'Before Sahul' },
  marks: { label: 'Daily wages' },
  extraPay: { label: 'Extra pay' },
  cuts: { label: 'Cuts' },
  writeOffs: { label: 'Advances written off' },
  dayLabour: { label: 'Day labour' },
  charges: { label: 'Charges and lump sums' },
  discounts: { label: 'Discounts' },
};
