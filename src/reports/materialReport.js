import { quantityText, unitWord } from '../utils/quantity.js';
import {
  markup,
  numberCells,
  numberHeads,
  page,
  row,
  table,
  textCell,
  textHeads,
  totalRow,
} from './page.js';

/** What leads from a report's opening to its closing. An `optional` step is left out at zero. */
const REPORT_STEPS = [
  { label: 'Opening', figure: 'opening', rupees: 'openingWorth' },
  { label: '+ In', figure: 'cameIn', rupees: 'inValue' },
  { label: '+ Surplus', figure: 'surplus', rupees: 'surplusWorth', optional: true },
  { label: '− Sent out', figure: 'wentOut', rupees: 'outValue', optional: true },
  {
    label: '− Before opening stock',
    figure: 'beforeOpening',
    rupees: 'beforeOpeningWorth',
    optional: true,
  },
  { label: '− Used', figure: 'used', rupees: 'usedWorth' },
  { label: '− Wasted', figure: 'wasted', rupees: 'wasteLoss' },
  { label: '− Short', figure: 'short', rupees: 'shortLoss' },
  { label: '+ Rate difference', rupees: 'rateGain', optional: true },
  { label: '− Rate difference', rupees: 'rateDrop', optional: true },
  { label: '= Closing', figure: 'closing', rupees: 'closingWorth' },
];

export const reportNote = ({ rateGain, rateDrop }) =>
  [
    'In is what was received and transferred in. Sent out is what was returned and transferred away.',
    'Stock, waste and shortages are valued at what the latest loads cost, and the rest of the cost is what was used.',
    rateGain + rateDrop > 0 &&
      'A rate difference comes from a load with no price, or from one that left at another price.',
  ]
    .filter(Boolean)
    .join(' ');

/** The steps that these lines of a report need. */
export const stepsOf = (lines) =>
  REPORT_STEPS.filter(
    ({ figure, rupees, optional }) => !optional || lines.some((line) => line[figure ?? rupees] > 0),
  );

export const reportFigures = (report, money) =>
  [
    report.openingWorth > 0 && ['Opening stock', money(report.openingWorth)],
    ['Came in', money(report.inValue)],
    report.outValue > 0 && ['Sent out', money(report.outValue)],
    ['Used', money(report.usedWorth)],
    ['Wasted and short', money(report.loss)],
    ['Closing stock', money(report.closingWorth)],
  ].filter(Boolean);

const ONE_LINE_LETTERS = 12;

/** A long heading takes two lines, so that every step fits across the page. */
function headOf({ label }) {
  if (label.length <= ONE_LINE_LETTERS) return label;
  const words = label.split(' ');
  return markup`${words.slice(0, 2).join(' ')}<small>${words.slice(2).join(' ')}</small>`;
}

export function materialReportPage({ site, period, report }, money) {
  const steps = stepsOf(report.rows);
  const cellsOf = (line) =>
    steps.map(
      ({ figure, rupees }) =>
        markup`${figure ? quantityText(line[figure]) : '–'}<small>${line[rupees] > 0 && money(line[rupees])}</small>`,
    );
  const totals = steps.map(({ rupees }) => markup`<small>${money(report[rupees])}</small>`);
  return page({
    title: `Material report ${period.to} ${site.name}`,
    heading: 'Material report',
    site,
    period,
    figures: reportFigures(report, money),
    body: table({
      head: [textHeads('Material'), numberHeads(...steps.map(headOf))],
      rows: [
        report.rows.map((line) =>
          row(textCell(line.material.name, unitWord(line.material)), numberCells(...cellsOf(line))),
        ),
        totalRow(textCell('Total'), numberCells(...totals)),
      ],
    }),
    footnote: reportNote(report),
    landscape: true,
  });
}
