import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openNodeDriver } from '../../dev/node/sqlite.js';
import { createPlayer } from '../../dev/replay/player.js';
import { schema1 } from '../../src/db/format1.js';
import { createStatements } from '../../src/db/statements.js';
import { march } from '../support/books.js';
import { questionsOf } from '../support/khata.js';

/** Opens format 1 books that hold these entries. Those in one list were saved together. */
async function upgraded(...saves) {
  const driver = openNodeDriver();
  let moment = 0;
  const tx = createStatements(driver, { now: () => new Date((moment += 1000)) });
  await tx.exec(`${schema1}; PRAGMA user_version = 1`);
  const named = (id) => ({ id, name: id, nameKey: id });
  for (const id of ['neem', 'lake'])
    await tx.insert('sites', { ...named(id), budget: 0, startDate: march(1), status: 'active' });
  await tx.insert('suppliers', named('kaveri'));
  for (const entries of saves)
    await tx.insertEntries(
      'ledgerEntries',
      [entries].flat().map((entry) => ({ siteId: 'neem', supplierId: 'kaveri', ...entry })),
    );
  const { books, play } = await createPlayer(driver);
  await play({ do: 'today', date: march(14) });
  return books;
}

const entry = (id, type, day, rupees, more) => ({
  id,
  type,
  date: march(day),
  amount: rupees * 100,
  ...more,
});

test('a discount that format 1 left above its rest stands until a save lowers that rest', async () => {
  const books = await upgraded(
    entry('settled', 'bill', 1, 50_400),
    entry('later', 'bill', 9, 20_000),
    entry('paid', 'payment', 5, 50_000),
    entry('left', 'discount', 5, 20_400, { restOfId: 'paid' }),
  );
  const correcting = async (id, changes) =>
    questionsOf(books.khata.save, { ...(await books.khata.draft({ id })), ...changes });
  const discount = async () => (await books.khata.draft({ id: 'left' })).amount;
  assert.deepEqual(
    [await correcting('paid', { note: 'By cheque' }), await discount()],
    [[], '20,400'],
  );
  assert.deepEqual(await correcting('settled', { amount: '50,399' }), ['Lower the discount?']);
  assert.equal(await discount(), '399');
});

test('the shares of a format 1 payment find each other, and separate payments do not', async () => {
  const atLake = { siteId: 'lake' };
  const books = await upgraded(
    [entry('first', 'payment', 5, 100), entry('second', 'payment', 5, 200, atLake)],
    entry('alone', 'payment', 5, 300),
    entry('apart', 'payment', 5, 400, atLake),
  );
  const sharesOf = async (id) => (await books.khata.draft({ id })).shares.map((share) => share.id);
  assert.deepEqual([await sharesOf('first'), await sharesOf('alone')], [['second'], []]);
});
