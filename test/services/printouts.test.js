import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  page,
  row,
  table,
  textCell,
  textHeads,
  totalRow,
  wideCell,
} from '../../src/reports/page.js';
import { portableSettings } from '../../src/services/backup/format.js';
import { createPhone } from '../support/phone.js';

const labels = Array.from({ length: 100 }, (_, index) => `Bill ${index + 1} for $&`);

const paperOf = (detail) =>
  page({
    title: 'Bills',
    heading: 'Bills',
    body: table({
      head: textHeads('Entry'),
      rows: [
        labels.map((label) => row(textCell(label, detail))),
        false,
        totalRow(wideCell('Total', 1)),
      ],
    }),
  });

/** The HTML that reaches the printer, which must be the same for Print and for Share PDF. */
async function printed(paper, { repeatsHeadings = true, ...preferences } = {}) {
  const phone = createPhone();
  const { files } = phone.device;
  const jobs = [];
  phone.device.printer = {
    repeatsHeadings,
    print: async (html) => void jobs.push(html),
    async toPdf(html) {
      jobs.push(html);
      await files.writeText(`${files.cache}/1.pdf`, html);
      return `${files.cache}/1.pdf`;
    },
  };
  const { settings, outbox } = await phone.start();
  await settings.savePreferences(preferences);
  await outbox.print(paper);
  await outbox.sharePdf(paper);
  assert.equal(jobs[0], jobs[1]);
  return jobs[0];
}

const tablesIn = (html) => html.match(/<table[^]*?<\/table>/g);

test('every paper carries the contractor’s name and phone, as text', async () => {
  const contractor = { contractorName: '<i>Rao $& Sons', contractorPhone: '९८७६५ ४३२१०' };
  assert.match(await printed(paperOf(), contractor), />&lt;i&gt;Rao \$&amp; Sons · 98765 43210</);
  assert.doesNotMatch(await printed(paperOf()), /class="letterhead"/);
});

test('a backup carries the contractor, and one from format 1 names none', () => {
  assert.equal(portableSettings({ contractorName: 'Rao' }).contractorName, 'Rao');
  const { contractorName, contractorPhone } = portableSettings({ hoursPerDay: 9 });
  assert.deepEqual([contractorName, contractorPhone], ['', '']);
});

test('a paper with no site is for all sites', () => {
  assert.match(paperOf().html, /<b>All sites<\/b>/);
});

test('where headings do not repeat, a table is cut into pages that each have them', async () => {
  assert.equal(tablesIn(await printed(paperOf())).length, 1);
  const cut = async (detail) =>
    tablesIn(await printed(paperOf(detail), { repeatsHeadings: false }));
  const pages = await cut('<!--row--><!--end-->');
  assert.ok(pages.length > 1 && pages.every((part) => part.includes('<th>Entry</th>')));
  assert.deepEqual(pages.join('').match(/Bill \d+ for \$&|Total/g), [...labels, 'Total']);
  assert.ok((await cut('A long note. '.repeat(30))).length > pages.length);
});
