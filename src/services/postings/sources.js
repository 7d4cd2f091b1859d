import { together } from '../../utils/together.js';
import { dayLabourSource, markSource } from '../attendance/postings.js';
import { challanSource } from '../challans/postings.js';
import { khataSource, openingBalanceSource, tallySource } from '../khata/postings.js';
import { cashSource, earlierSource, expenseSource } from '../money/postings.js';
import { stockSource } from '../stock/postings.js';
import { wageSource } from '../wages/postings.js';

/**
 * Every table of entries, by name. Each gives:
 * - `postingsOf(record)`: what it means in money. See POSTING_DEFAULTS for a posting's parts.
 * - `describe(record)`: its `kind` in ENTRY_KINDS, and a `name` and `detail` for lists.
 * - `postedWith` and `describedWith`: any columns that those two need from other tables.
 */
export const SOURCES = {
  attendance: markSource,
  dayLabour: dayLabourSource,
  wageEntries: wageSource,
  challans: challanSource,
  stockEntries: stockSource,
  openingBalances: openingBalanceSource,
  khataEntries: khataSource,
  tallies: tallySource,
  expenses: expenseSource,
  cashEntries: cashSource,
  earlierFigures: earlierSource,
};

/** Calls `convert(record, source)` for the record behind each `{ source, seq }`, a table at a time. */
export async function mapRecords(tx, rows, extraColumns, convert) {
  async function convertAll(source) {
    const records = await tx.all(
      `SELECT ${['entry.*', SOURCES[source][extraColumns]].filter(Boolean)} FROM ${source} entry
       WHERE seq IN (SELECT value FROM json_each(:seqs))`,
      { seqs: rows.filter((row) => row.source === source).map(({ seq }) => seq) },
    );
    return records.map((record) => convert(record, source));
  }
  const sources = [...new Set(rows.map(({ source }) => source))];
  return (await together(sources.map(convertAll))).flat();
}

/** Adds to each `{ source, seq }` what its entry is: `id`, `kind`, `name`, `detail` and `note`. */
export async function describeEntries(tx, rows) {
  const described = new Map(
    await mapRecords(tx, rows, 'describedWith', (record, source) => [
      record.seq,
      { id: record.id, note: record.note ?? null, ...SOURCES[source].describe(record, tx.money) },
    ]),
  );
  return rows.map((row) => ({ ...row, ...described.get(row.seq) }));
}
