import { moneyText, totalBalances } from '../../utils/money.js';
import { refuse } from '../../utils/refusal.js';
import { nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { findEdited, hasAccount, mustFind, refuseNamesake } from '../records.js';
import { withOldestUnpaid } from './ageing.js';
import { KHATA, supplierAccount, supplierBalances } from './balances.js';

export const names = (tx) => tx.all('SELECT id, name, gang FROM suppliers ORDER BY nameKey');

/** Every supplier's balance at a site, largest first. */
export async function list(tx, { siteId }) {
  const rows = await withOldestUnpaid(tx, siteId, await supplierBalances(tx, { siteId }));
  rows.sort((a, b) => b.balance - a.balance);
  return { rows, ...totalBalances(rows.map(({ balance }) => balance)) };
}

export async function draft(tx, { id, siteId }) {
  if (!id) return { siteId, isAdvance: false };
  const supplier = await mustFind(tx, 'suppliers', id);
  if (!siteId) return supplier;
  const { opening } = await supplierAccount(tx, { siteId, supplierId: id });
  return {
    ...supplier,
    siteId,
    opening: opening ? moneyText(opening) : '',
    isAdvance: opening < 0,
    inUse: await hasAccount(tx, id),
  };
}

async function setOpening(tx, { siteId, supplierId, isAdvance, ...input }) {
  const { opening } = field.read(input, { opening: field.moneyOrZero });
  const id = await tx.value(`SELECT id FROM openingBalances WHERE ${KHATA}`, {
    siteId,
    supplierId,
  });
  if (opening === 0) await tx.remove('openingBalances', id);
  else
    await tx.putEntry('openingBalances', id, {
      siteId,
      supplierId,
      amount: isAdvance ? -opening : opening,
    });
}

/** With a `siteId`, it also sets that site's opening balance. */
async function save(tx, input) {
  const { name, phone, materialsSupplied, gang } = field.read(input, {
    name: field.name,
    phone: field.phone,
    materialsSupplied: field.note,
    gang: field.flag(false),
    opening: field.moneyOrZero,
  });
  await findEdited(tx, 'suppliers', input.id);
  await refuseNamesake(tx, 'suppliers', name, input.id);
  const supplierId = await tx.put('suppliers', input.id, {
    name,
    nameKey: nameKeyOf(name),
    phone,
    materialsSupplied,
    gang,
  });
  if (input.siteId) await setOpening(tx, { ...input, supplierId });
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

export const suppliers = { reads: { names, list, draft }, saves: { save, setOpening, remove } };
