// How a worker's entries and figures are described, on screen and on paper alike.
import { ENTRY_KINDS } from '../constants/entries.js';
import { PAYMENT_MODES } from '../constants/kinds.js';
import { wageKindOf } from '../constants/wages.js';
import { formatPeriod } from '../utils/dates.js';
import { moreOrLess } from '../utils/money.js';
import { formatHalves } from '../utils/numbers.js';
import { dotted } from '../utils/text.js';
import { otherSite } from './wording.js';

export function wageEntryName(entry) {
  if (!entry.moveId) return ENTRY_KINDS[wageKindOf(entry)].label;
  return `Advance ${entry.kind === 'advance' ? 'brought from' : 'moved to'} ${otherSite(entry)}`;
}

export const instalmentWords = (instalment, money) =>
  instalment ? `${money(instalment)} each payday` : 'recovery paused';

export const wageEntryDetail = (entry, money) =>
  dotted(
    entry.from && `${formatPeriod(entry)}, earned ${money(entry.earned)}`,
    entry.recovered > 0 && `${money(entry.recovered)} against peshgi`,
    entry.instalment !== null && instalmentWords(entry.instalment, money),
    entry.amount > 0 && PAYMENT_MODES[entry.mode]?.label,
    entry.note,
  );

export const settlementChange = ({ earned, earnedNow }, money) =>
  earned !== null &&
  earned !== earnedNow &&
  `These days now come to ${money(earnedNow)}: ${moreOrLess(earnedNow - earned, money)}`;

export const overtimeWords = ({ otHalfHours, otRateSnapshot }, money) =>
  otHalfHours > 0 && `${formatHalves(otHalfHours)} h × ${money(otRateSnapshot)}`;

/** What leads from brought forward to a closing balance. */
export const movementLines = ({ earned, writtenOff, paid }, money) =>
  [
    ['Earned', money(earned)],
    writtenOff && ['Written off', money(writtenOff)],
    ['Paid', money(paid)],
  ].filter(Boolean);

export const BALANCE_KEY = '“Due” is owed to the worker. “Advance” is held by the worker.';
