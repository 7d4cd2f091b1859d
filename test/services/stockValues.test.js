import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agreed, edit, editLine, march } from '../support/books.js';
import { stockBooks } from '../support/stockBooks.js';

const balanceOf = async ({ books, here }, supplierId = here.supplierId) =>
  (await books.khata.page({ ...here, supplierId })).closing;

test('a short load, a return and a transfer follow a corrected rate, date and supplier', async () => {
  const start = await stockBooks();
  const { books, raoId, lakeId, deliver, sendBack, transfer, lineOf, values } = start;
  const load = await deliver(2, 100, '380');
  const lessId = await sendBack(9, 2, { deliveryId: await lineOf(load) });
  await sendBack(3, 10);
  await transfer(4, 20);
  await editLine(books, load, { rate: '330' }, { date: march(1), supplierId: raoId });
  assert.deepEqual(await values(), [33_000_00, 660_00, 3300_00, 6600_00]);
  assert.deepEqual(await values({ siteId: lakeId }), [6600_00]);
  assert.deepEqual([await balanceOf(start), await balanceOf(start, raoId)], [0, 29_040_00]);
  assert.equal((await books.returns.draft({ id: lessId })).date, march(1));
  await assert.rejects(edit(books.returns, lessId, { quantity: '101' }), {
    message: '101 bags received less is more than the delivery of 100 bags',
  });
  await assert.rejects(editLine(books, load, { quantity: '1' }), {
    message: '2 bags received less is more than the delivery of 1 bag',
    entry: { kind: 'receivedLess', id: lessId },
  });
});

test('a return goes by the last priced line of the challan entered last, without its freight', async () => {
  const { books, here, materialId, deliver, sendBack, values } = await stockBooks();
  const line = (rate) => ({ materialId, quantity: '10', rate });
  const first = await deliver(2, 10, '300');
  const lines = [line('310'), line('320'), line('')];
  await agreed(books.challans.save, { ...here, date: march(2), lines, charges: '500' });
  await sendBack(2, 1);
  await deliver(3, 10, '400');
  const draft = await books.challans.draft({ id: first });
  await edit(books.challans, first, { lines: [...draft.lines, line('305')] });
  assert.deepEqual(await values(), [3000_00, 3050_00, 3100_00, 3200_00, 0, 320_00, 4000_00]);
});

test('no more goes back than came, unless it came before the books', async () => {
  const { books, here, raoId, deliver, sendBack } = await stockBooks();
  await deliver(1, 100, '380', { supplierId: raoId });
  const few = await deliver(2, 5, '420');
  await assert.rejects(sendBack(3, 30), {
    fields: {
      quantity: 'Kaveri Traders delivered 5 bags of Cement here, so 30 bags cannot go back',
    },
  });
  await assert.rejects(sendBack(3, 106), { message: 'Only 105 bags on hand' });
  await assert.rejects(sendBack(3, 1, { supplierId: null }), /cannot go back/);
  const entry = { kind: 'return', id: await sendBack(3, 2) };
  await assert.rejects(books.challans.remove({ id: few }), {
    message: /Correct the return of 2 bags on 3 Mar/,
    entry,
  });
  await agreed(books.suppliers.setOpening, { ...here, opening: '9,000' });
  await sendBack(3, 30);
});

test('a return asks for its value when there is no price, but waits for a pending rate', async () => {
  const { books, here, count, deliver, values } = await stockBooks();
  await count(1, 50);
  const back = { ...here, quantity: '2' };
  await assert.rejects(books.returns.save({ ...back, supplierId: null }), { code: 'noValue' });
  const load = await deliver(2, 10, '');
  await books.returns.save(back);
  await editLine(books, load, { rate: '380' });
  assert.deepEqual(await values(), [0, 3800_00, 760_00]);
  assert.deepEqual(
    (await books.returns.takers(here)).map(({ name }) => name),
    ['Kaveri Traders', null],
  );
});

test('a return with no supplier goes by the cash price, and asks when the last load was the client’s', async () => {
  const { books, here, deliver, values } = await stockBooks();
  const back = { ...here, supplierId: null, quantity: '4' };
  await deliver(1, 10, '370', { source: 'cash' });
  await deliver(3, 200, '', { source: 'client' });
  await books.returns.save({ ...back, date: march(2) });
  assert.deepEqual(await values(), [3700_00, 1480_00, 0]);
  await assert.rejects(books.returns.save(back), { code: 'moneyBack' });
});

test('a typed value stays through a corrected rate, and a changed quantity asks about it', async () => {
  const { books, here, deliver, sendBack, transfer, values } = await stockBooks();
  const load = await deliver(1, 100, '380');
  const typed = {
    returns: await sendBack(2, 2, { amount: '800' }),
    transfers: await transfer(3, 2, { amount: '800' }),
  };
  await editLine(books, load, { rate: '330' });
  assert.deepEqual(await values(), [33_000_00, 800_00, 800_00]);
  for (const [subject, answer] of [
    ['returns', 'keep'],
    ['transfers', 'workOut'],
  ]) {
    const changed = { ...(await books[subject].draft({ id: typed[subject] })), quantity: '20' };
    await assert.rejects(books[subject].save(changed), {
      message: '₹800 was entered for 2 bags of Cement.',
    });
    await books[subject].save({ ...changed, confirmed: [`typedValue=${answer}`] });
  }
  assert.deepEqual(await values(), [33_000_00, 800_00, 6600_00]);
  await assert.rejects(books.returns.save({ ...here, quantity: '1', amount: '40,000' }), {
    code: 'valueOut',
  });
});

test('a transfer from a deleted site keeps its value, and its rate through an edit', async () => {
  const { books, siteId, lakeId, deliver, transfer, values } = await stockBooks();
  await deliver(1, 100, '380');
  const id = await transfer(2, 20);
  await agreed(books.sites.remove, { id: siteId });
  assert.deepEqual(await values({ siteId: lakeId }), [7600_00]);
  await edit(books.transfers, id, { quantity: '25' });
  assert.deepEqual(await values({ siteId: lakeId }), [9500_00]);
});
