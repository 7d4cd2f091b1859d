import assert from 'node:assert/strict';
import { test } from 'node:test';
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
