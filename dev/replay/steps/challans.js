export const challans = {
  records: {
    deliver: {
      subject: 'deliveries',
      removedBy: 'stock',
      edit: async (books, input) =>
        books.deliveries.save({
          ...(await books.deliveries.draft({ id: input.id })),
          ...(('quantity' in input || 'rate' in input) && { total: '' }),
          ...input,
        }),
    },
  },
};
