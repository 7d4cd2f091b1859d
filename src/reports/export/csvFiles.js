import Papa from 'papaparse';
import { LABOUR_TABLES } from './labourTables.js';
import { MATERIAL_TABLES } from './materialTables.js';
import { MONEY_TABLES } from './moneyTables.js';

const TABLES = { ...LABOUR_TABLES, ...MATERIAL_TABLES, ...MONEY_TABLES };

// Excel reads a CSV as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\ufeff';
// What a spreadsheet would run. A negative number has to stay a number.
const FORMULA = /^(?:[=+@\t\r]|-(?!\d+(?:\.\d+)?$))/;

const csvOf = (lines) => Papa.unparse(lines, { escapeFormulae: FORMULA });

/** Writes every table with `append(file, text)`, as `readRows(take)` hands their rows over. */
export async function writeCsvFiles(append, readRows) {
  for (const { file, columns } of Object.values(TABLES))
    await append(file, BYTE_ORDER_MARK + csvOf([Object.keys(columns)]));
  await readRows(async (feed, rows) => {
    if (!rows.length) return;
    const cells = Object.values(TABLES[feed].columns);
    await append(
      TABLES[feed].file,
      `\r\n${csvOf(rows.map((row) => cells.map((cell) => cell(row))))}`,
    );
  });
}
