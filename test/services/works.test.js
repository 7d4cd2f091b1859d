import assert from 'node:assert/strict';
import { test } from 'node:test';
import { againstWords, normSource } from '../../src/reports/workWording.js';
import { allRows, edit, editLine } from '../support/books.js';
import { stockBooks } from '../support/stockBooks.js';

/** 400 bags at ₹380, and a way to add a work of concrete 1:1.5:3, which takes 8 bags a cum. */
async function workBooks() {
  const start = await stockBooks();
  const { books, siteId, deliver } = start;
  const types = await books.workTypes.list();
  const [concrete, plaster] = [types[0].id, types.at(-1).id];
  return {
    ...start,
    concrete,
    plaster,
    challanId: await deliver(1, 400, '380'),
    addWork: (name, size) => books.works.save({ siteId, name, typeId: concrete, ...size }),
    async took(id, materialId = start.materialId) {
      const { lines } = await books.works.figures({ id });
      const { used, expected, excess, value, flagged } = lines.find(
        ({ material }) => material.id === materialId,
      );
      return [used, expected, excess, value, flagged];
    },
    listed: async (input) =>
      (await books.works.list({ siteId, ...input })).rows.map(({ name }) => name),
  };
}

test('a padded use is flagged apart from loss, and follows its rate, size and norm', async () => {
  const { books, materialId, concrete, challanId, addWork, consume, took, figures } =
    await workBooks();
  const workId = await addWork('Slab', { size: '17.125' });
  const useId = await consume(3, 168, { workId });
  assert.deepEqual(await took(workId), [168_000, 137_000, 31_000, 11_780_00, true]);
  assert.deepEqual(await figures({ loss: 0 }), { loss: 0 });

  await editLine(books, challanId, { rate: '330' });
  assert.deepEqual(await took(workId), [168_000, 137_000, 31_000, 10_230_00, true]);
  await edit(books.works, workId, { size: '20' });
  assert.deepEqual(await took(workId), [168_000, 160_000, 8000, 2640_00, false]);
  await edit(books.workTypes, concrete, { lines: { [materialId]: { quantity: '7.5' } } });
  assert.deepEqual(await took(workId), [168_000, 150_000, 18_000, 5940_00, true]);
  await edit(books.consumption, useId, { wasted: true });
  assert.deepEqual(await took(workId), [0, 150_000, 0, 0, false]);
});

test('a size being typed says what to order, beside what is on hand', async () => {
  const { books, siteId, concrete, consume } = await workBooks();
  await consume(2, 350);
  const sides = { unit: 'sqft', bySides: true, length: '३०', breadth: ' 30', thickness: '4' };
  const { extent, lines } = await books.works.estimate({ siteId, typeId: concrete, ...sides });
  assert.deepEqual(extent, { unit: 'cft', quantity: 300_000 });
  assert.deepEqual(
    lines.map((line) => [line.material.name, line.expected, line.onHand, line.toOrder]),
    [
      ['Cement', 67_960, 50_000, 18_000],
      ['Sand', 129_125, 0, 130_000],
      ['Gravel', 254_851, 0, 255_000],
    ],
  );
});

test('an estimate is shown rounded, unless that would hide or invent an excess', () => {
  const words = (unit, used, expected) =>
    againstWords({ material: { unit }, used, expected, excess: Math.max(0, used - expected) });
  assert.equal(words('bag', 200_000, 181_794), '200 of 181.8 bags · 18.2 over');
  assert.equal(words('piece', 560_000, 675_356), '560 of 676 pieces');
  assert.equal(words('bag', 182_000, 181_980), '182 of 181.98 bags · 0.02 over');
  assert.equal(words('cft', 602_010, 602_040), '602.01 of 602.04 cft');
});

test('a size of the wrong kind is refused under its own field', async () => {
  const { plaster, addWork, listed } = await workBooks();
  const area = { size: '900', unit: 'sqft' };
  for (const [size, name, message] of [
    [area, 'thickness', /goes by volume. Give a thickness/],
    [{ ...area, typeId: plaster, thickness: '1' }, 'thickness', /goes by area. Leave the thick/],
    [{ ...area, typeId: plaster, unit: 'cft' }, 'unit', /goes by area. Give its size in sq m/],
    [{ unit: 'sqft', bySides: true, length: '30' }, 'breadth', /Enter the breadth too/],
    [{ size: '62,50' }, 'size', /comma/],
    [{ unit: 'sqm', bySides: true, length: '9000', breadth: '9000' }, 'length', /1 crore/],
  ]) {
    await assert.rejects(addWork('Slab', size), ({ fields }) => message.test(fields[name]));
  }
  assert.deepEqual(await listed(), []);
});

