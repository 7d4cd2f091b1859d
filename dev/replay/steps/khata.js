const khataEntry = (type) => ({ subject: 'khata', fixed: { type } });

const billFields = ({ inSpend, ...input }) => ({
  ...(inSpend !== undefined && { head: inSpend ? null : 'none' }),
  ...(('quantity' in input || 'rate' in input) && { amount: null }),
  ...input,
  type: 'bill',
});

const bill = {
  subject: 'khata',
  add: (books, input) => books.khata.save(billFields(input)),
  edit: async (books, input) =>
    books.khata.save({ ...(await books.khata.draft({ id: input.id })), ...billFields(input) }),
};

const openingFields = (input) => ({
  ...input,
  ...('amount' in input && { opening: input.amount }),
  ...('date' in input && { openingDate: input.date }),
});

const opening = {
  add: (books, input) => books.suppliers.setOpening(openingFields(input)),
  async edit(books, input, labels) {
    const saved = await books.suppliers.openingDraft(input);
    const id = await opening.add(books, { ...saved, ...input });
    if (!id || id === input.id) return;
    await opening.remove(books, input);
    labels.set(input.record, id, 'opening');
  },
  remove: async (books, input) =>
    opening.add(books, { ...input, ...(await books.suppliers.openingDraft(input)), amount: '' }),
};

export const khata = {
  records: {
    supplier: { subject: 'suppliers' },
    opening,
    bill,
    payment: khataEntry('payment'),
    supplierAdvance: khataEntry('advance'),
    discount: khataEntry('discount'),
    refund: khataEntry('refund'),
  },
  questions: {
    async khata(books, input) {
      const { broughtForward, rows, closing } = await books.khata.page({
        ...input,
        limit: Infinity,
      });
      return {
        broughtForward,
        running: rows.map(({ balance }) => balance).reverse(),
        balance: closing,
      };
    },
    ageing: async (books, input) => ({ buckets: (await books.khata.summary(input)).buckets }),
  },
};
