// A column is a function from a row to its cell.
import { SPEND_HEADS } from '../../constants/entries.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { formatScaled } from '../../utils/numbers.js';

export const text = (key) => (row) => row[key];

/** A scaled integer as a bare number. `figure` is a key of the row, or a function of it. */
const plain = (places) => (figure) => (row) => {
  const value = typeof figure === 'function' ? figure(row) : row[figure];
  return Number.isInteger(value)
    ? formatScaled(value, places).replaceAll(',', '').replace('−', '-')
    : '';
};
export const rupees = plain(2);
export const percent = plain(2);
export const units = plain(3);

export const date = text('date');
export const note = text('note');
export const mode = (row) => PAYMENT_MODES[row.mode]?.label;
export const head = (row) => SPEND_HEADS[row.head].label;
export const site = (row) => row.site.name;
/** Tells namesakes apart. The letter keeps Excel from reading it as a number. */
export const workerCode = ({ workerId }) => workerId && `W-${workerId.slice(0, 8)}`;
