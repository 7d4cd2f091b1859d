// How entries are described, on screen and on paper alike.
import { PAYMENT_MODES, WAGE_KINDS } from '../constants/kinds.js';
import { formatPeriod } from '../utils/dates.js';
import { moreOrLess } from '../utils/money.js';
import { formatHalves } from '../utils/numbers.js';
import { counted, dotted } from '../utils/text.js';

export const otherSite = ({ otherSiteName }) => otherSiteName ?? 'a deleted site';

export const challanWords = ({ challanNo }) => challanNo && `Challan ${challanNo}`;

export const openingLabel = ({ from }) => (from ? 'Brought forward' : 'Opening balance');

export const khataDetail = ({ detail, mode, note }) =>
  dotted(detail, PAYMENT_MODES[mode]?.label, note);

export function wagePaymentName(payment) {
  if (!payment.moveId) return WAGE_KINDS[payment.kind].label;
  return `Advance ${payment.kind === 'advance' ? 'brought from' : 'moved to'} ${otherSite(payment)}`;
}

export const wagePaymentDetail = (payment, money) =>
  dotted(
    payment.from && `${formatPeriod(payment)}, earned ${money(payment.earned)}`,
    PAYMENT_MODES[payment.mode]?.label,
    payment.note,
  );

export const settlementChange = ({ earned, earnedNow }, money) =>
  earned !== null &&
  earned !== earnedNow &&
  `These days now come to ${money(earnedNow)}: ${moreOrLess(earnedNow - earned, money)}`;

export const ratesWords = ({ dailyRate, otHourlyRate }, money) =>
  `${money(dailyRate)} a day · overtime ${money(otHourlyRate)} an hour`;

export const workedWords = ({ halfDays, otHalfHours }) =>
  dotted(
    counted(formatHalves(halfDays), 'day'),
    otHalfHours > 0 && `${formatHalves(otHalfHours)} h overtime`,
  );
