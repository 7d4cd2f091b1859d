// Who got what on a payday.
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { earlierOf } from '../../utils/dates.js';
import { sumOf } from '../../utils/numbers.js';
import { tellApart } from '../namesakes.js';
import { savedPayments } from './settlementFigures.js';

/** Only those who get money are counted. */
export function totalsOf(payments) {
  const paidIn = (mode) => payments.filter((payment) => payment.mode === mode);
  return {
    count: new Set(payments.filter(({ paid }) => paid > 0).map(({ workerId }) => workerId)).size,
    total: sumOf(payments, 'paid'),
    byMode: Object.fromEntries(
      Object.keys(PAYMENT_MODES).map((mode) => [mode, sumOf(paidIn(mode), 'paid')]),
    ),
  };
}

/** The `period` is that of its wage sheet: from the first day worked to the day paid. */
export function outcomeOf(paid, paidOn) {
  const from = paid.reduce((first, { firstMark }) => earlierOf(first, firstMark ?? first), paidOn);
  return { ids: paid.map(({ id }) => id), paid, period: { from, to: paidOn }, ...totalsOf(paid) };
}

const describe = async (tx, siteId, entries, paidOn) =>
  outcomeOf(tellApart(await savedPayments(tx, siteId, entries)), paidOn);

/** A payday's payments as they now stand. */
export async function paydayOf(tx, { siteId, ids, paidOn }) {
  const entries = await tx.all(
    'SELECT * FROM wageEntries WHERE id IN (SELECT value FROM json_each(:ids)) ORDER BY date DESC',
    { ids },
  );
  return describe(tx, siteId, entries, entries[0]?.date ?? paidOn);
}

/** Every payment of wages on the last day that a site settled any. */
export async function lastPayday(tx, { siteId }) {
  const entries = await tx.all(
    `SELECT entry.* FROM accounts account CROSS JOIN wageEntries entry USING (siteId, workerId)
     WHERE siteId = :siteId AND kind IN ('settlement', 'balance') AND date = (
       SELECT max((SELECT date FROM wageEntries INDEXED BY settlementsByPeriod
                   WHERE siteId = :siteId AND workerId = accounts.holderId AND periodEnd IS NOT NULL
                   ORDER BY periodEnd DESC LIMIT 1))
       FROM accounts WHERE siteId = :siteId)`,
    { siteId },
  );
  return describe(tx, siteId, entries, entries[0]?.date);
}
