// Wage money with no period: kharchi, a balance paid later, a repayment, and a moved advance.
import { PAYMENT_MODES, WAGE_KINDS } from '../../constants/kinds.js';
import { moneyText } from '../../utils/money.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { guardPaid, workerAccount } from './balances.js';

const { advance, balance, repayment } = WAGE_KINDS;

const entryRules = (tx) => ({
  date: field.dayUpTo(tx.today),
  amount: field.positiveMoney,
  note: field.note,
});

/** A payment, or both halves of a moved advance: the repayment there, then the advance here. */
const halvesOf = (tx, payment) =>
  payment.moveId
    ? tx.all('SELECT * FROM wageEntries WHERE moveId = :moveId ORDER BY seq', payment)
    : [payment];

export async function draft(tx, { id, siteId, workerId, kind }) {
  const saved = await findEdited(tx, 'wageEntries', id);
  const payment = saved
    ? { ...saved, amount: moneyText(saved.amount) }
    : { siteId, workerId, kind, date: tx.today, mode: 'cash' };
  const { workerName, due } = await workerAccount(tx, payment);
  return { ...payment, workerName, due };
}

async function refuseAboveAdvance(tx, account, amount, alreadyMoved = 0) {
  const { due, siteName } = await workerAccount(tx, account);
  const most = Math.max(alreadyMoved, alreadyMoved - due);
  if (amount <= most) return;
  refuse(
    most
      ? `The advance at ${siteName} is only ${tx.money(most)}`
      : `There is no advance at ${siteName}`,
    'amount',
  );
}

async function editMove(tx, input, before) {
  const changes = field.read(input, entryRules(tx));
  const halves = await halvesOf(tx, before);
  const [source] = halves;
  if (source.kind === 'repayment')
    await refuseAboveAdvance(tx, source, changes.amount, source.amount);
  for (const half of halves) await tx.update('wageEntries', half.id, changes);
  await guardPaid(tx, halves, 'amount');
  return before.id;
}

async function save(tx, input) {
  const before = await findEdited(tx, 'wageEntries', input.id);
  if (before?.moveId) return editMove(tx, input, before);
  const account = { siteId: input.siteId, workerId: input.workerId };
  const payment = field.read(input, {
    ...entryRules(tx),
    kind: field.oneOf({ advance, balance, repayment }),
    mode: field.oneOf(PAYMENT_MODES, 'cash'),
  });
  const id = await tx.putEntry('wageEntries', input.id, { ...account, ...payment });
  await guardPaid(tx, [account, before], 'amount');
  return id;
}

async function moveAdvance(tx, input) {
  const { siteId, toSiteId, workerId } = input;
  const move = { ...field.read(input, entryRules(tx)), workerId, moveId: tx.newId() };
  if (siteId === toSiteId) refuse('Choose another site', 'siteId');
  await refuseAboveAdvance(tx, { siteId, workerId }, move.amount);
  const [, arrivedId] = await tx.insertEntries('wageEntries', [
    { ...move, kind: 'repayment', siteId, otherSiteId: toSiteId },
    { ...move, kind: 'advance', siteId: toSiteId, otherSiteId: siteId },
  ]);
  return arrivedId;
}

/** Deletes any wage payment, a settlement included. */
async function remove(tx, { id }) {
  const halves = await halvesOf(tx, await mustFind(tx, 'wageEntries', id));
  for (const half of halves) await tx.remove('wageEntries', half.id);
  await guardPaid(tx, halves);
}

export const wages = {
  reads: { account: workerAccount, draft },
  saves: { save, moveAdvance, remove },
};
