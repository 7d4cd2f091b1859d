import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openNodeDriver } from '../../dev/node/sqlite.js';
import { createPlayer } from '../../dev/replay/player.js';
import { schema1 } from '../../src/db/format1.js';
import { createStatements } from '../../src/db/statements.js';
import { edit, editLine, march } from '../support/books.js';

const REGISTER = { siteId: 'neem', materialId: '00000000-0000-4000-8000-000000000001' };
const supplierId = 'shop';

// [id, day, place, kind, bags, rupees, more]. More went back to the shop than it delivered.
const ENTRIES = [
  ['first', 1, 1, 'count', 50, null],
  ['load', 1, 2, 'delivery', 10, 3800, { supplierId }],
  ['less', 1, 2, 'return', 2, 760, { supplierId, deliveryId: 'load' }],
  ['torn', 1, 2, 'return', 1, 100, { supplierId, deliveryId: 'load' }],
  ['back', 2, 0, 'return', 30, 900, { supplierId }],
  ['lorry', 3, 0, 'transferOut', 5, 1234, { transferId: 'trip' }],
  ['second', 4, 1, 'count', 20, null],
];

async function format1Stock(entries) {
  const driver = openNodeDriver();
  const tx = createStatements(driver, { now: () => new Date(), newId: randomUUID });
  await tx.exec(`${schema1} PRAGMA user_version = 1;`);
  const named = (id) => ({ id, name: id, nameKey: id });
  await tx.insert('sites', { ...named('neem'), budget: 0, startDate: march(1), status: 'active' });
  await tx.insert('suppliers', named(supplierId));
  for (const [id, day, place, kind, bags, rupees, more] of entries) {
    const shared = { siteId: 'neem', date: march(day), amount: rupees && rupees * 100 };
    const entry = { ...REGISTER, ...shared, ...more, id, place, kind, quantity: bags * 1000 };
    await tx.insertEntries('stockEntries', [entry]);
    const type = { delivery: 'bill', return: 'return' }[kind];
    if (type)
      await tx.insertEntries('ledgerEntries', [{ ...shared, supplierId, type, stockEntryId: id }]);
  }
  await tx.insert('deliveries', {
    id: 'load',
    typedQuantity: 10_000,
    unit: 'bag',
    unitRate: 380_00,
    perNumerator: 1,
    perDenominator: 1,
  });
  return driver;
}

test('format-1 stock keeps its opening stock and its values, and stays editable', async () => {
  const { books, play } = await createPlayer(await format1Stock(ENTRIES));
  await play({ do: 'today', date: march(14) });
  const column = async (name) =>
    (await books.stock.register(REGISTER)).rows.map((row) => row[name]).reverse();
  assert.deepEqual(
    await column('level'),
    [50, 60, 58, 57, 27, 22, 20].map((bags) => bags * 1000),
  );
  assert.deepEqual(await column('amount'), [0, 3800_00, 760_00, 100_00, 900_00, 1234_00, null]);
  const { opening, surplus, short, loss } = await books.stock.summary(REGISTER);
  assert.deepEqual([opening, surplus, short, loss], [50_000, 0, 2000, 760_00]);

  await editLine(books, 'load', { rate: '330' });
  await edit(books.returns, 'back', { quantity: '29' });
  assert.deepEqual(await column('amount'), [0, 3300_00, 660_00, 100_00, 900_00, 1234_00, null]);
  await assert.rejects(edit(books.returns, 'back', { quantity: '30' }), /cannot go back/);
});

test('an older challan that format 1 set against opening stock shows a loss no more', async () => {
  const { books } = await createPlayer(
    await format1Stock([
      ['first', 2, 1, 'count', 4, null],
      ['load', 1, 0, 'delivery', 10, 3800, { supplierId }],
      ['morning', 2, 0, 'use', 5, null],
      ['evening', 2, 2, 'use', 1, null],
    ]),
  );
  const { short, loss, onHand } = await books.stock.summary(REGISTER);
  assert.deepEqual([short, loss, onHand], [0, 0, 3000]);
});

test('format-1 purposes become works, and the purpose of a waste alone its cause', async () => {
  const consumed = [
    ['use', 4, 'Floor 1 slab'],
    ['use', 5, 'floor 1 slab'],
    ['waste', 1, 'floor 1 slab'],
    ['use', 2, 'छत'],
    ['waste', 3, 'Rain'],
    ['use', 1, null],
  ].map(([kind, bags, purpose], index) => {
    const more = { purpose, purposeKey: purpose && purpose.toLowerCase() };
    return [`use${index}`, 5 + index, 0, kind, bags, null, more];
  });
  const { books, play } = await createPlayer(await format1Stock([...ENTRIES, ...consumed]));
  await play({ do: 'today', date: march(14) });
  const { rows: works } = await books.works.list(REGISTER);
  assert.deepEqual(
    works.map(({ name, lines: [{ used, wasted }] }) => [name, used, wasted]),
    [
      ['छत', 2000, 0],
      ['Floor 1 slab', 9000, 1000],
    ],
  );
  const { rows } = await books.stock.register(REGISTER);
  assert.deepEqual(
    rows.slice(0, 3).map(({ workName, cause }) => [workName, cause]),
    [
      [null, null],
      [null, 'Rain'],
      ['छत', null],
    ],
  );

  const [[{ id: typeId }], [, { id }]] = [await books.workTypes.list(), works];
  await edit(books.works, id, { typeId, size: '1' });
  const use = { ...REGISTER, date: march(14), quantity: '1' };
  await books.consumption.save({ ...use, workName: 'Floor1 slab' });
  assert.equal((await books.works.figures({ id })).excessValue, 760_00);
});
