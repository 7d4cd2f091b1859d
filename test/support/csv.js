import assert from 'node:assert/strict';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { bytesOf } from '../../dev/standIns/files.js';
import { writeCsvFiles } from '../../src/reports/export/csvFiles.js';

/** Exports some books, and reads the zip back as a spreadsheet would. */
export async function exported({ services, books, phone }, scope) {
  await services.outbox.shareTables('Neem/Villa', (append) =>
    writeCsvFiles(append, (take) => books.spreadsheet.read({ ...scope, take })),
  );
  const zipped = unzipSync(await bytesOf(await phone.device.files.read(phone.shared.at(-1))));
  const parsed = Object.entries(zipped).map(([name, bytes]) => {
    assert.deepEqual([...bytes.slice(0, 3)], [0xef, 0xbb, 0xbf]);
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    assert.doesNotMatch(text, /undefined|null|false|NaN|0001-/, name);
    return [name, Papa.parse(text, { header: true, dynamicTyping: true })];
  });
  const tables = Object.fromEntries(parsed);
  return {
    names: Object.keys(tables),
    rows: (name) => tables[name].data,
    columns: (name) => tables[name].meta.fields,
    paise: (name, column) =>
      tables[name].data.reduce((total, row) => total + Math.round(row[column] * 100), 0),
  };
}
