import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestOvertimeRate } from '../../src/services/workers/overtimeRate.js';
import { searchWorkers } from '../../src/services/workers/workers.js';
import { agreed, edit, march, newBooks } from '../support/books.js';

/** Gopal, on ₹900, present from 2 to 5 March, the last of those days at the other site. */
async function fourDays() {
  const start = await newBooks();
  const { books, here, siteId, lakeId } = start;
  const days = [2, 3, 4, 5].map((day) => ({
    ...here,
    siteId: day < 5 ? siteId : lakeId,
    date: march(day),
  }));
  for (const day of days) await books.attendance.mark({ ...day, status: 'full' });
  return {
    ...start,
    raise: (day, dailyRate, more) =>
      books.rates.save({ ...here, from: march(day), dailyRate, otHourlyRate: '100', ...more }),
    wages: () =>
      Promise.all(days.map(async (day) => (await books.attendance.sheet(day))[0].amount / 100)),
    history: async () =>
      (await books.rates.history(here)).map(({ from, dailyRate }) => [from, dailyRate / 100]),
  };
}

test('a fix reaches the days that the wrong rates held, at every site, as its preview says', async () => {
  const { books, here, raise, wages } = await fourDays();
  await raise(4, '9,500');
  const fix = { ...here, reason: 'fix', dailyRate: '950', otHourlyRate: '100' };
  const { days, difference } = await books.rates.previewCorrection(fix);
  assert.deepEqual(
    [days.map(({ siteName }) => siteName), difference],
    [['Neem Villa', 'Lakeview Flats'], 10000],
  );
  await books.rates.fix(fix);
  await books.rates.fix({ ...fix, on: march(3), dailyRate: '850' });
  assert.deepEqual(await wages(), [850, 850, 950, 950]);
});

test('a changed rate asks whether it is a raise or a mistake', async () => {
  const { books, workerId, wages, history } = await fourDays();
  const save = async (dailyRate, confirmed) =>
    books.workers.save({ ...(await books.workers.draft({ id: workerId })), dailyRate, confirmed });
  await assert.rejects(save('800'), {
    code: 'reason',
    message: /4 marked days will earn ₹400 less/,
  });
  await save('800', ['reason=fix']);
  await save('1,000', ['reason=raise']);
  await save('1000');
  assert.deepEqual(await wages(), [800, 800, 800, 800]);
  assert.deepEqual(await history(), [
    [march(14), 1000],
    [null, 800],
  ]);
});

test('a raise is re-dated or deleted, and marked days follow only when asked', async () => {
  const { books, raise, wages, history } = await fourDays();
  const id = await raise(3, '1,000', { correctMarked: true });
  await edit(books.rates, id, { from: march(5), correctMarked: true });
  assert.deepEqual(await wages(), [900, 900, 900, 1000]);
  await edit(books.rates, id, { from: march(4) });
  assert.deepEqual(await wages(), [900, 900, 900, 1000]);
  assert.deepEqual(await history(), [
    [march(4), 1000],
    [null, 900],
  ]);
  await assert.rejects(books.rates.remove({ id }), /1 marked day will earn ₹100 less/);
  await books.rates.remove({ id, confirmed: ['markedDays=correct'] });
  assert.deepEqual(await wages(), [900, 900, 900, 900]);
  await assert.rejects(raise(4, '1,000', { id }), /no longer in the books/);
});

test('a raise replaces only one of its own date, after asking, and one ahead leaves today’s rates', async () => {
  const { books, workerId, raise, history } = await fourDays();
  const id = await raise(20, '1,100');
  assert.equal((await books.workers.get({ id: workerId })).dailyRate, 90000);
  await assert.rejects(raise(10, '900'), { code: 'sameRates' });
  await raise(10, '950');
  await assert.rejects(raise(10, '1,000'), { code: 'replacesRaise' });
  await edit(books.rates, id, { from: march(10) });
  assert.deepEqual(await history(), [
    [march(10), 1100],
    [null, 900],
  ]);
});

