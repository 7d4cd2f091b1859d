// Questions before a likely slip. What a challan was already saved with is not asked about again.
import { formatDay } from '../../utils/dates.js';
import { warn } from '../../utils/refusal.js';
import { together } from '../../utils/together.js';
import { warnIfBeforeSite } from '../slips.js';

function warnOfZeroRate(input, { source, lines }, formerLines) {
  const isFree = (line) => line?.unitRate === 0 && line.price === 0;
  const free = lines.find(
    (line) => isFree(line) && !isFree(formerLines.find(({ id }) => id === line.id)),
  );
  if (!free) return;
  const otherwise = source === 'supplier' ? ' If its rate is not known yet, leave it empty.' : '';
  warn(input, {
    code: 'zeroRate',
    title: 'A rate of 0?',
    message: `${free.material.name} would be entered as free.${otherwise}`,
    action: 'Save as free',
  });
}

async function warnOfRepeat(tx, input, { id, supplierId, challanKey }) {
  const twin = await tx.get(
    `SELECT challanNo, date, site.name FROM challans challan JOIN sites site ON site.id = siteId
     WHERE challanKey = :challanKey AND supplierId = :supplierId AND challan.id <> :id LIMIT 1`,
    { id, supplierId, challanKey },
  );
  if (!twin) return;
  warn(input, {
    code: 'challan',
    title: 'Same challan again?',
    message: `Challan ${twin.challanNo} from this supplier is already entered at ${twin.name} on ${formatDay(twin.date)}.`,
    action: 'Save anyway',
  });
}

export async function warnOfSlips(tx, input, challan, before) {
  const changed = (...names) => names.some((name) => challan[name] !== before?.[name]);
  warnOfZeroRate(input, challan, before?.lines ?? []);
  const mayRepeat = challan.challanKey && challan.supplierId && changed('challanKey', 'supplierId');
  await together([
    changed('date') && warnIfBeforeSite(tx, input, challan),
    mayRepeat && warnOfRepeat(tx, input, challan),
  ]);
}

export function warnOfLostPayment(tx, input, payment) {
  warn(input, {
    code: 'paidNowGoes',
    title: 'Remove its payment?',
    message: `With no supplier, the ${tx.money(payment.amount)} paid with this challan leaves the khata too.`,
    action: 'Remove it',
  });
}

export function warnOfLostReturns(input, line) {
  warn(input, {
    code: 'receivedLessGoes',
    title: 'Remove what was received less?',
    message: `${line.material.name} leaves this challan, and its “Received less” goes with it.`,
    action: 'Remove both',
  });
}
