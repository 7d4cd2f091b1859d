/** Where a challan's goods came from. `name` stands where a supplier's name would. */
export const CHALLAN_SOURCES = {
  supplier: { name: null },
  cash: { name: 'Bought for cash' },
  client: { name: 'Supplied by the client' },
};

export const MOST_LINES = 50;
