import { FIRST_DAY, shiftDay } from '../../utils/dates.js';
import { describeEntries } from '../postings/sources.js';
import { bounded, mustFind, readPage } from '../records.js';
import { KHATA_ROWS } from './balances.js';

/** A page of a khata, newest first, with the balance after each entry and the range's totals. */
export async function khataPage(tx, { siteId, supplierId, from, to, ...page }) {
  const scope = { siteId, supplierId, ...bounded({ from: from ?? shiftDay(FIRST_DAY, 1), to }) };
  const { broughtForward, credits, debits } = await tx.get(
    `SELECT coalesce(sum(owed) FILTER (WHERE date < :from), 0) AS broughtForward,
       coalesce(sum(owed) FILTER (WHERE date >= :from AND owed > 0), 0) AS credits,
       coalesce(sum(-owed) FILTER (WHERE date >= :from AND owed < 0), 0) AS debits
     FROM postings WHERE ${KHATA_ROWS} AND date <= :to`,
    scope,
  );
  const closing = broughtForward + credits - debits;
  const { rows, next } = await readPage(
    tx,
    `SELECT source, seq, date, owed, abs(owed) AS amount, mode,
       :closing + owed - sum(owed) OVER (ORDER BY date DESC, seq DESC) AS balance
     FROM postings WHERE ${KHATA_ROWS} AND date BETWEEN :from AND :to ORDER BY date DESC, seq DESC`,
    { ...scope, closing },
    page,
  );
  return { rows: await describeEntries(tx, rows), next, broughtForward, debits, credits, closing };
}

export async function statement(tx, { siteId, supplierId, from, to }) {
  return {
    site: await mustFind(tx, 'sites', siteId),
    supplier: await mustFind(tx, 'suppliers', supplierId),
    period: { from, to: to ?? tx.today },
    khata: await khataPage(tx, { siteId, supplierId, from, to, limit: Infinity }),
  };
}
