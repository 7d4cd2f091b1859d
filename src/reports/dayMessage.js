import { hiredWords } from '../services/attendance/postings.js';
import { formatDay } from '../utils/dates.js';
import { formatQuantity } from '../utils/quantity.js';

const joined =
  (separator) =>
  (...parts) =>
    parts.filter(Boolean).join(separator);
const [lines, commas, paragraphs] = ['\n', ', ', '\n\n'].map(joined);

function section(title, items) {
  const shown = items.filter(Boolean);
  return shown.length > 0 && lines(title, ...shown.map((item) => `• ${item}`));
}

const peopleLines = ({ crew, hired, half, absent }) => [
  commas(...crew.filter(({ heads }) => heads).map(hiredWords)),
  ...hired.map((entry) => `${entry.gang ?? 'Day labour'}: ${hiredWords(entry)}`),
  commas(half > 0 && `${half} on a half day`, absent > 0 && `${absent} absent`),
];

const deliveryLine = (line, money) =>
  commas(
    `${line.name}: ${formatQuantity(line.quantity, line)}`,
    line.less && `received ${formatQuantity(line.less, line)} less`,
    line.supplierName && `from ${line.supplierName}`,
    line.amount > 0 && money?.(line.amount),
  );

const consumedLine = (line) =>
  `${line.name}: ` +
  commas(
    line.used > 0 && formatQuantity(line.used, line),
    line.wasted > 0 && `${formatQuantity(line.wasted, line)} wasted`,
    line.workName,
    line.cause,
  );

const moneyLines = ({ wages, dayLabour, cash }, money) =>
  Object.entries({
    'Wages earned': wages,
    'Day labour': dayLabour,
    'Money in': cash.moneyIn,
    'Money out': cash.moneyOut,
  }).map(([label, paise]) => paise > 0 && `${label}: ${money(paise)}`);

/** A day at a site as a short message. It carries amounts only when it is given `money`. */
export const dayMessage = (report, { note = '', money }) =>
  paragraphs(
    lines(report.site.name, formatDay(report.date, 'EEEE, d MMM yyyy')),
    section(`At work: ${report.heads}`, peopleLines(report)) || 'Nobody is marked.',
    section(
      'Delivered',
      report.delivered.map((line) => deliveryLine(line, money)),
    ),
    section('Used', report.consumed.map(consumedLine)),
    money && section('Amounts', moneyLines(report, money)),
    note.trim(),
  );
