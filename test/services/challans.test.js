import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shortBillRows } from '../../src/services/challans/breakdown.js';
import { rateJump, withSuggestions } from '../../src/services/challans/lastTerms.js';
import { receivedLessByLine } from '../../src/services/challans/lines.js';
import { groupPrice } from '../../src/services/challans/pending.js';
import { format1Phone } from '../support/backups.js';
import { agreed, allRows, edit, fullBooks, march, newBooks, oneLine } from '../support/books.js';

/** New books, with short ways to save a challan and to read what it did. */
async function challanBooks() {
  const start = await newBooks();
  const { books, here } = start;
  return {
    ...start,
    deliver: (typed) => books.challans.save(oneLine({ ...here, ...typed })),
    figures: (id) => books.challans.figures({ id }),
    listed: async (filter) => (await books.challans.list({ siteId: here.siteId, ...filter })).rows,
    onHand: async (materialId) => (await books.stock.summary({ ...here, materialId })).onHand,
    balance: async () => (await books.khata.page(here)).closing,
  };
}

const rowsOf = ({ lines }) => lines.map(({ label, amount }) => [label, amount]);

test('one paper is one row, whose lines add up to the bill', async () => {
  const { books, here, materialId, steelId, listed } = await challanBooks();
  await books.challans.save({
    ...here,
    challanNo: '771',
    lines: [
      { materialId: steelId, quantity: '620', rate: '58', gst: '18' },
      { materialId: steelId, quantity: '9', unit: 'quintal', rate: '5,700', gst: '18%' },
      { materialId, quantity: '10', rate: '380', amount: '3,750', gst: '28' },
    ],
    charges: '1,500',
    total: '1,09,266',
  });
  const [row, ...others] = (await books.khata.page(here)).rows;
  assert.deepEqual([row.detail, others], ['Steel, Cement (3 items) · Challan 771', []]);
  assert.deepEqual(rowsOf(row), [
    ['Steel, 620 kg × ₹58', 35_960_00],
    ['Steel, 9 quintals × ₹5,700', 51_300_00],
    ['Cement, 10 bags', 3_750_00],
    ['GST 18%', 15_706_80],
    ['GST 28%', 1_050_00],
    ['Freight and loading', 1_500_00],
    ['Round-off', -80],
  ]);
  assert.equal((await listed())[0].amount, 1_09_266_00);
});

test('each refusal lands on its own line, and nothing is saved', async () => {
  const { books, database, here, materialId, sandId, steelId } = await challanBooks();
  const rows = await allRows(database);
  const good = { materialId, quantity: '1', rate: '380' };
  const refused = (lines, fields, more) =>
    assert.rejects(books.challans.save({ ...here, lines: [good, ...lines], ...more }), { fields });
  await refused(
    [{ materialId: sandId, quantity: '1', unit: 'truck', gst: '180' }, { rate: '15k' }],
    {
      'lines.1.per': 'How many cft in one truck?',
      'lines.1.gst': 'GST is a percentage, up to 100',
      'lines.2.materialId': 'Choose a material',
      'lines.2.quantity': 'Enter a quantity',
      'lines.2.rate': 'Use digits only, with no letters or signs',
    },
  );
  await refused([{ materialId: steelId, quantity: '10,001', unit: 'tonne' }], {
    'lines.1.quantity': 'One quantity can be at most 1 crore',
  });
  await refused([{ materialId, quantity: '0.001', unit: 'kg', per: '50', inverted: true }], {
    'lines.1.quantity': 'That is too little to keep in bags',
  });
  await refused([{ materialId, quantity: '1,00,00,000', rate: '10,00,00,00,000' }], {
    'lines.1.amount': 'One amount can be at most 1,000 crore',
  });
  await refused([{ ...good, rate: '10,00,00,00,000' }], {
    total: 'One amount can be at most 1,000 crore',
  });
  await refused(
    [{ ...good, rate: '' }],
    { 'lines.1.rate': 'A cash purchase needs a rate or an amount' },
    { source: 'cash' },
  );
  const ofLength = (length) => books.challans.save({ ...here, lines: Array(length).fill(good) });
  await assert.rejects(ofLength(51), /at most 50 lines/);
  await assert.rejects(ofLength(0), /at least one item/);
  assert.deepEqual(await allRows(database), rows);
  await ofLength(50);
});

