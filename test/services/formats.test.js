// Backups as each release saved them. A fixture never changes: a new schema needs a new step.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ENTRY_KINDS } from '../../src/constants/entries.js';
import { describeEntries, SOURCES } from '../../src/services/postings/sources.js';
import { FORMAT_1, FORMAT_1_MANIFEST, picked, restoreFrom } from '../support/backups.js';
import { everything } from '../support/books.js';
import { createPhone } from '../support/phone.js';

const FORMAT_2 = readFileSync(new URL('../fixtures/format-2.zip', import.meta.url));

const schemaOf = ({ store }) =>
  store
    .getState()
    .database.read((tx) => tx.all('SELECT name, sql FROM sqlite_schema ORDER BY name'));

async function restored(bytes) {
  const services = await createPhone().start();
  const freshSchema = await schemaOf(services);
  await restoreFrom(services, await picked(services, bytes));
  assert.deepEqual(await schemaOf(services), freshSchema);
  return services;
}

test('a format 1 backup restores to its known figures, in the schema of a fresh install', async () => {
  const services = await restored(FORMAT_1);
  const { books } = services.store.getState();
  const { photos, settings } = await everything(services);
  const siteId = settings.activeSiteId;
  const { workforce, material, other } = await books.dashboard.figures({ siteId });
  assert.deepEqual([workforce, material, other], [369333, 4734000, 975050]);
  const { workers, suppliers, stock } = await books.sites.unfinished({ id: siteId });
  assert.deepEqual(
    [workers, suppliers],
    [
      { toPay: 90000, advances: 50667 },
      { toPay: 5619000, advances: 0 },
    ],
  );
  assert.deepEqual(
    stock.map(({ onHand, loss }) => [onHand, loss]),
    [
      [34000, 342000],
      [300000, 0],
    ],
  );
  assert.deepEqual(
    [Object.keys(photos), settings.currencySymbol, settings.hoursPerDay],
    [[FORMAT_1_MANIFEST.photos[0]], 'Rs', 9],
  );
});

test('a format 2 backup restores to its known figures, in the schema of a fresh install', async () => {
  const services = await restored(FORMAT_2);
  const { books } = services.store.getState();
  const { photos, settings } = await everything(services);
  const siteId = settings.activeSiteId;
  const { workforce, material, other, received } = await books.dashboard.figures({ siteId });
  assert.deepEqual(
    [workforce, material, other, received],
    [21_893_33, 48_540_00, 9_750_50, 60_000_00],
  );
  const { workers, suppliers } = await books.dues.all();
  assert.deepEqual(
    [workers, suppliers],
    [
      { toPay: 0, advances: 24_806_67 },
      { toPay: 54_690_00, advances: 0 },
    ],
  );
  assert.equal((await books.cashBook.totals({ siteId })).balance, 6_299_50);
  assert.deepEqual([Object.keys(photos).length, settings.contractorName], [3, 'Neem Builders']);
});

test('the latest format’s fixture holds every kind of record', async () => {
  const services = await restored(FORMAT_2);
  const { rows } = await everything(services);
  const queues = ['restoreMarker', 'unposted', 'unworkedStock', 'unjudgedWorks'];
  assert.deepEqual(
    Object.keys(rows).filter((table) => !rows[table].length),
    queues,
  );
  const entries = Object.keys(SOURCES).flatMap((source) =>
    rows[source].map(({ seq }) => ({ source, seq })),
  );
  const described = await services.store.getState().books.read(describeEntries, entries);
  assert.deepEqual(new Set(described.map(({ kind }) => kind)), new Set(Object.keys(ENTRY_KINDS)));
});
