import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fillWithSample, SAMPLES } from '../../dev/samples/index.js';
import { together } from '../../src/utils/together.js';
import { allRows, fullBooks, newBooks } from '../support/books.js';
import { createPhone } from '../support/phone.js';

test('every table is strict, and the schema refuses what the services would', async () => {
  const { database } = await fullBooks();
  const loose = await database.read((tx) =>
    tx.all("SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite%'"),
  );
  assert.deepEqual(loose, []);
  const breaches = [
    ['UPDATE expenses SET amount = 1.5', /cannot store REAL/],
    ['DELETE FROM workers', /FOREIGN KEY/],
    ["UPDATE attendance SET date = '2026-03-02'", /UNIQUE/],
    ["UPDATE attendance SET status = 'absent'", /CHECK/],
  ];
  for (const [sql, error] of breaches)
    await assert.rejects(
      database.write((tx) => tx.run(sql)),
      error,
    );
});

test('reads run side by side, and a save waits for those before it and holds back those after', async () => {
  const { database } = await newBooks();
  const steps = [];
  const noted = (name) => async () => {
    steps.push(`${name} starts`);
    await nextTurn();
    steps.push(`${name} ends`);
  };
  await Promise.all([
    database.read(noted('A')),
    database.read(noted('B')),
    database.write(noted('save')),
    database.read(noted('C')),
  ]);
  assert.equal(
    steps.join(', '),
    'A starts, B starts, A ends, B ends, save starts, save ends, C starts, C ends',
  );
});

test('reads asked together keep their places, and a failure waits for the rest', async () => {
  assert.deepEqual(await together([nextTurn(1), 2]), [1, 2]);
  assert.deepEqual(await together({ late: nextTurn(1), known: null }), { late: 1, known: null });
  let hasEnded = false;
  const slow = nextTurn().then(() => (hasEnded = true));
  await assert.rejects(together([Promise.reject(new Error('Gone')), slow]), /Gone/);
  assert.ok(hasEnded);
});

test('a newer or an unreadable database is reported and left byte for byte', async () => {
  const { phone, database } = await newBooks();
  const { path } = phone.device.sqlite;
  await database.write((tx) => tx.exec('PRAGMA user_version = 3'));
  for (const [bytes, failure] of [
    [readFileSync(path), /format 3/],
    [Buffer.from('not a database '.repeat(99)), /not a database/],
  ]) {
    writeFileSync(path, bytes);
    const { store } = await phone.start();
    assert.match(store.getState().failure.message, failure);
    assert.deepEqual(readFileSync(path), bytes);
  }
});

test('the sample fills only empty books, with books that keep the rules', async () => {
  const services = await createPhone().start();
  const { books } = services.store.getState();
  assert.equal(await fillWithSample(services, SAMPLES.usual), true);
  const sites = await books.sites.list();
  const siteId = sites[0].id;
  assert.deepEqual(
    [
      sites.length,
      (await books.workers.list({ siteId })).length,
      (await books.suppliers.names()).length,
    ],
    [3, 45, 10],
  );
  const lowest = await books.read((tx) => tx.value('SELECT min(level) FROM stockEntries'));
  assert.ok(lowest >= 0);

  const used = await newBooks();
  const before = await allRows(used.database);
  assert.equal(await fillWithSample(used.services, SAMPLES.usual), false);
  assert.deepEqual(await allRows(used.database), before);
});

test('the replay prints a line for each step, keeps its database, and stops on a broken step', async () => {
  const phone = createPhone();
  const { path } = phone.device.sqlite;
  const output = execFileSync(
    process.execPath,
    ['dev/replay.js', 'test/cases/acceptance.jsonl', '--db', path],
    { encoding: 'utf8' },
  );
  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.equal(lines.filter(({ ms }) => ms >= 0).length, 32);
  assert.equal(lines.at(-1).total, 4291000);
  assert.equal((await (await phone.start()).store.getState().books.sites.list()).length, 2);

  writeFileSync(`${path}.jsonl`, '{"do":"dance"}');
  assert.equal(spawnSync(process.execPath, ['dev/replay.js', `${path}.jsonl`]).status, 1);
});
