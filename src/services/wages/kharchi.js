// Kharchi to several workers at once.
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { sumOf } from '../../utils/numbers.js';
import { refuse } from '../../utils/refusal.js';
import { KHARCHI_ON_DATE } from '../attendance/sheet.js';
import * as field from '../fields.js';
import { tellApart, WORKER } from '../namesakes.js';
import { beforeSiteBegan } from '../slips.js';
import { ADVANCE_STATE, joinAdvanceState, withElsewhere, withWagesDue } from './balances.js';
import { aboutLargeKharchi, warnOf } from './cautions.js';

/** The site's crew, each with what is due to them and the kharchi `given` on the day already. */
export async function kharchiSheet(tx, { siteId, date = tx.today }) {
  const rows = await tx.all(
    `SELECT ${WORKER}, coalesce(owed, 0) AS due, ${ADVANCE_STATE}, ${KHARCHI_ON_DATE} AS given
     FROM workers worker LEFT JOIN accounts ON accounts.siteId = :siteId AND holderId = worker.id
     ${joinAdvanceState('siteId = :siteId AND workerId = worker.id')}
     WHERE active AND worker.id IN (SELECT workerId FROM siteWorkers WHERE siteId = :siteId)
     ORDER BY nameKey, worker.rowid`,
    { siteId, date },
  );
  return withElsewhere(tx, siteId, tellApart(rows).map(withWagesDue));
}

/** `amounts` holds what was typed for each worker's id. Those left empty or at zero get nothing. */
function amountsOf(amounts, read) {
  const ids = Object.keys(amounts);
  const byPath = (valueOf) => Object.fromEntries(ids.map((id) => [`amounts.${id}`, valueOf(id)]));
  const paise = read(
    byPath((id) => amounts[id]),
    byPath(() => field.moneyOrZero),
  );
  return ids
    .map((workerId) => ({ workerId, amount: paise[`amounts.${workerId}`] }))
    .filter(({ amount }) => amount);
}

export function kharchiTotal(amounts) {
  const given = amountsOf(amounts, field.peek);
  return { count: given.length, total: sumOf(given, 'amount') };
}

export async function giveKharchi(tx, input) {
  const given = amountsOf(input.amounts, field.read);
  if (!given.length) refuse('Type an amount beside at least one name');
  const round = {
    siteId: input.siteId,
    kind: 'advance',
    ...field.read(input, {
      date: field.dayUpTo(tx.today),
      mode: field.oneOf(PAYMENT_MODES, 'cash'),
    }),
  };
  warnOf(input, [await beforeSiteBegan(tx, round), ...(await aboutLargeKharchi(tx, given))]);
  return tx.insertEntries(
    'wageEntries',
    given.map((kharchi) => ({ ...round, ...kharchi })),
  );
}
