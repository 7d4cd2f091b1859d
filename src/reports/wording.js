// How entries are described, on screen and on paper alike.
import { formatHalves } from '../utils/numbers.js';
import { counted, dotted } from '../utils/text.js';

export const otherSite = ({ otherSiteName }) => otherSiteName ?? 'a deleted site';

export const challanWords = ({ challanNo }) => challanNo && `Challan ${challanNo}`;

export const ratesWords = ({ dailyRate, otHourlyRate }, money) =>
  `${money(dailyRate)} a day · overtime ${money(otHourlyRate)} an hour`;

export const workedWords = ({ halfDays, otHalfHours }) =>
  dotted(
    counted(formatHalves(halfDays), 'day'),
    otHalfHours > 0 && `${formatHalves(otHalfHours)} h overtime`,
  );

export const toCollectFigure = (toCollect, money) => ({
  label: toCollect < 0 ? 'Over the contract' : 'To collect',
  value: money(Math.abs(toCollect)),
});
