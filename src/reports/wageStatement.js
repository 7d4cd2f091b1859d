import { CATEGORIES, MARKS } from '../constants/kinds.js';
import { balanceWords } from '../utils/money.js';
import { formatHalves } from '../utils/numbers.js';
import { counted, dotted } from '../utils/text.js';
import { openingLabel } from './khataWording.js';
import {
  dateCell,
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
import {
  BALANCE_KEY,
  movementLines,
  overtimeWords,
  settlementChange,
  wageEntryDetail,
  wageEntryName,
} from './wageWording.js';

const daysTable = ({ marks, halfDays, otHalfHours, dayWages }, money) =>
  table({
    title: 'Days worked',
    head: [textHeads('Date', 'Attendance'), numberHeads('Daily rate', 'Overtime', 'Earned')],
    rows: [
      marks.map((mark) =>
        row(
          dateCell(mark.date),
          textCell(MARKS[mark.status].label),
          numberCells(money(mark.rateSnapshot), overtimeWords(mark, money), money(mark.amount)),
        ),
      ),
      totalRow(
        wideCell(`Total, ${counted(formatHalves(halfDays), 'day')}`, 3),
        numberCells(`${formatHalves(otHalfHours)} h`, money(dayWages)),
      ),
    ],
  });

function entriesTable({ entries, paid }, money) {
  const ifAdded = (cell) => (entries.some(({ cost }) => cost) ? [cell] : []);
  const entryRow = (entry) =>
    row(
      dateCell(entry.date),
      textCell(
        wageEntryName(entry),
        dotted(wageEntryDetail(entry, money), settlementChange(entry, money)),
      ),
      numberCells(
        ...ifAdded(entry.cost !== 0 && money(entry.cost)),
        (entry.paid !== 0 || entry.kind === 'settlement') && money(entry.paid),
        balanceWords(entry.balance, money),
      ),
    );
  return table({
    title: 'Payments and other entries',
    head: [
      textHeads('Date', 'Entry'),
      numberHeads(...ifAdded('Added to due'), 'Paid', 'Balance after it'),
    ],
    rows: [
      entries.map(entryRow),
      totalRow(wideCell('Total paid', 2), numberCells(...ifAdded(''), money(paid), '')),
    ],
  });
}

/** From brought forward to the closing balance. */
export const statementFigures = (statement, money) => [
  [openingLabel(statement.period), balanceWords(statement.broughtForward, money)],
  ...movementLines(statement, money),
  ['Closing balance', balanceWords(statement.closing, money)],
];

export function wageStatement(statement, money) {
  const { worker, site, period, entries, peshgi } = statement;
  return page({
    title: `Wages ${period.to} ${worker.name}`,
    heading: worker.name,
    subheading: dotted('Wage statement', CATEGORIES[worker.category].label, worker.trade),
    site,
    period,
    figures: statementFigures(statement, money),
    body: [
      statement.marks.length > 0 && daysTable(statement, money),
      entries.length > 0 && entriesTable(statement, money),
    ],
    signatures: ['For the site', 'Worker’s signature or thumbprint'],
    footnote: `${peshgi ? `The closing balance includes ${money(peshgi)} of peshgi. ` : ''}Earned is the days and any extra pay, less cuts. ${BALANCE_KEY}`,
  });
}
