import { KHATA_TYPES, PAYMENT_MODES } from '../../constants/kinds.js';
import { moneyText } from '../../utils/money.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { ageing } from './ageing.js';
import { supplierAccount, supplierBalances } from './balances.js';
import { ledger } from './ledger.js';

const { bill, payment, advance, discount, refund } = KHATA_TYPES;

/** Whether money changes hands, so that the entry has a mode. */
export const movesMoney = (type) => ['payment', 'advance', 'refund'].includes(type);

const detailRules = (tx) => ({
  date: field.dayUpTo(tx.today),
  mode: field.oneOf(PAYMENT_MODES, 'cash'),
  note: field.note,
});

function refuseIfFromStock(entry) {
  if (!entry?.stockEntryId) return;
  refuse(entry.type === 'bill' ? 'This bill changes only through its delivery' : 'Change this return in the material’s register');
}

async function draft(tx, { id, siteId, supplierId, type }) {
  if (!id) return { siteId, supplierId, type, date: tx.today, mode: 'cash', inSpend: true };
  const saved = await mustFind(tx, 'ledgerEntries', id);
  return { ...saved, amount: moneyText(saved.amount), inSpend: saved.inSpend === 1 };
}

/** The balance without the entry that a form holds. */
async function balanceWithout(tx, { id, siteId, supplierId }) {
  const { balance } = await supplierAccount(tx, { siteId, supplierId });
  const saved = await findEdited(tx, 'ledgerEntries', id);
  return balance - (saved ? KHATA_TYPES[saved.type].sign * saved.amount : 0);
}

/** The balance that a form will leave, and the discount that "leave the rest" would add. */
export function outcomeOf(balanceBefore, { type, amount: typed, discountRest }) {
  const { amount } = field.peek({ amount: typed }, { amount: field.money });
  const rest = balanceBefore + KHATA_TYPES[type].sign * (amount ?? 0);
  const forgiven = discountRest && type === 'payment' && amount ? Math.max(0, rest) : 0;
  return { rest, discount: forgiven, balance: rest - forgiven };
}

async function save(tx, input) {
  const { mode, inSpend, ...typed } = field.read(input, {
    ...detailRules(tx),
    supplierId: field.chosen('a supplier'),
    type: field.oneOf({ bill, payment, advance, discount, refund }),
    amount: field.positiveMoney,
    inSpend: field.flag(true),
  });
  const before = await findEdited(tx, 'ledgerEntries', input.id);
  refuseIfFromStock(before);
  const entry = { ...typed, siteId: input.siteId };
  const forgiven = input.discountRest ? outcomeOf(await balanceWithout(tx, input), input).discount : 0;
  const id = await tx.putEntry('ledgerEntries', input.id, {
    ...entry,
    mode: movesMoney(entry.type) ? mode : null,
    inSpend: entry.type === 'bill' ? inSpend : 0,
    paidWithId: before?.supplierId === entry.supplierId ? before.paidWithId : null,
  });
  if (forgiven) {
    await tx.putEntry('ledgerEntries', null, { ...entry, type: 'discount', amount: forgiven, note: null });
  }
  return id;
}

/** One payment in parts. `amounts` holds a typed amount by site id, and errors are named the same way. */
async function payAcrossSites(tx, { supplierId, amounts, ...input }) {
  const siteIds = Object.keys(amounts);
  const { date, mode, note, ...parts } = field.read(
    { ...input, ...amounts },
    { ...detailRules(tx), ...Object.fromEntries(siteIds.map((siteId) => [siteId, field.moneyOrZero])) },
  );
  const entries = siteIds
    .filter((siteId) => parts[siteId] > 0)
    .map((siteId) => ({ siteId, supplierId, type: 'payment', amount: parts[siteId], date, mode, note }));
  if (!entries.length) refuse('Enter an amount for at least one site', siteIds[0]);
  return tx.insertEntries('ledgerEntries', entries);
}

async function remove(tx, { id }) {
  refuseIfFromStock(await mustFind(tx, 'ledgerEntries', id));
  await tx.remove('ledgerEntries', id);
}

const allSites = (tx, { supplierId }) => supplierBalances(tx, { supplierId });

export const khata = {
  reads: { account: supplierAccount, allSites, ledger, ageing, draft, balanceWithout },
  saves: { save, payAcrossSites, remove },
};
