import { quantityText, unitWord } from '../utils/quantity.js';
import { markup, numberCells, numberHeads, page, row, table, textCell, textHeads } from './page.js';
import { REPORT_NOTE, REPORT_STEPS } from './stockWording.js';

export const reportFigures = (report, money) => [
  ['Came in', money(report.inValue)],
  ['Wasted and short', money(report.loss)],
  ['Closing stock', money(report.closingWorth)],
];

export function materialReportPage({ site, period, report }, money) {
  const steps = REPORT_STEPS.filter(
    ({ figure, optional }) => !optional || report.rows.some((line) => line[figure] > 0),
  );
  const columns = [
    { figure: 'opening', label: 'Opening' },
    ...steps.map((step) => ({ ...step, label: `${step.sign} ${step.label}` })),
    { figure: 'closing', label: '= Closing', rupees: 'closingWorth' },
  ];
  const cellsOf = (line) =>
    columns.map(
      ({ figure, rupees }) =>
        markup`${quantityText(line[figure])}<small>${line[rupees] > 0 && money(line[rupees])}</small>`,
    );
  return page({
    title: `Material report ${period.to} ${site.name}`,
    heading: 'Material report',
    site,
    period,
    figures: reportFigures(report, money),
    body: table({
      head: [textHeads('Material'), numberHeads(...columns.map(({ label }) => label))],
      rows: report.rows.map((line) =>
        row(textCell(line.material.name, unitWord(line.material)), numberCells(...cellsOf(line))),
      ),
    }),
    footnote: REPORT_NOTE,
    landscape: true,
  });
}
