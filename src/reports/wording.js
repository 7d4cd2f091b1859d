// How entries are described, on screen and on paper alike.
import { PAYMENT_MODES } from '../constants/kinds.js';
import { formatHalves } from '../utils/numbers.js';
import { counted, dotted } from '../utils/text.js';

export const otherSite = ({ otherSiteName }) => otherSiteName ?? 'a deleted site';

export const challanWords = ({ challanNo }) => challanNo && `Challan ${challanNo}`;

export const openingLabel = ({ from }) => (from ? 'Brought forward' : 'Opening balance');

export const khataDetail = ({ detail, mode, note }) =>
  dotted(detail, PAYMENT_MODES[mode]?.label, note);

export const ratesWords = ({ dailyRate, otHourlyRate }, money) =>
  `${money(dailyRate)} a day · overtime ${money(otHourlyRate)} an hour`;

export const workedWords = ({ halfDays, otHalfHours }) =>
  dotted(
    counted(formatHalves(halfDays), 'day'),
    otHalfHours > 0 && `${formatHalves(otHalfHours)} h overtime`,
  );
