// Likely slips of the thumb or the memory. Each gives a sentence, or nothing when all looks right.
import { formatDay } from '../../utils/dates.js';
import { warn } from '../../utils/refusal.js';
import { counted } from '../../utils/text.js';

const FAR_MORE = 500_00;
const DAYS_IN_A_MONTH = 30;
const MOST_NAMES = 3;

/** Asks once about all of them. */
export function warnOf(input, cautions) {
  const message = cautions.filter(Boolean).join('\n\n');
  if (message)
    warn(input, { code: 'slip', title: 'Is this right?', message, action: 'Save anyway' });
}

function namesOf(workers) {
  const names = workers.slice(0, MOST_NAMES).map(({ name }) => name);
  const others = workers.length - names.length;
  return `${names.join(', ')}${others ? ` and ${counted(others, 'other')}` : ''}`;
}

export const beforePeriodEnded = ({ paidOn, to }) =>
  paidOn < to && `It is paid on ${formatDay(paidOn)}, before the period ends on ${formatDay(to)}.`;

export const abovePeshgi = (money, { peshgi }, { recovered }) =>
  recovered > peshgi &&
  `Only ${money(peshgi)} of peshgi is outstanding, and no more can be recovered.`;

const farAbovePayable = (money, { name, free, payable }, paid) =>
  paid - free >= FAR_MORE &&
  2 * paid > 3 * free &&
  `${money(paid)} is far more than the ${money(payable)} payable to ${name}. The rest becomes an advance.`;

const typedBeforeChange = (money, { name, payable }, { paid, typedAgainst = payable }) =>
  typedAgainst !== payable &&
  paid !== payable &&
  `You typed ${money(paid)} for ${name} when ${money(typedAgainst)} was payable. That has changed to ${money(payable)}.`;

/** About the two amounts of a payment of wages. */
export const aboutPayment = (money, standing, payment) => [
  typedBeforeChange(money, standing, payment) || farAbovePayable(money, standing, payment.paid),
  abovePeshgi(money, standing, payment),
];

/** About the days that are being settled: today left unmarked, and days worked at a rate of 0. */
export async function aboutMarks(tx, { siteId, to }, rows) {
  const unrated = rows.filter((row) => row.unrated);
  const unmarked =
    to === tx.today
      ? await tx.all(
          `SELECT name FROM workers worker JOIN siteWorkers ON workerId = worker.id
           WHERE siteId = :siteId AND active AND worker.id IN (SELECT value FROM json_each(:ids))
             AND NOT EXISTS (SELECT 1 FROM attendance WHERE workerId = worker.id AND date = :to)
           ORDER BY nameKey`,
          { siteId, to, ids: rows.filter((row) => row.marks).map(({ workerId }) => workerId) },
        )
      : [];
  return [
    unmarked.length > 0 && `Today is not marked yet for ${namesOf(unmarked)}.`,
    unrated.length > 0 && `${namesOf(unrated)} worked at a rate of ${tx.money(0)}.`,
  ];
}

/** About each kharchi, a `{ workerId, amount }`, that is above a month of the worker's wages. */
export async function aboutLargeKharchi(tx, given) {
  const large = await tx.all(
    `SELECT name, value ->> 1 AS amount FROM json_each(:given) JOIN workers worker ON worker.id = value ->> 0
     WHERE amount > ${DAYS_IN_A_MONTH} * (SELECT nullif(rateSnapshot, 0) FROM attendance
       WHERE workerId = worker.id ORDER BY date DESC LIMIT 1)`,
    { given: given.map(({ workerId, amount }) => [workerId, amount]) },
  );
  return large.map(
    ({ name, amount }) =>
      `${tx.money(amount)} is more than a month’s wages for ${name}. Kharchi comes off the next payday whole.`,
  );
}