test('units of one family convert by themselves, and a material kept in trucks takes cft', async () => {
  const { books, deliver, onHand } = await challanBooks();
  const stockFrom = async (unit, typed) => {
    const materialId = await books.materials.save({ name: `In ${unit}`, unit });
    const id = await deliver({ materialId, ...typed });
    await edit(books.challans, id, {});
    return onHand(materialId);
  };
  assert.equal(await stockFrom('tonne', { quantity: '9', unit: 'quintal' }), 900);
  assert.equal(await stockFrom('cum', { quantity: '1', unit: 'brass' }), 2832);
  assert.equal(await stockFrom('thousand', { quantity: '2,500', unit: 'piece' }), 2500);
  assert.equal(await stockFrom('bag', { quantity: '2', unit: 'tonne', per: '20' }), 40_000);

  const materialId = await books.materials.save({ name: 'Murum', unit: 'truck' });
  const load = { materialId, quantity: '900', unit: 'cft' };
  await assert.rejects(deliver(load), /How many cft in one truck\?/);
  await edit(books.challans, await deliver({ ...load, per: '300', inverted: true }), {});
  assert.equal(await onHand(materialId), 3000);
});

test('a line keeps its place and its "Received less" when others are added, moved or removed', async () => {
  const { books, here, materialId, steelId, balance } = await challanBooks();
  const bags = (quantity, rate) => ({ materialId, quantity, rate });
  const id = await books.challans.save({
    ...here,
    lines: [
      bags('10', '300'),
      bags('20', '400'),
      { materialId: steelId, quantity: '5', rate: '60' },
    ],
  });
  const [first, second] = (await books.challans.draft({ id })).lines;
  const later = await books.challans.save({ ...here, lines: [bags('7', '300')] });
  await books.returns.save({ deliveryId: second.id, quantity: '2' });

  await edit(books.challans, id, { lines: [bags('30', '100'), { ...second, rate: '500' }, first] });
  const lines = await books.read(receivedLessByLine, { id });
  assert.deepEqual(
    lines.map(({ value, less }) => [value, ...less.map(({ amount }) => amount)]),
    [[3_000_00], [10_000_00, 1_000_00], [3_000_00]],
  );
  const { rows } = await books.stock.register(here);
  assert.deepEqual(
    rows.map(({ quantity }) => quantity).reverse(),
    [30_000, 20_000, 10_000, 7000, 2000],
  );
  await books.challans.remove({ id: later });

  const without = { ...(await books.challans.draft({ id })), lines: [first] };
  await assert.rejects(books.challans.save(without), { code: 'receivedLessGoes' });
  await agreed(books.challans.save, without);
  assert.equal(await balance(), 3_000_00);
});

test('a lump sum needs no rate, and a typed sum is asked about once its quantity changes', async () => {
  const { books, deliver, figures } = await challanBooks();
  async function doubled(typed, lineChanges) {
    const id = await deliver({ quantity: '100', ...typed });
    const draft = await books.challans.draft({ id });
    await books.challans.save({ ...draft, date: march(13) });
    const lines = [{ ...draft.lines[0], quantity: '200', ...lineChanges }];
    return async (...confirmed) =>
      (await figures(await books.challans.save({ ...draft, lines, confirmed }))).bill;
  }
  for (const [name, code] of [
    ['amount', 'typedAmount0'],
    ['total', 'typedTotal'],
  ]) {
    const billAfter = await doubled({ rate: '380', [name]: '37,500' });
    await assert.rejects(billAfter(), { code, message: /₹37,500 .* It works out to ₹76,000/ });
    assert.equal(await billAfter(`${code}=keep`), 37_500_00);
    assert.equal(await billAfter(`${code}=workOut`), 76_000_00);

    const lumpAfter = await doubled({ [name]: '8,000' });
    await assert.rejects(lumpAfter(), { code, action: 'Keep ₹8,000' });
    assert.equal(await lumpAfter(code), 8_000_00);
  }
  const retyped = await doubled({ amount: '8,000' }, { amount: '16,000' });
  assert.equal(await retyped(), 16_000_00);
});

