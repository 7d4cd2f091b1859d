// How a khata reads, on screen and on paper alike.
import { ENTRY_KINDS } from '../constants/entries.js';
import { formatDay } from '../utils/dates.js';
import { moreOrLess } from '../utils/money.js';
import { dotted } from '../utils/text.js';
import { challanWords } from './wording.js';

export const openingLabel = ({ from }) => (from ? 'Brought forward' : 'Opening balance');

/** In a khata, a delivery is its bill. */
export const khataLabel = ({ kind }) => ENTRY_KINDS[kind === 'challan' ? 'bill' : kind].label;

/** The `lines` that add up to an entry, and the `detail` that they leave unsaid. One line needs no sum. */
export function itemsOf({ lines = [], detail, challanNo }) {
  if (!lines.length) return { lines, detail };
  if (lines.length > 1) return { lines, detail: challanWords({ challanNo }) };
  return { lines: [], detail: dotted(lines[0].label, challanWords({ challanNo })) };
}

export const pendingWords = (count) =>
  `${count === 1 ? '1 bill lacks' : `${count} bills lack`} a rate, so the balance is not final.`;

export const inFullLabel = (upTo) =>
  upTo ? `Unpaid up to ${formatDay(upTo, 'd MMM')}` : 'Full balance';

export const tallyTitle = ({ date }) => `Tallied up to ${formatDay(date)}`;

export const differenceWords = ({ difference }, money) =>
  difference !== 0 && `The khata shows ${moreOrLess(difference, money)} owed`;