test('a day’s use saves all or none, and marks each material that falls short', async () => {
  const { books, database, here, materialId, steelId, sandId, count, listed } = await workBooks();
  await count(1, 50, { materialId: steelId });
  await count(1, 70, { materialId: sandId });
  const saveDay = (...quantities) =>
    books.consumption.saveAll({
      ...here,
      workName: 'Porch',
      lines: Object.fromEntries(
        [materialId, steelId, sandId].map((id, at) => [id, { quantity: quantities[at] }]),
      ),
    });
  const before = await allRows(database);
  await assert.rejects(saveDay('10', '51', '71'), {
    fields: {
      [`lines.${steelId}.quantity`]: 'Only 50 kg on hand',
      [`lines.${sandId}.quantity`]: 'Only 70 cft on hand',
    },
  });
  await assert.rejects(saveDay('', '0'), /beside at least one material/);
  assert.deepEqual(await allRows(database), before);

  await saveDay('10', '', '70');
  const { rows } = await books.stock.overview(here);
  assert.deepEqual(
    rows.map(({ onHand }) => onHand),
    [390_000, 50_000, 0],
  );
  assert.deepEqual(await listed(), ['Porch']);
});

test('works are listed worst first, or by their latest use', async () => {
  const { addWork, consume, listed } = await workBooks();
  for (const [day, name, size, bags] of [
    [2, 'Stairs', '1', 10],
    [3, 'Raft', '20', 167],
    [4, 'Lintel', '1', 12],
    [5, 'Sill', '1', 8],
  ]) {
    await consume(day, bags, { workId: await addWork(name, { size }) });
  }
  assert.deepEqual(await listed(), ['Lintel', 'Stairs', 'Raft', 'Sill']);
  assert.deepEqual(await listed({ order: 'latest', search: ' S' }), ['Sill', 'Stairs']);
});

test('a typed name finds its work, and a misspelt one can be joined to it', async () => {
  const { books, siteId, lakeId, addWork, consume, took, listed } = await workBooks();
  const workId = await addWork('Floor 1 slab', { size: '1' });
  await consume(2, 5, { workName: ' floor १  SLAB' });
  await consume(3, 4, { workName: 'Flor 1 slab' });
  await assert.rejects(consume(3, 1, { siteId: lakeId, workId }), /a work of another site/);

  const [{ id }] = await books.works.offered({ siteId, search: 'flor' });
  const renamed = { ...(await books.works.draft({ id })), name: 'Floor 1 slab' };
  await assert.rejects(books.works.save(renamed), /already has a work called Floor 1 slab/);
  await books.works.save({ ...renamed, confirmed: ['namesake=join'] });
  assert.deepEqual(await listed(), ['Floor 1 slab']);
  assert.deepEqual(await took(id), [9000, 8000, 1000, 380_00, true]);
});

test('any material can have a norm, and each norm names its source', async () => {
  const { books, concrete, steelId, sandId, addWork, count, consume, took } = await workBooks();
  const workId = await addWork('Slab', { size: '2' });
  await count(1, 500, { materialId: steelId, rate: '60' });
  await consume(2, 200, { materialId: steelId, workId });
  const { lines } = await books.workTypes.draft({ id: concrete });
  await edit(books.workTypes, concrete, {
    source: 'Mix design',
    lines: { ...lines, [steelId]: { quantity: '80' }, [sandId]: { quantity: '16' } },
  });
  assert.deepEqual(await took(workId, steelId), [200_000, 160_000, 40_000, 2400_00, true]);
  const [type] = await books.workTypes.list();
  assert.deepEqual(
    type.norms.map((norm) => normSource(norm, type)),
    [
      'CPWD’s Delhi Schedule of Rates, in 50 kg bags',
      'Mix design',
      'Mix design · Sahul’s was 15.2',
      'A usual estimating figure',
    ],
  );
  await assert.rejects(edit(books.workTypes, concrete, { unit: 'sqm' }), /must go by volume/);
  await assert.rejects(books.workTypes.remove({ id: concrete }), /is the type of a work/);
});

test('a norm follows its material to a unit that converts, and is dropped for any other', async () => {
  const { books, sandId, addWork, took } = await workBooks();
  const id = await addWork('Slab', { size: '10' });
  await edit(books.materials, sandId, { unit: 'brass' });
  assert.deepEqual(await took(id, sandId), [0, 1520, 0, 0, false]);

  const inTrucks = { id: sandId, name: 'Sand', unit: 'truck' };
  await assert.rejects(books.materials.save(inTrucks), /cannot turn brass into trucks/);
  await edit(books.materials, sandId, inTrucks);
  assert.deepEqual(
    (await books.works.figures({ id })).lines.map(({ material }) => material.name),
    ['Cement', 'Gravel'],
  );
});