test('a rate of 0, a date before the site and a repeated number are asked about once', async () => {
  const { books, deliver, lakeId, raoId } = await challanBooks();
  const usual = { quantity: '1', rate: '380' };
  await deliver({ ...usual, challanNo: '12/3' });
  await deliver({ ...usual, challanNo: '12/3', supplierId: raoId });
  for (const [slip, message] of [
    [{ rate: '0' }, /Cement would be entered as free/],
    [{ date: '2025-10-31' }, /before Neem Villa began/],
    [{ challanNo: ' १२/३ ', siteId: lakeId }, /already entered at Neem Villa on 14 Mar 2026/],
  ]) {
    await assert.rejects(deliver({ ...usual, ...slip }), { name: 'Warning', message });
    const id = await agreed(deliver, { ...usual, ...slip });
    await books.challans.save({ ...(await books.challans.draft({ id })), note: 'Checked' });
  }
});

test('"Paid now" goes when the source changes, and a deleted challan asks about it', async () => {
  const { books, deliver, balance, figures, supplierId } = await challanBooks();
  const paid = { quantity: '10', rate: '380', paidNow: '1,000' };
  const id = await deliver(paid);
  const fromClient = { ...(await books.challans.draft({ id })), source: 'client' };
  await assert.rejects(books.challans.save(fromClient), { code: 'paidNowGoes' });
  await agreed(books.challans.save, fromClient);
  assert.deepEqual(await figures(id), { bill: 0, values: [0], pending: false });
  assert.equal(await balance(), 0);
  await edit(books.challans, id, { source: 'supplier', supplierId });
  assert.equal(await balance(), 3_800_00);

  await books.challans.remove({ id: await deliver(paid), confirmed: ['paidNow=delete'] });
  assert.equal(await balance(), 3_800_00);
  await agreed(books.challans.remove, { id: await deliver(paid) });
  assert.equal(await balance(), 2_800_00);
});

test('pending rates are filled in by material, with a load’s own rate where it differs', async () => {
  const { books, here, siteId, sandId, raoId, deliver, listed } = await challanBooks();
  await deliver({ quantity: '1', rate: '300', gst: '28' });
  for (const quantity of ['10', '20', '30']) await deliver({ quantity });
  await deliver({ materialId: sandId, quantity: '100', charges: '500' });
  await deliver({ supplierId: raoId, quantity: '5' });
  assert.equal(await books.challans.pendingCount({ siteId }), 5);

  const { pending, groups, ...form } = await books.challans.pendingRates(here);
  assert.deepEqual(
    pending.map(({ materialName, quantity }, at) => [materialName, quantity, groups[at].gst]),
    [
      ['Cement', 60_000, '28'],
      ['Sand', 100_000, ''],
    ],
  );
  const fill = (rate, more) =>
    books.challans.fillRates({ ...form, groups: [{ ...groups[0], rate }, groups[1]], ...more });
  await assert.rejects(fill(''), /Enter at least one rate/);
  await assert.rejects(fill('1.234'), {
    fields: { 'groups.0.rate': 'Money takes at most two decimals' },
  });
  const ownRates = { [groups[0].lineIds[2]]: '310' };
  assert.equal(groupPrice(pending[0], { ...groups[0], rate: '300' }, ownRates), 23_424_00);
  await fill('300', { ownRates });
  assert.equal(await books.challans.pendingCount(here), 1);
  const rows = await listed({ search: 'Kaveri' });
  assert.deepEqual(
    rows.map(({ amount }) => amount),
    [500_00, 11_904_00, 7_680_00, 3_840_00, 384_00],
  );
  assert.deepEqual(rowsOf(rows[0]), [
    ['Sand, 100 cft', 0],
    ['Freight and loading', 500_00],
  ]);
});

