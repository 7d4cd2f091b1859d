// How a payment of wages is reached: on payday's row, in its forms, and on the worker's slip.
import { PAYMENT_MODES } from '../constants/kinds.js';
import { formatDay, formatPeriod } from '../utils/dates.js';
import { balanceWords } from '../utils/money.js';
import { formatHalves } from '../utils/numbers.js';
import { counted, dotted } from '../utils/text.js';

const shortWork = ({ marks, halfDays, otHalfHours }) =>
  marks
    ? `${counted(formatHalves(halfDays), 'day')}${otHalfHours ? `, ${formatHalves(otHalfHours)} h OT` : ''}`
    : 'earned';

/** Each `[name, paise]` that leads from earnings to what is payable. */
const adjustments = ({ broughtForward, kharchi, recovered }) =>
  [
    [broughtForward > 0 ? 'old due' : 'old advance', broughtForward],
    ['kharchi', -kharchi],
    ['peshgi', -recovered],
  ].filter(([, paise]) => paise);

/** "6 days ₹5,400 − kharchi ₹1,000". It breaks only between terms. */
export function workingWords(payment, money) {
  const terms = adjustments(payment).map(
    ([name, paise]) => `${paise < 0 ? '−' : '+'} ${name} ${money(Math.abs(paise))}`,
  );
  return [`${shortWork(payment)} ${money(payment.earned)}`, ...terms]
    .map((term) => term.replaceAll(' ', '\u00a0'))
    .join(' ');
}

export const adjustmentLines = (payment, money) =>
  adjustments(payment).map(([name, paise]) => [
    `${paise < 0 ? 'Less' : 'Plus'} ${name}`,
    money(Math.abs(paise)),
  ]);

export const elsewhereWords = ({ siteName, due }, money) =>
  `At ${siteName}: ${balanceWords(due, money)}`;

/** What sets a payment apart from one in full and in cash. */
export const outcomeWords = ({ paid, mode, odd, carried }, money) =>
  dotted(
    paid > 0 && mode !== 'cash' && `By ${PAYMENT_MODES[mode].label}`,
    odd !== 0 && `${money(Math.abs(odd))} rounded off`,
    carried !== 0 && `Carried: ${balanceWords(carried, money)}`,
  );

/** A short message for the worker's phone. */
export function paySlip(payment, siteName, money) {
  const { name, kind, marks, earned, odd, paid, mode, paidOn, carried, peshgi, peshgiLeft } =
    payment;
  const lines = [
    (marks || earned) && [marks ? `Earned (${shortWork(payment)})` : 'Earned', money(earned)],
    ...adjustmentLines(payment, money),
    odd && [`${odd > 0 ? 'Less' : 'Plus'} rounding`, money(Math.abs(odd))],
    [`Paid on ${formatDay(paidOn)}`, dotted(money(paid), paid > 0 && PAYMENT_MODES[mode].label)],
    carried && ['Carried forward', balanceWords(carried, money)],
    peshgi && ['Peshgi left', money(peshgiLeft)],
  ];
  return [
    `Wages: ${name}`,
    dotted(siteName, kind === 'settlement' && formatPeriod(payment)),
    ...lines.filter(Boolean).map((line) => line.join(': ')),
  ].join('\n');
}
