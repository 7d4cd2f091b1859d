import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { billRows } from '../../src/services/challans/breakdown.js';
import { receivedLessByLine } from '../../src/services/challans/lines.js';
import { peekChallan } from '../../src/services/challans/typed.js';
import { moneyText } from '../../src/utils/money.js';
import { sumOf } from '../../src/utils/numbers.js';
import { quantityText } from '../../src/utils/quantity.js';
import { agreed, edit, march, newBooks, rupees } from '../support/books.js';

const money = (max) => fc.integer({ min: 0, max }).map(moneyText);
const orEmpty = (arbitrary, freq) => fc.option(arbitrary, { nil: '', freq });

function challansIn({ materialId, steelId, sandId, supplierId, raoId }) {
  const goods = fc.constantFrom(
    { materialId },
    { materialId: steelId },
    { materialId: steelId, unit: 'quintal' },
    { materialId: sandId, unit: 'cum' },
    { materialId: sandId, unit: 'truck', per: '312.5' },
  );
  const terms = fc.record({
    quantity: fc.integer({ min: 1000, max: 900_000 }).map(quantityText),
    rate: orEmpty(money(20_000_00), 4),
    amount: fc.oneof(fc.constant(''), fc.constant(''), money(90_000_00)),
    gst: fc.constantFrom('', '5', '18', '0.25'),
  });
  const line = fc.tuple(goods, terms).map(([what, price]) => ({ ...what, ...price }));
  return fc
    .noBias(
      fc.record({
        source: fc.constantFrom('supplier', 'supplier', 'cash', 'client'),
        supplierId: fc.constantFrom(supplierId, raoId),
        date: fc.integer({ min: 1, max: 14 }).map(march),
        lines: fc.array(line, { minLength: 1, maxLength: 5 }),
        charges: orEmpty(money(3_000_00), 2),
        total: orEmpty(money(50_00_000_00), 2),
        paidNow: orEmpty(money(9_000_00), 2),
      }),
    )
    .filter(
      ({ source, total, lines }) =>
        source !== 'cash' || total !== '' || lines.every(({ rate, amount }) => rate || amount),
    );
}

test('values and printed rows add up to the bill, and each value is within a paisa of its share', async () => {
  const start = await newBooks();
  const materials = await start.books.materials.list();
  let shared = 0;
  const addsUp = fc.property(challansIn(start), (typed) => {
    const challan = peekChallan(typed, materials);
    const { bill, lines, unshared } = challan;
    assert.equal(sumOf(billRows(challan, rupees), 'amount'), bill);
    assert.equal(sumOf(lines, 'value') + unshared, bill);
    if (lines.some(({ price }) => price === null))
      return lines.forEach(({ value, price }) => assert.equal(value, price ?? 0));
    shared += 1;
    assert.equal(unshared, 0);
    for (const { value, price } of lines)
      assert.ok(Math.abs(value - (bill * price) / sumOf(lines, 'price')) < 1);
  });
  fc.assert(addsUp, { seed: 16, numRuns: 1000 });
  assert.ok(shared > 400 && shared < 900, `${shared} were shared`);
});

/** All that a site's one challan has done to the books, with no ids. */
async function outcomeAt(books, siteId, id) {
  const lines = await books.read(receivedLessByLine, { id });
  const table = (sql) => books.read((tx) => tx.all(sql, { siteId }));
  return {
    ...(await books.challans.figures({ id })),
    lines: lines.map((line) => ({
      ...line,
      id: 0,
      challanId: 0,
      less: sumOf(line.less, 'amount'),
    })),
    stock: await table(
      `SELECT materialId, kind, quantity, amount, date, supplierId FROM stockEntries
       WHERE siteId = :siteId ORDER BY 1, 2, 3, 4`,
    ),
    postings: await table(
      `SELECT source, item, cost, postings.owed, cash, date, supplierId
       FROM accounts JOIN postings ON account = number WHERE siteId = :siteId ORDER BY 1, 2, 3, 4`,
    ),
  };
}

test('a challan reached through wrong entries and corrections equals one entered right', async () => {
  const start = await newBooks();
  const { books } = start;
  let sites = 0;

  /** In each version, the line at `short` is the one that came a unit short. */
  async function enter([first, ...corrections], short) {
    const siteId = await books.sites.save({ name: `Site ${(sites += 1)}`, startDate: march(1) });
    const id = await agreed(books.challans.save, { ...first, siteId });
    const lineIds = async () => (await books.challans.draft({ id })).lines.map((line) => line.id);
    const deliveryId = (await lineIds())[short % first.lines.length];
    await agreed(books.returns.save, { deliveryId, quantity: '1' });
    for (const version of corrections) {
      const spare = (await lineIds()).filter((lineId) => lineId !== deliveryId);
      const lines = version.lines.map((line, at, { length }) => ({
        ...line,
        id: at === short % length ? deliveryId : spare.pop(),
      }));
      await edit(books.challans, id, { ...version, lines });
    }
    return outcomeAt(books, siteId, id);
  }

  const versions = fc.array(challansIn(start), { minLength: 2, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(versions, fc.nat(59), async (tries, short) =>
      assert.deepEqual(await enter(tries, short), await enter(tries.slice(-1), short)),
    ),
    { seed: 13, numRuns: 25, endOnFailure: true },
  );
});
