import { moneyText, totalBalances } from '../../utils/money.js';
import { refuse } from '../../utils/refusal.js';
import { nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { findEdited, hasAccount, listOfNames, mustFind, refuseNamesake } from '../records.js';
import { withOldestUnpaid } from './ageing.js';
import { KHATA, supplierAccount, supplierBalances } from './balances.js';

export const names = listOfNames('suppliers', 'id, name, gang', 'nameKey');

/** Every supplier's balance at a site, largest first. */
export async function list(tx, { siteId }) {
  const rows = await withOldestUnpaid(tx, await supplierBalances(tx, { siteId }));
  rows.sort((a, b) => b.balance - a.balance);
  return { rows, ...totalBalances(rows.map(({ balance }) => balance)) };
}

const rowAtSite = (tx, table, scope) => tx.get(`SELECT * FROM ${table} WHERE ${KHATA}`, scope);

/** A khata has at most one row in such a table, and none for an amount of zero. */
async function putAtSite(tx, table, row) {
  const before = await rowAtSite(tx, table, row);
  const put = table === 'openingBalances' ? tx.putEntry : tx.put;
  if (row.amount) return put(table, before?.id, row);
  if (before) await tx.remove(table, before.id);
  return null;
}

const openingFields = (saved) => ({
  opening: saved ? moneyText(saved.amount) : '',
  isAdvance: saved?.amount < 0,
  openingDate: saved?.date ?? null,
});

async function openingDraft(tx, { id }) {
  const { siteId, supplierId, ...saved } = await mustFind(tx, 'openingBalances', id);
  return { siteId, supplierId, ...openingFields(saved) };
}

export async function draft(tx, { id, siteId }) {
  const supplier = await findEdited(tx, 'suppliers', id);
  if (!siteId) return supplier ?? {};
  const { name: siteName, startDate } = await mustFind(tx, 'sites', siteId);
  const scope = { siteId, supplierId: id ?? null };
  const agreed = await rowAtSite(tx, 'agreedAmounts', scope);
  return {
    ...supplier,
    siteId,
    siteName,
    startDate,
    ...openingFields(await rowAtSite(tx, 'openingBalances', scope)),
    inUse: Boolean(id) && (await hasAccount(tx, id)),
    agreed: agreed ? moneyText(agreed.amount) : '',
  };
}

const openingRules = (tx) => ({
  opening: field.moneyOrZero,
  openingDate: field.optional(field.dayUpTo(tx.today)),
});

/** With no `openingDate`, the opening balance is as old as the site. */
async function setOpening(tx, input) {
  const { opening, openingDate: date } = field.read(input, openingRules(tx));
  const { siteId, supplierId } = await supplierAccount(tx, input);
  const amount = input.isAdvance ? -opening : opening;
  return putAtSite(tx, 'openingBalances', { siteId, supplierId, amount, date });
}

/** With a `siteId`, it also sets the opening balance and a gang's agreed amount at that site. */
async function save(tx, input) {
  const { name, phone, materialsSupplied, gang, agreed } = field.read(input, {
    name: field.name,
    phone: field.phone,
    materialsSupplied: field.note,
    gang: field.flag(false),
    agreed: input.gang ? field.moneyOrZero : () => 0,
    ...openingRules(tx),
  });
  const { id, siteId } = input;
  await findEdited(tx, 'suppliers', id);
  await refuseNamesake(tx, 'suppliers', name, id);
  const supplier = { name, nameKey: nameKeyOf(name), phone, materialsSupplied, gang };
  const supplierId = await tx.put('suppliers', id, supplier);
  if (siteId) await setOpening(tx, { ...input, supplierId });
  if (siteId && gang) await putAtSite(tx, 'agreedAmounts', { siteId, supplierId, amount: agreed });
  return supplierId;
}

async function remove(tx, { id }) {
  const { name } = await mustFind(tx, 'suppliers', id);
  if (await hasAccount(tx, id)) {
    refuse(
      `${name} has khata entries or an opening balance, here or at another site, and cannot be deleted.`,
    );
  }
  await tx.remove('suppliers', id);
}

export const suppliers = {
  reads: { names, list, draft, openingDraft },
  saves: { save, setOpening, remove },
};
