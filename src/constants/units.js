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

/** Units that convert by themselves, each with its size against the others of its family. */
export const UNIT_FAMILIES = [
  { kg: 1, quintal: 100, tonne: 1000 },
  { cft: 10_000, cum: 353_147, brass: 1_000_000 },
  { piece: 1, thousand: 1000 },
];

/** The units in which people say how much a bag, a drum or a truck holds. */
export const SMALL_UNITS = ['kg', 'cft', 'piece'];
