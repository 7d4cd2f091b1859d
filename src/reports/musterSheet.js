import { CATEGORIES, MARKS } from '../constants/kinds.js';
import { daysBetween, daysIn, formatDay } from '../utils/dates.js';
import { balanceWords } from '../utils/money.js';
import { formatHalves } from '../utils/numbers.js';
import { dotted } from '../utils/text.js';
import {
  dateCell,
  markup,
  numberCells,
  numberHeads,
  page,
  row,
  table,
  textCell,
  textHeads,
  totalRow,
  wideCell,
} from './page.js';
import { BALANCE_KEY, movementLines } from './wageWording.js';

// Past this, a column for each day does not fit the paper.
const MOST_DAYS = 31;

const noted = (figure, ...notes) =>
  markup`${figure}${notes.filter(Boolean).map((note) => markup`<small>${note}</small>`)}`;

const dayCell = (mark) =>
  markup`<td class="day">${mark && noted(MARKS[mark.status].letter, mark.otHalfHours && formatHalves(mark.otHalfHours))}</td>`;

const dayHead = (day) =>
  markup`<th class="day">${noted(formatDay(day, 'd'), formatDay(day, 'EEEEE'))}</th>`;

const apart = ({ toPay, advances }) => [toPay, -advances].filter(Boolean);

/** `balancesOf` gives the one balance of a worker, or the crew's dues and advances. */
function moneyCells(figures, balancesOf, { totals }, money) {
  const worded = (paise) => noted(money(Math.abs(paise)), paise > 0 ? 'due' : 'advance');
  function balance(key) {
    const standing = balancesOf(figures[key]).filter(Boolean);
    return standing.length ? standing.map(worded) : money(0);
  }
  const part = (name, paise) => paise && `${name} ${money(paise)}`;
  return numberCells(
    balance('broughtForward'),
    noted(money(figures.earned), part('extra', figures.extraPay), part('cut', figures.cuts)),
    ...(totals.writtenOff ? [money(figures.writtenOff)] : []),
    noted(money(figures.paid), part('adv.', figures.advanced)),
    balance('closing'),
  );
}

const workCells = ({ halfDays, otHalfHours }) =>
  numberCells(noted(formatHalves(halfDays), otHalfHours && `+${formatHalves(otHalfHours)} h`));

function crewTable(muster, days, money) {
  const { rows, totals } = muster;
  function workerRow(worker) {
    const rates = [...new Set(worker.marks.map(({ rate }) => money(rate)))].join(', ');
    return row(
      textCell(worker.label, dotted(CATEGORIES[worker.category].label, rates)),
      days.map((day) => dayCell(worker.marks.find(({ date }) => date === day))),
      workCells(worker),
      moneyCells(worker, (paise) => [paise], muster, money),
      wideCell('', 1),
    );
  }
  return table({
    className: 'muster',
    head: [
      textHeads('Worker'),
      days.map(dayHead),
      numberHeads('Days', markup`Brought<br>forward`, 'Earned'),
      totals.writtenOff > 0 && numberHeads(markup`Written<br>off`),
      numberHeads('Paid', markup`Closing<br>balance`),
      markup`<th class="sign">Signature or thumbprint</th>`,
    ],
    rows: [
      rows.map(workerRow),
      totalRow(
        wideCell('Total', days.length + 1),
        workCells(totals),
        moneyCells(totals, apart, muster, money),
        wideCell('', 1),
      ),
    ],
  });
}

const dayLabourTable = ({ rows, heads, amount }, money) =>
  table({
    title: 'Day labour',
    head: [textHeads('Date', 'Hired', 'Paid'), numberHeads('Heads', 'Rate', 'Cost')],
    rows: [
      rows.map((hired) =>
        row(
          dateCell(hired.date),
          textCell(CATEGORIES[hired.category]?.group),
          textCell(hired.gang ? `Khata of ${hired.gang}` : 'On the spot'),
          numberCells(hired.heads, hired.rate > 0 && money(hired.rate), money(hired.amount)),
        ),
      ),
      totalRow(wideCell('Total', 3), numberCells(heads, '', money(amount))),
    ],
  });

export function musterFigures({ totals, dayLabour }, money) {
  const balances = (total) =>
    apart(total)
      .map((paise) => balanceWords(paise, money))
      .join(', ') || balanceWords(0, money);
  return [
    ['Days worked', formatHalves(totals.halfDays)],
    ['Brought forward', balances(totals.broughtForward)],
    ...movementLines(totals, money),
    ['Closing balance', balances(totals.closing)],
    dayLabour.heads && ['Day labour', `${dayLabour.heads} hired, ${money(dayLabour.amount)}`],
  ].filter(Boolean);
}

export function musterSheet(muster, money) {
  const { site, period, rows, dayLabour } = muster;
  const days = daysBetween(period.from, period.to) < MOST_DAYS ? daysIn(period) : [];
  return page({
    title: `Muster ${period.from} to ${period.to} ${site.name}`,
    heading: 'Muster and wage sheet',
    site,
    period,
    landscape: days.length > 7,
    figures: musterFigures(muster, money),
    body: [
      rows.length > 0 && crewTable(muster, days, money),
      dayLabour.rows.length > 0 && dayLabourTable(dayLabour, money),
    ],
    footnote: `P is present, H half day and A absent. A number under a letter is hours of overtime. Earned includes the extra pay and cuts shown under it. Paid is the wages and the advances (adv.) given on these dates, less what was repaid or moved to another site. ${BALANCE_KEY}`,
  });
}
