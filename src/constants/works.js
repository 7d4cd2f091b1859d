import { UNIT_FAMILIES } from './units.js';

const { cft, cum } = UNIT_FAMILIES.find((family) => family.cum);

/**
 * What a work is measured in, each with its `scale` against the other of its kind. An area's `side`
 * is in one unit and its thickness in another, of which `parts` make one of its `volume` unit.
 */
export const WORK_UNITS = {
  sqft: {
    label: 'sq ft',
    scale: 10_000,
    side: 'ft',
    thickness: { label: 'inches', parts: 12, volume: 'cft' },
  },
  sqm: {
    label: 'sq m',
    scale: 107_639,
    side: 'm',
    thickness: { label: 'mm', parts: 1000, volume: 'cum' },
  },
  cft: { label: 'cft', scale: cft },
  cum: { label: 'cum', scale: cum },
};

export const isArea = (unit) => Boolean(WORK_UNITS[unit]?.side);

export const FLAGGED_ABOVE_PERCENT = 5;

/** A flagged work needs attention for this long after its last use of the flagged material. */
export const ATTENTION_DAYS = 14;

export const NORM_SOURCES = {
  cpwd: 'CPWD’s Delhi Schedule of Rates, in 50 kg bags',
  usual: 'A usual estimating figure',
  regional: 'A usual estimating figure. Bricks differ by region',
};
