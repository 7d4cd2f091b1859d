import { SPEND_HEADS } from '../constants/entries.js';
import { PAYMENT_MODES } from '../constants/kinds.js';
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

/** The contract, the receipts and what is left. It shows no cost. */
export function clientStatement(account, money) {
  const { site, period, contract, received, receivedEarlier, receipts, toCollect } = account;
  return page({
    title: `Statement ${site.name}`,
    heading: 'Statement of receipts',
    subheading: site.clientName,
    site,
    period,
    figures: [
      contract && ['Contract value', money(contract)],
      ['Received', money(received)],
      contract && [
        toCollect < 0 ? 'Paid over the contract' : 'Left to pay',
        money(Math.abs(toCollect)),
      ],
    ].filter(Boolean),
    body: table({
      head: [textHeads('Date', 'Paid by'), numberHeads('Amount')],
      rows: [
        receivedEarlier > 0 &&
          row(wideCell('Received earlier', 2), numberCells(money(receivedEarlier))),
        [...receipts]
          .reverse()
          .map(({ date, mode, note, amount }) =>
            row(
              dateCell(date),
              textCell(PAYMENT_MODES[mode].label, note),
              numberCells(money(amount)),
            ),
          ),
        totalRow(wideCell('Total received', 2), numberCells(money(received))),
      ],
    }),
    signatures: ['Contractor', 'Client'],
  });
}

/** For a client who pays the costs. */
export function moneyWentPaper({ site, period, heads, total, received }, money) {
  const tableOf = ({ head, items, total: headTotal }) =>
    table({
      title: SPEND_HEADS[head].label,
      className: 'amounts',
      head: [textHeads('Spent on'), numberHeads('Amount')],
      rows: [
        items.map(({ type, label, cost }) =>
          row(textCell(type === 'earlier' ? 'Spent earlier' : label), numberCells(money(cost))),
        ),
        totalRow(textCell('Total'), numberCells(money(headTotal))),
      ],
    });
  return page({
    title: `Where the money went ${site.name}`,
    heading: 'Where the money went',
    subheading: site.clientName,
    site,
    period,
    figures: [
      ...heads.map((part) => [SPEND_HEADS[part.head].label, money(part.total)]),
      ['Total spend', money(total)],
      received > 0 && ['Received', money(received)],
    ].filter(Boolean),
    body: heads.filter(({ items }) => items.length).map(tableOf),
    footnote: 'Spend counts wages earned and goods billed, whether or not they have been paid yet.',
  });
}
