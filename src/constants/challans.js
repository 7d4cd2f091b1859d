/** Where a challan's goods came from. `name` stands where a supplier's name would. */
export const CHALLAN_SOURCES = {
  supplier: { name: null },
  cash: { name: 'Bought for cash', icon: 'cash' },
  client: { name: 'Supplied by the client', icon: 'account-outline' },
};

export const MOST_LINES = 50;
