import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { bytesOf } from '../../dev/standIns/files.js';
import { csvTables } from '../../src/reports/csvTables.js';
import { khataMessage, khataStatement } from '../../src/reports/khataStatement.js';
import { musterSheet } from '../../src/reports/musterSheet.js';
import { wageStatement } from '../../src/reports/wageStatement.js';
import { fileName } from '../../src/services/outbox.js';
import { edit, fullBooks, march, rupees } from '../support/books.js';

test('names, notes and the currency symbol stay text in every document', async () => {
  const { books, here, ids, siteId, workerId, supplierId } = await fullBooks();
  const name = '<i>Rao & Sons</i>';
  await edit(books.sites, siteId, { name });
  await edit(books.workers, workerId, { name, trade: name });
  await edit(books.suppliers, supplierId, { name });
  await edit(books.challans, ids.delivery, { challanNo: name, note: name });
  await edit(books.settlements, ids.settlement, { note: name });
  const scope = { ...here, from: march(1), to: march(14) };
  const money = (paise) => `<i>${paise}`;
  const documents = [
    khataStatement(await books.khata.statement(scope), money),
    wageStatement(await books.wageSheets.statement(scope), money),
    musterSheet(await books.wageSheets.muster(scope), money),
  ];
  for (const { html } of documents) {
    assert.match(html, /&lt;i&gt;Rao &amp; Sons/);
    assert.doesNotMatch(html, /<i>|undefined|null|false|NaN/);
  }
});

test('the short summary carries the account', async () => {
  const { books, here } = await fullBooks();
  assert.deepEqual(
    khataMessage(
      await books.khata.statement({ ...here, from: march(8), to: march(14) }),
      rupees,
    ).split('\n'),
    [
      'Khata: Kaveri Traders',
      'Neem Villa · 8 Mar – 14 Mar 2026',
      'Brought forward: ₹32,340 due',
      'Credit (bill): ₹9,050',
      'Debit (paid): ₹1,200',
      'Closing balance: ₹40,190 due',
    ],
  );
});

test('any name makes a valid file name', () => {
  assert.equal(fileName('Khata M/s Rao & Sons', 'pdf'), 'Khata M-s Rao & Sons.pdf');
  assert.equal(fileName('Khata ../a\\b:c*?"<>| 50% #1', 'pdf'), 'Khata ..-a-b-c------ 50 1.pdf');
  assert.ok(Buffer.byteLength(fileName(`Khata ${'🧱'.repeat(90)}`, 'pdf')) <= 255);
});

test('the export is one zip of CSV that Excel reads with Devanagari, numbers and no formulas', async () => {
  const { books, services, phone, siteId, workerId } = await fullBooks();
  await edit(books.workers, workerId, { name: '=SUM(A1,"x")' });
  await services.outbox.shareTables(
    'Neem/Villa',
    csvTables(await books.spreadsheet.entries({ siteId })),
  );
  const zipped = unzipSync(await bytesOf(await phone.device.files.read(phone.shared[0])));
  const tables = Object.fromEntries(
    Object.entries(zipped).map(([name, bytes]) => {
      assert.deepEqual([...bytes.slice(0, 3)], [0xef, 0xbb, 0xbf]);
      return [
        name,
        Papa.parse(new TextDecoder().decode(bytes), { header: true, dynamicTyping: true }).data,
      ];
    }),
  );
  const paise = (name, column) =>
    tables[name].reduce((total, row) => total + Math.round(row[column] * 100), 0);
  assert.deepEqual(
    [...new Set(tables['attendance.csv'].map(({ Worker }) => Worker))],
    ['\'=SUM(A1,"x")', 'रेखा'],
  );
  assert.equal(paise('attendance.csv', 'Earned'), 369333);
  assert.equal(paise('wage-payments.csv', 'Paid') - paise('wage-payments.csv', 'Repaid'), 330000);
  assert.equal(
    paise('khata.csv', 'Credit (bill)') - paise('khata.csv', 'Debit (paid)'),
    4019000 + 1600000,
  );
  assert.equal(paise('expenses.csv', 'Amount'), 975050);
  assert.deepEqual(
    tables['stock-entries.csv'].map(({ Quantity }) => Quantity),
    [100, 2, 300, 40, 3, 5, 10, 34],
  );
});
