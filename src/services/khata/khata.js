import { KHATA_TYPES, PAYMENT_MODES } from '../../constants/kinds.js';
import { moneyText } from '../../utils/money.js';
import { sumOf } from '../../utils/numbers.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { ageing } from './ageing.js';
import { supplierAccount, supplierBalances } from './balances.js';
import { khataPage, statement } from './pages.js';

const { bill, payment, advance, discount, refund } = KHATA_TYPES;

/** Whether money changes hands, so that the entry has a mode. */
export const movesMoney = (type) => ['payment', 'advance', 'refund'].includes(type);

const detailRules = (tx) => ({
  date: field.dayUpTo(tx.today),
  mode: field.oneOf(PAYMENT_MODES, 'cash'),
  note: field.note,
});

/**
 * An account without the entry being edited. `toSettle` is what a payment and its discount cover
 * between them, so correcting one moves the other.
 */
async function standingWithout(tx, account, edited) {
  const { name, balance } = await supplierAccount(tx, account);
  const forgiven =
    edited && (await tx.get('SELECT * FROM khataEntries WHERE restOfId = :id', edited));
  const balanceBefore = [edited, forgiven]
    .filter(Boolean)
    .reduce((left, { type, amount }) => left - KHATA_TYPES[type].sign * amount, balance);
  const toSettle = forgiven ? balanceBefore - balance : balanceBefore;
  return { supplierName: name, balanceBefore, toSettle, discountId: forgiven?.id };
}

export async function draft(tx, { id, siteId, supplierId, type }) {
  const saved = await findEdited(tx, 'khataEntries', id);
  const entry = saved
    ? { ...saved, amount: moneyText(saved.amount), inSpend: saved.head !== null }
    : { siteId, supplierId, type, date: tx.today, mode: 'cash', inSpend: true };
  const standing = await standingWithout(tx, entry, saved);
  return { ...entry, ...standing, discountRest: Boolean(standing.discountId) };
}

/** The balance that a form will leave, and the discount that "leave the rest" would add. */
export function outcomeOf({ balanceBefore, toSettle }, { type, amount: typed, discountRest }) {
  const amount = field.peekOne(typed, field.money) ?? 0;
  const rest = toSettle - amount;
  const forgiven = discountRest && type === 'payment' && amount ? Math.max(0, rest) : 0;
  return {
    rest,
    discount: forgiven,
    balance: balanceBefore + KHATA_TYPES[type].sign * amount - forgiven,
  };
}

async function save(tx, input) {
  const { mode, inSpend, ...typed } = field.read(input, {
    ...detailRules(tx),
    supplierId: field.chosen('a supplier'),
    type: field.oneOf({ bill, payment, advance, discount, refund }),
    amount: field.positiveMoney,
    inSpend: field.flag(true),
  });
  const before = await findEdited(tx, 'khataEntries', input.id);
  const entry = { ...typed, siteId: input.siteId };
  const standing = await standingWithout(tx, entry, before);
  const { discount: forgiven } = outcomeOf(standing, input);
  const id = await tx.putEntry('khataEntries', input.id, {
    ...entry,
    mode: movesMoney(entry.type) ? mode : null,
    head: entry.type === 'bill' && inSpend ? 'other' : null,
    challanId: before?.supplierId === entry.supplierId ? before.challanId : null,
  });
  if (forgiven) {
    const rest = { ...entry, type: 'discount', amount: forgiven, note: null, restOfId: id };
    await tx.putEntry('khataEntries', standing.discountId, rest);
  } else if (standing.discountId) {
    await tx.remove('khataEntries', standing.discountId);
  }
  return id;
}

export async function allSites(tx, { supplierId }) {
  const accounts = await supplierBalances(tx, { supplierId });
  return { accounts, total: sumOf(accounts, 'balance') };
}

// A payment across sites has one field for each site, named by the site's id.
const partRules = (accounts) =>
  Object.fromEntries(accounts.map(({ siteId }) => [siteId, field.moneyOrZero]));

/** What a split payment comes to as typed so far, and the balance that it leaves at each site. */
export function splitOutcome(accounts, typed) {
  const parts = field.peek(typed, partRules(accounts));
  return {
    paid: Object.values(parts).reduce((total, part) => total + (part ?? 0), 0),
    after: Object.fromEntries(
      accounts.map(({ siteId, balance }) => [siteId, balance - (parts[siteId] ?? 0)]),
    ),
  };
}

async function payAcrossSites(tx, input) {
  const { accounts } = await allSites(tx, input);
  const { date, mode, note, ...parts } = field.read(input, {
    ...partRules(accounts),
    ...detailRules(tx),
  });
  const entries = accounts
    .map(({ siteId, supplierId }) => ({
      siteId,
      supplierId,
      type: 'payment',
      amount: parts[siteId],
      date,
      mode,
      note,
    }))
    .filter(({ amount }) => amount > 0);
  if (!entries.length) refuse('Enter an amount for at least one site');
  return tx.insertEntries('khataEntries', entries);
}

async function remove(tx, { id }) {
  await mustFind(tx, 'khataEntries', id);
  await tx.remove('khataEntries', id);
}

export const khata = {
  reads: { allSites, page: khataPage, statement, ageing, draft },
  saves: { save, payAcrossSites, remove },
};
