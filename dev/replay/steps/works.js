export const works = {
  records: {
    consume: { subject: 'consumption', removedBy: 'stock' },
  },
};
