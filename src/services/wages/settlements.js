// One payment of wages: a settlement, which has a period, or a balance paid, which has none.
import { formatPeriod } from '../../utils/dates.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited } from '../records.js';
import { beforeSiteBegan } from '../slips.js';
import { ACCOUNT } from './balances.js';
import * as caution from './cautions.js';
import { putGuarded } from './guards.js';
import { chosenPayment, PAYMENT_RULES, roundingEntry, settleDifference } from './payments.js';
import { draft, figures, hasSamePeriod } from './settlementFigures.js';

async function readPeriod(tx, { id = null, siteId, workerId, ...input }) {
  const { from, to } = field.period(input, tx.today);
  const clash = await tx.get(
    `SELECT id, periodStart AS "from", periodEnd AS "to" FROM wageEntries
     WHERE ${ACCOUNT} AND id IS NOT :id AND periodEnd >= :from AND periodStart <= :to
     ORDER BY periodEnd LIMIT 1`,
    { id, siteId, workerId, from, to },
  );
  if (clash) {
    refuse(`${formatPeriod(clash)} is already settled`, clash.from <= from ? 'from' : 'to', {
      kind: 'settlement',
      id: clash.id,
    });
  }
  return { from, to };
}

/** Odd rupees were settled for the amounts as they stood, so they go when those change. */
async function dropRounding(tx, { id, earned }) {
  const dropped = await tx.get(
    `DELETE FROM wageEntries WHERE paymentId = :id
     RETURNING (SELECT earned FROM postings WHERE postings.seq = wageEntries.seq) AS earned`,
    { id },
  );
  if (!dropped) return;
  if (earned !== null) await tx.update('wageEntries', id, { earned: earned - dropped.earned });
  await tx.post();
}

const aboutAmounts = async (tx, input, standing, typed) => [
  ...caution.aboutPayment(tx.money, standing, { ...typed, typedAgainst: input.typedAgainst }),
  ...(input.id ? [] : await caution.aboutMarks(tx, input, [standing])),
];

async function save(tx, input) {
  const { siteId, workerId } = input;
  const { kind, paidOn, note, ...typed } = field.read(input, {
    ...PAYMENT_RULES,
    kind: field.oneOf({ settlement: true, balance: true }, 'settlement'),
    paidOn: field.optional(field.dayUpTo(tx.today), tx.today),
    note: field.note,
  });
  if (kind === 'balance' && !typed.paid && !typed.recovered)
    refuse('This must be more than zero', 'paid');
  const { from = null, to = null } = kind === 'settlement' ? await readPeriod(tx, input) : {};

  const before = await findEdited(tx, 'wageEntries', input.id);
  const isAsBefore =
    hasSamePeriod(before, input) &&
    before.amount === typed.paid &&
    before.recovered === typed.recovered;
  if (before && !isAsBefore) await dropRounding(tx, before);
  const standing = await figures(tx, { ...input, kind, paidOn });
  caution.warnOf(input, [
    ...(isAsBefore ? [] : await aboutAmounts(tx, input, standing, typed)),
    paidOn !== before?.date && (await beforeSiteBegan(tx, { siteId, date: paidOn })),
    (paidOn !== before?.date || to !== before.periodEnd) &&
      caution.beforePeriodEnded({ paidOn, to }),
  ]);
  const answered = isAsBefore ? typed : settleDifference(tx.money, input, standing, typed);
  const { odd, ...payment } = chosenPayment(standing, answered);

  const entry = {
    siteId,
    workerId,
    kind,
    date: paidOn,
    amount: payment.paid,
    recovered: payment.recovered,
    mode: payment.mode,
    note,
    periodStart: from,
    periodEnd: to,
    earned: to && standing.earnedThen - odd,
  };
  const saved = await putGuarded(tx, before, entry, 'paid');
  if (odd) await tx.putEntry('wageEntries', null, roundingEntry({ ...standing, ...saved, odd }));
  return saved.id;
}

export const settlements = { reads: { draft, figures }, saves: { save } };
