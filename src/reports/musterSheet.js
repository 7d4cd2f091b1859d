import { CATEGORIES, MARKS } from '../constants/kinds.js';
import { daysIn, formatDay } from '../utils/dates.js';
import { formatHalves } from '../utils/numbers.js';
import { markup, numberCells, numberHeads, page, textCell } from './page.js';

function dayCell(mark) {
  const overtime =
    mark?.otHalfHours > 0 && markup`<small>${formatHalves(mark.otHalfHours)}</small>`;
  return markup`<td class="day">${mark && MARKS[mark.status].letter}${overtime}</td>`;
}

const figureCells = (row, rates, money) =>
  numberCells(
    formatHalves(row.halfDays),
    formatHalves(row.otHalfHours),
    rates,
    money(row.earned),
    money(row.paid),
  );

function workerRow(worker, days, money) {
  const rates = [...new Set(worker.marks.map(({ rate }) => rate))].map(
    (rate) => markup`<p>${money(rate)}</p>`,
  );
  return markup`<tr>${textCell(worker.name, CATEGORIES[worker.category].label)}
    ${days.map((day) => dayCell(worker.marks.find(({ date }) => date === day)))}
    ${figureCells(worker, rates, money)}<td></td></tr>`;
}

export const musterFigures = ({ rows, totals }, money) => [
  ['Workers', String(rows.length)],
  ['Days worked', formatHalves(totals.halfDays)],
  ['Overtime', `${formatHalves(totals.otHalfHours)} h`],
  ['Earned', money(totals.earned)],
  ['Paid', money(totals.paid)],
];

export function musterSheet(muster, money) {
  const { site, period, rows, totals } = muster;
  const days = daysIn(period);
  const dayHead = (day) =>
    markup`<th class="day">${formatDay(day, 'd')}<small>${formatDay(day, 'EEEEE')}</small></th>`;
  return page({
    title: `Muster ${period.from} to ${period.to} ${site.name}`,
    heading: 'Muster and wage sheet',
    site,
    period,
    landscape: days.length > 7,
    figures: musterFigures(muster, money),
    body: markup`<table class="muster">
      <thead><tr><th>Worker</th>${days.map(dayHead)}
        ${numberHeads('Days', 'OT h', 'Rate', 'Earned', 'Paid')}
        <th class="sign">Signature or thumbprint</th></tr></thead>
      <tbody>${rows.map((worker) => workerRow(worker, days, money))}
        <tr class="total"><td colspan="${days.length + 1}">Total</td>${figureCells(totals, '', money)}<td></td></tr>
      </tbody></table>`,
    footnote:
      'P is present, H half day and A absent. A number under a letter is hours of overtime. Advances are kharchi less repayments. A settlement is shown as paid on the sheet in which its period ends.',
  });
}
