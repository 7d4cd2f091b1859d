import { ENTRY_KINDS } from '../constants/entries.js';
import { balanceWords } from '../utils/money.js';
import { dotted } from '../utils/text.js';
import { dateCell, markup, numberCells, numberHeads, page, periodWords, textCell } from './page.js';
import { khataDetail, openingLabel } from './wording.js';

const figuresOf = ({ period, khata }, money) => [
  [openingLabel(period), balanceWords(khata.broughtForward, money)],
  ['Credit (bill)', money(khata.credits)],
  ['Debit (paid)', money(khata.debits)],
  ['Closing balance', balanceWords(khata.closing, money)],
];

function entryRow(entry, money) {
  const { label } = ENTRY_KINDS[entry.kind];
  const sign = entry.owed < 0 ? -1 : 1;
  const amount = money(entry.amount);
  const amounts = numberCells(
    sign < 0 && amount,
    sign > 0 && amount,
    balanceWords(entry.balance, money),
  );
  return markup`<tr>${dateCell(entry.date)}${textCell(label, khataDetail(entry))}${amounts}</tr>`;
}

/** `khata` holds every entry of the period, newest first. */
export function khataStatement({ site, supplier, period, khata }, money) {
  return page({
    title: `Khata ${period.to} ${supplier.name}`,
    heading: supplier.name,
    subheading: dotted('Statement of account', supplier.phone),
    site,
    period,
    figures: figuresOf({ period, khata }, money),
    body: markup`<table>
      <thead><tr><th>Date</th><th>Entry</th>${numberHeads('Debit (paid)', 'Credit (bill)', 'Balance')}</tr></thead>
      <tbody>
        <tr><td colspan="4">${openingLabel(period)}</td>${numberCells(balanceWords(khata.broughtForward, money))}</tr>
        ${[...khata.rows].reverse().map((entry) => entryRow(entry, money))}
        <tr class="total"><td colspan="2">Total and closing balance</td>
          ${numberCells(money(khata.debits), money(khata.credits), balanceWords(khata.closing, money))}</tr>
      </tbody></table>`,
    signatures: ['For the site', 'For the supplier'],
    footnote: '“Due” is owed to the supplier. “Advance” is held by the supplier.',
  });
}

/** The same account in a few lines, for a message. */
export const khataSummary = (statement, money) =>
  [
    `Khata: ${statement.supplier.name}`,
    dotted(statement.site.name, periodWords(statement.period)),
    ...figuresOf(statement, money).map((figure) => figure.join(': ')),
  ].join('\n');
