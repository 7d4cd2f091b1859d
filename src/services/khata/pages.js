import { KHATA_TYPES } from '../../constants/kinds.js';
import { bounded, mustFind, readPage } from '../records.js';
import { IS_CREDIT, KHATA, NET_OWED } from './balances.js';

const ENTRIES = `
  SELECT entry.id, entry.date, entry.seq, type, entry.amount, mode, inSpend, stockEntryId, paidWithId,
    coalesce(entry.note, stock.note) AS note, material.name AS materialName,
    deliveryId, challanNo, challanPhoto, unitRate, coalesce(typedQuantity, stock.quantity) AS quantity,
    coalesce(delivery.unit, material.unit) AS unit,
    coalesce(delivery.unitName, material.unitName) AS unitName
  FROM ledgerEntries entry
  LEFT JOIN stockEntries stock ON stock.id = stockEntryId
  LEFT JOIN deliveries delivery ON delivery.id = stockEntryId
  LEFT JOIN materials material ON material.id = stock.materialId
  WHERE entry.siteId = :siteId AND entry.supplierId = :supplierId AND entry.date BETWEEN :from AND :to
  ORDER BY entry.date DESC, entry.seq DESC`;

/** A page of a khata, newest first, with the balance after each entry and the range's totals. */
export async function khataPage(tx, { siteId, supplierId, from, to, ...page }) {
  const scope = { siteId, supplierId, ...bounded({ from, to }) };
  const { broughtForward, credits, turnover } = await tx.get(
    `SELECT coalesce((SELECT amount FROM openingBalances WHERE ${KHATA}), 0)
         + (SELECT ${NET_OWED} FROM ledgerEntries WHERE ${KHATA} AND date < :from) AS broughtForward,
       coalesce(sum(amount) FILTER (WHERE ${IS_CREDIT}), 0) AS credits,
       coalesce(sum(amount), 0) AS turnover
     FROM ledgerEntries WHERE ${KHATA} AND date BETWEEN :from AND :to`,
    scope,
  );
  const debits = turnover - credits;
  const closing = broughtForward + credits - debits;
  const { rows, next } = await readPage(tx, ENTRIES, scope, page);

  let balance = closing;
  if (page.offset && rows.length) {
    balance -= await tx.value(
      `SELECT ${NET_OWED} FROM ledgerEntries
       WHERE ${KHATA} AND (date, seq) > (:date, :seq) AND date <= :to`,
      { ...rows[0], ...scope },
    );
  }
  for (const row of rows) {
    row.balance = balance;
    balance -= KHATA_TYPES[row.type].sign * row.amount;
  }
  return { rows, next, broughtForward, debits, credits, closing };
}

export async function statement(tx, { siteId, supplierId, from, to }) {
  return {
    site: await mustFind(tx, 'sites', siteId),
    supplier: await mustFind(tx, 'suppliers', supplierId),
    period: { from, to: to ?? tx.today },
    khata: await khataPage(tx, { siteId, supplierId, from, to, limit: Infinity }),
  };
}