test('a new line takes the supplier’s last terms, and a rate over 10% from them is pointed out', async () => {
  const { books, lakeId, sandId, supplierId, raoId, deliver } = await challanBooks();
  const truck = { materialId: sandId, quantity: '1', unit: 'truck', per: '300' };
  await deliver({ ...truck, supplierId: raoId, per: '250', rate: '9,000' });
  await deliver({ ...truck, rate: '15,000', gst: '5' });
  await deliver(truck);
  await deliver({ ...truck, source: 'cash', rate: '20,000' });
  assert.equal(
    await books.challans.lastSupplier({ siteId: lakeId, materialId: sandId }),
    supplierId,
  );
  const earlier = (await books.challans.lastLines({ supplierId, materialIds: [sandId] }))[sandId];
  const suggested = (line) => {
    const { unit, per, rate, gst } = withSuggestions(line, { unit: 'cft' }, earlier);
    return [unit, per, rate, gst];
  };
  assert.deepEqual(suggested({}), ['truck', '300', '15,000', '5']);
  assert.deepEqual(suggested({ unit: 'brass' }), ['brass', undefined, '', '5']);
  assert.deepEqual(suggested({ amount: '9,000', gst: '' }), ['truck', '300', '', '']);

  const byCft = (rate) => rateJump(rate, { perNumerator: 1, perDenominator: 1 }, earlier)?.percent;
  assert.deepEqual(['55', '45', '', '55.10', '40'].map(byCft), [
    undefined,
    undefined,
    undefined,
    '10.2%',
    '20%',
  ]);
});

test('the list finds a challan by its supplier, source, number or any of its materials', async () => {
  const { books, siteId, lakeId, materialId } = await fullBooks();
  const found = async (filter) =>
    (await books.challans.list({ siteId, ...filter })).rows.map(({ goods }) => goods);
  assert.deepEqual(await found({ search: 'RAO  &' }), ['Sand, 1 truck']);
  assert.deepEqual(await found({ search: '12/' }), ['Cement, 100 bags']);
  assert.deepEqual(await found({ materialId }), ['Cement, 100 bags']);
  assert.deepEqual(await found({ siteId: lakeId, search: 'cash' }), ['Binding wire (2 items)']);
  assert.deepEqual(await found({ search: "%' --" }), []);
});

test('the list gathers a long challan’s last items, and still adds up', async () => {
  const { books, here, materialId, listed } = await challanBooks();
  const lines = Array(8).fill({ materialId, quantity: '1', rate: '100' });
  await books.challans.save({ ...here, lines, charges: '50' });
  const [challan] = await listed({ materialId });
  assert.deepEqual(rowsOf({ lines: shortBillRows(challan) }).slice(3), [
    ['Cement, 1 bag × ₹100', 100_00],
    ['4 more items', 400_00],
    ['Freight and loading', 50_00],
  ]);
  assert.equal((await listed({ materialId })).length, 1);
});

test('a line added to a challan stays on its side of that day’s counts', async () => {
  const { books, here, materialId, steelId, deliver, onHand } = await challanBooks();
  for (const each of [materialId, steelId])
    await deliver({ materialId: each, quantity: '1', date: march(1) });
  const earlier = await deliver({ quantity: '10' });
  await books.counts.save({ ...here, quantity: '16' });
  await books.counts.save({ ...here, materialId: steelId, quantity: '6' });
  const later = await deliver({ quantity: '100' });
  async function onHandAfterAddingTo(id) {
    const forgotten = [materialId, steelId].map((each) => ({ materialId: each, quantity: '5' }));
    const { lines } = await books.challans.draft({ id });
    await edit(books.challans, id, { lines: [...lines, ...forgotten] });
    return [await onHand(materialId), await onHand(steelId)];
  }
  assert.deepEqual(await onHandAfterAddingTo(earlier), [116_000, 6000]);
  assert.deepEqual(await onHandAfterAddingTo(later), [121_000, 11_000]);
});

test('a format-1 delivery saves again unchanged, with no question', async () => {
  const { books } = (await (await format1Phone()).start()).store.getState();
  const upgraded = await books.read((tx) => tx.all('SELECT id FROM challans'));
  assert.ok(upgraded.length > 1);
  for (const challan of upgraded) {
    const state = () =>
      Promise.all([books.challans.draft(challan), books.challans.figures(challan)]);
    const before = await state();
    await books.challans.save(before[0]);
    assert.deepEqual(await state(), before);
  }
});
