import { PAYMENT_MODES } from '../constants/kinds.js';
import { withTallies } from '../services/khata/pages.js';
import { balanceWords } from '../utils/money.js';
import { formatQuantity } from '../utils/quantity.js';
import { dotted } from '../utils/text.js';
import {
  differenceWords,
  itemsOf,
  khataLabel,
  openingLabel,
  pendingWords,
  tallyTitle,
} from './khataWording.js';
import {
  dateCell,
  markup,
  numberCells,
  numberHeads,
  page,
  periodWords,
  row,
  table,
  textCell,
  textHeads,
  totalRow,
  wideCell,
} from './page.js';

const figuresOf = ({ period, khata }, money) => [
  [openingLabel(period), balanceWords(khata.broughtForward, money)],
  ['Credit (bill)', money(khata.credits)],
  ['Debit (paid)', money(khata.debits)],
  ['Closing balance', balanceWords(khata.closing, money)],
];

function pendingNote({ rows }) {
  const count = rows.filter(({ pending }) => pending).length;
  return count > 0 && pendingWords(count);
}

// A row of its own has the width for a long name, and lets a page end inside a long challan.
const lineRow = ({ label, amount }, money) =>
  markup`<tr class="working"><td></td><td colspan="3" class="text"><small><span>${label}</span><span class="number">${money(amount)}</span></small></td><td></td></tr>`;

function entryRows(entry, money) {
  const { lines, detail } = itemsOf(entry);
  const amount = money(entry.amount);
  return [
    row(
      dateCell(entry.date),
      textCell(
        khataLabel(entry),
        dotted(
          entry.siteName,
          detail,
          entry.pending && 'Rate pending',
          PAYMENT_MODES[entry.mode]?.label,
          entry.note,
        ),
      ),
      numberCells(
        !entry.isCredit && amount,
        entry.isCredit && amount,
        balanceWords(entry.balance, money),
      ),
    ),
    lines.map((line) => lineRow(line, money)),
  ];
}

const tallyRow = (tally, money) =>
  totalRow(
    wideCell(dotted(tallyTitle(tally), differenceWords(tally, money), tally.note), 4),
    numberCells(balanceWords(tally.agreed, money)),
  );

const entriesTable = ({ period, khata }, money) =>
  table({
    head: [textHeads('Date', 'Entry'), numberHeads('Debit (paid)', 'Credit (bill)', 'Balance')],
    rows: [
      row(
        wideCell(openingLabel(period), 4),
        numberCells(balanceWords(khata.broughtForward, money)),
      ),
      withTallies(khata)
        .reverse()
        .map((entry) => (entry.kind === 'tally' ? tallyRow : entryRows)(entry, money)),
      totalRow(
        wideCell('Total and closing balance', 2),
        numberCells(money(khata.debits), money(khata.credits), balanceWords(khata.closing, money)),
      ),
    ],
  });

const materialsTable = ({ materials }) =>
  materials.length > 0 &&
  table({
    title: 'Quantities',
    head: [textHeads('Material'), numberHeads('On challans', 'Returned or received less', 'Net')],
    rows: materials.map(({ name, delivered, returned, net, ...measure }) =>
      row(
        textCell(name),
        numberCells(
          ...[delivered, returned, net].map((quantity) => formatQuantity(quantity, measure)),
        ),
      ),
    ),
  });

const sitesTable = ({ sites }, money) =>
  sites.length > 1 &&
  table({
    title: 'By site',
    head: [textHeads('Site'), numberHeads('Closing balance')],
    rows: sites.map(({ name, closing }) =>
      row(textCell(name), numberCells(balanceWords(closing, money))),
    ),
  });

/** `khata` holds every entry of the period, newest first. With no `site` it is for all sites. */
export function khataStatement(statement, money) {
  const { site, supplier, period, khata } = statement;
  return page({
    title: `Khata ${period.to} ${supplier.name}${site ? '' : ' all sites'}`,
    heading: supplier.name,
    subheading: dotted('Statement of account', supplier.phone),
    site,
    period,
    figures: figuresOf(statement, money),
    body: [
      markup`<p><b>${pendingNote(khata)}</b></p>`,
      [entriesTable, materialsTable, sitesTable].map((part) => part(statement, money)),
    ],
    signatures: ['For the site', 'For the supplier'],
    footnote: '“Due” is owed to the supplier. “Advance” is held by the supplier.',
  });
}

/** The same account in a few lines, for a message. */
export const khataMessage = (statement, money) =>
  [
    `Khata: ${statement.supplier.name}`,
    dotted(statement.site?.name ?? 'All sites', periodWords(statement.period)),
    ...figuresOf(statement, money).map((figure) => figure.join(': ')),
    pendingNote(statement.khata),
  ]
    .filter(Boolean)
    .join('\n');
