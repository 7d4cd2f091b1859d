// A worker's entries that have no period: advances, repayments, extra pay, cuts, write-offs, instalments.
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { moneyText } from '../../utils/money.js';
import { refuse } from '../../utils/refusal.js';
import { warnIfSettled } from '../attendance/settledDays.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { beforeSiteBegan } from '../slips.js';
import { advanceBefore } from './advances.js';
import { dueAfter, workerAccount, workerBalances } from './balances.js';
import { aboutLargeKharchi, warnOf } from './cautions.js';
import { putGuarded, removeGuarded } from './guards.js';
import { giveKharchi, kharchiSheet } from './kharchi.js';
import { halvesOf } from './moves.js';
import { INSTALMENT, typedAmounts } from './typed.js';

const amount = field.positiveMoney;
const mode = field.oneOf(PAYMENT_MODES, 'cash');

// A peshgi is an advance whose instalment cannot be left out.
const RULES = {
  advance: { amount, mode, instalment: INSTALMENT },
  peshgi: { amount, mode, instalment: field.money, kind: () => 'advance' },
  repayment: { amount, mode },
  writeOff: { amount },
  extraPay: { amount },
  cut: { amount },
  instalment: { instalment: field.money },
};

const presentInstalment = ({ peshgi, instalment }) =>
  peshgi > 0 && { instalment: moneyText(instalment) };

const PREFILLS = {
  peshgi: presentInstalment,
  instalment: presentInstalment,
  writeOff: ({ due }) => due < 0 && { amount: moneyText(-due) },
};

export async function draft(tx, { id, siteId, workerId, kind, date = tx.today }) {
  const saved = await findEdited(tx, 'wageEntries', id);
  const account = await workerAccount(tx, saved ?? { siteId, workerId });
  if (saved) return { ...saved, ...typedAmounts(saved), account };
  return { siteId, workerId, kind, date, mode: 'cash', ...PREFILLS[kind]?.(account), account };
}

async function refuseCutAboveEarned(tx, cut) {
  const [{ earned, workerName, siteName }] = await workerBalances(tx, cut);
  if (earned >= 0) return;
  const most = Math.max(0, earned + cut.amount);
  refuse(`${workerName} has earned only ${tx.money(most)} at ${siteName}`, 'amount');
}

async function aboutRepayment(tx, { id }) {
  const entry = await mustFind(tx, 'wageEntries', id);
  const { peshgi, kharchi } = await advanceBefore(tx, entry);
  const held = Math.max(peshgi + kharchi, entry.amount - (await dueAfter(tx, entry)));
  if (entry.amount <= held) return null;
  const stands =
    held > 0 ? `The advance is only ${tx.money(held)}` : 'There is no advance to repay';
  return `${stands}. What is handed back beyond an advance becomes due to the worker.`;
}

async function aboutInstalment(tx, { id }) {
  const entry = await mustFind(tx, 'wageEntries', id);
  const { peshgi } = await advanceBefore(tx, { ...entry, seq: entry.seq + 1 });
  return !peshgi && 'There is no advance on that date for an instalment to act on.';
}

async function save(tx, input) {
  const { siteId, workerId } = input;
  const { kind } = field.read(input, { kind: field.oneOf(RULES) });
  const typed = field.read(input, {
    ...RULES[kind],
    date: field.dayUpTo(tx.today),
    note: field.note,
  });
  const before = await findEdited(tx, 'wageEntries', input.id);
  // Odd rupees that the user has retyped are theirs, and outlast the payment.
  const paymentId = before && before.amount === typed.amount ? before.paymentId : null;
  const entry = await putGuarded(
    tx,
    before,
    { siteId, workerId, kind, amount: 0, instalment: null, mode: null, paymentId, ...typed },
    'amount',
  );
  if (kind === 'cut') await refuseCutAboveEarned(tx, entry);

  const changed = (...keys) => keys.some((key) => entry[key] !== before?.[key]);
  if (!changed('amount', 'date', 'workerId', 'siteId')) return entry.id;
  if (kind === 'cut' || kind === 'extraPay')
    await warnIfSettled(tx, input, [entry, before ?? entry]);
  const isKharchi = entry.kind === 'advance' && entry.instalment === null;
  warnOf(input, [
    changed('date') && (await beforeSiteBegan(tx, entry)),
    kind === 'instalment' && (await aboutInstalment(tx, entry)),
    kind === 'repayment' && (await aboutRepayment(tx, entry)),
    ...(isKharchi ? await aboutLargeKharchi(tx, [entry]) : []),
  ]);
  return entry.id;
}

/** Deletes any entry of a worker's, and with a moved advance both halves. */
const remove = async (tx, { id }) =>
  removeGuarded(tx, await halvesOf(tx, await mustFind(tx, 'wageEntries', id)));

/** Takes back what one payday, or one round of kharchi, saved. */
const undo = async (tx, { ids }) =>
  removeGuarded(
    tx,
    await tx.all('SELECT * FROM wageEntries WHERE id IN (SELECT value FROM json_each(:ids))', {
      ids,
    }),
  );

export const wages = {
  reads: { account: workerAccount, draft, kharchiSheet },
  saves: { save, giveKharchi, remove, undo },
};
