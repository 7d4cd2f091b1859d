/**
 * The entries that are typed straight into a khata. `sign` is 1 for a credit, which raises what the
 * supplier is owed, and −1 for a debit. One that `movesMoney` has a mode.
 */
export const HAND_ENTRIES = {
  bill: { sign: 1, movesMoney: false },
  refund: { sign: 1, movesMoney: true },
  payment: { sign: -1, movesMoney: true },
  advance: { sign: -1, movesMoney: true },
  discount: { sign: -1, movesMoney: false },
};

export const AGE_BUCKETS = [
  { label: '0–30 days', upTo: 30 },
  { label: '31–60 days', upTo: 60 },
  { label: '61–90 days', upTo: 90 },
  { label: 'over 90 days', upTo: Infinity },
];

/** The age of the oldest unpaid bill is counted up to this many days. */
export const OLDEST_AGE = 365;
