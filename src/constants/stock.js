/** `sign` is what an entry does to stock. A count and opening stock set the stock instead. */
export const STOCK_KINDS = {
  opening: { label: 'Opening stock', sign: 0, tone: 'primary' },
  delivery: { label: 'Delivered', sign: 1, tone: 'success' },
  transferIn: { label: 'Transferred in', sign: 1, tone: 'success' },
  count: { label: 'Counted', sign: 0, tone: 'primary' },
  use: { label: 'Used', sign: -1, tone: 'muted' },
  waste: { label: 'Wasted', sign: -1, tone: 'error' },
  return: { label: 'Returned', sign: -1, tone: 'warning' },
  receivedLess: { label: 'Received less', sign: -1, tone: 'warning' },
  transferOut: { label: 'Transferred out', sign: -1, tone: 'warning' },
};

export const LOW_UNDER_DAYS = 3;
