import { CATEGORIES, MARKS } from '../constants/kinds.js';
import { balanceWords } from '../utils/money.js';
import { formatHalves } from '../utils/numbers.js';
import { counted, dotted } from '../utils/text.js';
import { dateCell, markup, numberCells, numberHeads, page, textCell } from './page.js';
import { settlementChange, wageEntryDetail, wageEntryName } from './wageWording.js';

function daysTable({ marks, halfDays, otHalfHours, earned }, money) {
  const overtime = (mark) =>
    mark.otHalfHours > 0 && `${formatHalves(mark.otHalfHours)} h × ${money(mark.otRateSnapshot)}`;
  const row = (mark) => markup`<tr>${dateCell(mark.date)}<td>${MARKS[mark.status].label}</td>
    ${numberCells(money(mark.rateSnapshot), overtime(mark), money(mark.amount))}</tr>`;
  return markup`<h2>Days worked</h2><table>
    <thead><tr><th>Date</th><th>Attendance</th>${numberHeads('Daily rate', 'Overtime', 'Earned')}</tr></thead>
    <tbody>${marks.map(row)}
      <tr class="total"><td>Total</td><td colspan="2">${counted(formatHalves(halfDays), 'day')}</td>
        ${numberCells(`${formatHalves(otHalfHours)} h`, money(earned))}</tr>
    </tbody></table>`;
}

function paymentsTable({ entries: payments, paid }, money) {
  const detail = (payment) =>
    dotted(wageEntryDetail(payment, money), settlementChange(payment, money));
  const row = (
    payment,
  ) => markup`<tr>${dateCell(payment.date)}${textCell(wageEntryName(payment), detail(payment))}
    ${numberCells(money(payment.paid), balanceWords(payment.balance, money))}</tr>`;
  return markup`<h2>Payments</h2><table>
    <thead><tr><th>Date</th><th>Payment</th>${numberHeads('Paid', 'Balance that day')}</tr></thead>
    <tbody>${payments.map(row)}
      <tr class="total"><td colspan="2">Total</td>${numberCells(money(paid), '')}</tr>
    </tbody></table>`;
}

export const statementFigures = (statement, money) => [
  ['Brought forward', balanceWords(statement.broughtForward, money)],
  ['Earned', money(statement.earned)],
  ['Paid', money(statement.paid)],
  ['Closing balance', balanceWords(statement.closing, money)],
];

export function wageStatement(statement, money) {
  const { worker, site, period } = statement;
  return page({
    title: `Wages ${period.to} ${worker.name}`,
    heading: worker.name,
    subheading: dotted('Wage statement', CATEGORIES[worker.category].label, worker.trade),
    site,
    period,
    figures: statementFigures(statement, money),
    body: [daysTable(statement, money), paymentsTable(statement, money)],
    signatures: ['For the site', 'Worker’s signature or thumbprint'],
    footnote: '“Due” is owed to the worker. “Advance” is held by the worker.',
  });
}
