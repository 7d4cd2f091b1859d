export const UNITS = {
  bag: { label: 'Bag', one: 'bag', many: 'bags' },
  kg: { label: 'kg', one: 'kg', many: 'kg' },
  quintal: { label: 'Quintal', one: 'quintal', many: 'quintals' },
  tonne: { label: 'Tonne', one: 'tonne', many: 'tonnes' },
  piece: { label: 'Piece', one: 'piece', many: 'pieces' },
  thousand: { label: 'Thousand', one: 'thousand', many: 'thousand' },
  cft: { label: 'cft', one: 'cft', many: 'cft' },
  brass: { label: 'Brass', one: 'brass', many: 'brass' },
  cum: { label: 'cum', one: 'cum', many: 'cum' },
  truck: { label: 'Truck', one: 'truck', many: 'trucks' },
  other: { label: 'Other', one: 'unit', many: 'units' },
};

/** Stock units in one delivered unit, as [numerator, denominator]. */
export const KNOWN_FACTORS = {
  tonne: { kg: [1000, 1] },
  kg: { tonne: [1, 1000] },
  cum: { cft: [353147, 10000] },
  cft: { cum: [10000, 353147] },
};
