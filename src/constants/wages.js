const NAMED_APART = { opening: 'workerOpening', balance: 'balancePaid' };

/** The key in ENTRY_KINDS of a row of wageEntries. */
export function wageKindOf({ kind, moveId, instalment }) {
  if (moveId) return 'movedAdvance';
  if (kind === 'advance') return instalment === null ? 'kharchi' : 'peshgi';
  return NAMED_APART[kind] ?? kind;
}