test('a rate of 0 is asked about when it is typed, and not at later edits', async () => {
  const { books, here } = await newBooks();
  const munshi = { name: 'Dinesh', category: 'skilled', dailyRate: '0' };
  await assert.rejects(books.workers.save(munshi), { code: 'zeroRate' });
  await assert.rejects(books.rates.fix({ ...here, dailyRate: '0' }), { code: 'zeroRate' });
  const id = await agreed(books.workers.save, munshi);
  await books.workers.save({ ...(await books.workers.draft({ id })), trade: 'Munshi' });
});

test('a suggested overtime rate follows the daily rate, and an agreed one stays', () => {
  const earlier = (otHourlyRate, more) => ({ dailyRate: '900', otHourlyRate, ...more });
  for (const [suggested, ...form] of [
    ['113', '900', 8],
    ['59', '500', 8.5],
    ['', '9k', 8],
    ['100', '800', 8, earlier('113')],
    ['100', '800', 8, earlier('112.50')],
    ['112.50', '900', 8, earlier('112.50')],
    ['150', '800', 8, earlier('150')],
    ['150', '900', 8, earlier('150', { isAnothers: true })],
    ['100', '800', 8, earlier('150', { isAnothers: true })],
  ])
    assert.equal(suggestOvertimeRate(...form), suggested, JSON.stringify(form));
});

test('the directory shows each balance, warns of a namesake, and finds a phone however written', async () => {
  const { books, siteId, workerId } = await fourDays();
  await assert.rejects(
    books.workers.save({ name: ' GOPAL ', category: 'helper', dailyRate: '1' }),
    /father’s name or a nickname/,
  );
  await edit(books.workers, workerId, { phone: '+91 98765 43210' });
  const workers = await books.workers.list({ siteId });
  for (const search of ['  gOP ', '9876543210']) {
    assert.deepEqual(
      searchWorkers(workers, search).map(({ name, due, dueElsewhere }) => [
        name,
        due,
        dueElsewhere,
      ]),
      [['Gopal', 270000, 90000]],
    );
  }
  await agreed(books.workers.save, { name: 'Gopal', category: 'helper', dailyRate: '1' });
  assert.deepEqual(
    searchWorkers(await books.workers.list({ siteId }), 'gopal').map(({ label }) => label),
    ['Gopal (Mistri)', 'Gopal (Helper)'],
  );
});

test('someone who left comes back to one site, from the list or from a new worker’s form', async () => {
  const { books, siteId, lakeId, workerId, wages, history } = await fourDays();
  async function standing() {
    const { active, siteIds, phone } = await books.workers.get({ id: workerId });
    return [active, siteIds, phone];
  }
  await edit(books.workers, workerId, { active: false, phone: '98765' });
  await books.workers.assign({ siteId: lakeId, workerIds: [workerId] });
  assert.deepEqual(await standing(), [true, [lakeId], '98765']);

  await edit(books.workers, workerId, { active: false });
  const typed = {
    ...(await books.workers.draft({ siteId })),
    name: 'Gopal',
    dailyRate: '950',
    phone: '',
  };
  await assert.rejects(books.workers.save(typed), /left, with ₹3,600 due/);
  assert.equal(await books.workers.save({ ...typed, confirmed: ['returning=back'] }), workerId);
  assert.deepEqual(await standing(), [true, [siteId], '98765']);
  assert.deepEqual(await wages(), [900, 900, 900, 900]);
  assert.deepEqual(await history(), [
    [march(14), 950],
    [null, 900],
  ]);
});

test('the form saves a worker and their opening balance together, or neither', async () => {
  const { books, siteId, lakeId } = await newBooks();
  const typed = {
    ...(await books.workers.draft({ siteId })),
    name: 'Kalu',
    dailyRate: '500',
    opening: '4,000',
    isAdvance: true,
  };
  await assert.rejects(books.workers.save({ ...typed, instalment: '5k' }), /digits only/);
  assert.equal((await books.workers.list({ siteId })).length, 2);
  const id = await books.workers.save({ ...typed, instalment: '500' });
  await books.workers.save({
    ...(await books.workers.draft({ id, siteId: lakeId })),
    opening: '6,350',
  });
  const accountAt = async (site) => {
    const { due, peshgi } = await books.wages.account({ siteId: site, workerId: id });
    return [due, peshgi];
  };
  assert.deepEqual(
    [await accountAt(siteId), await accountAt(lakeId)],
    [
      [-400000, 400000],
      [635000, 0],
    ],
  );
});
