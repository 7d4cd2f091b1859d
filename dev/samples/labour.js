import { priced } from '../../src/services/attendance/marks.js';
import { FIRST_DAY } from '../../src/utils/dates.js';
import { nameKeyOf } from '../../src/utils/text.js';
import { createWageBook } from './wages.js';

const GIVEN =
  'Gopal Salim Ramesh Bina Tapan Lakshmi Imran Murugan Harpreet Suresh Anita Joseph Mohan Farida Dinesh Kavita Birju'.split(
    ' ',
  );
const FAMILY =
  'Yadav Ansari Mondal Patil Naik Singh Das Khan Oraon Reddy Sahu Paswan Mahto Gowda'.split(' ');
const IN_HINDI = { 4: 'रमेश कुमार', 9: 'रेखा देवी' };

const ROLES = [
  { category: 'mistri', trades: ['Mason', 'Tile layer'], rate: 850 },
  { category: 'helper', trades: [null], rate: 450 },
  { category: 'skilled', trades: ['Carpenter', 'Bar-bender', 'Plumber'], rate: 650 },
  { category: 'helper', trades: [null], rate: 450 },
];

function inventWorker({ dice, newId }, number) {
  const { category, trades, rate } = ROLES[number % ROLES.length];
  const name =
    IN_HINDI[number] ?? `${GIVEN[number % GIVEN.length]} ${FAMILY[number % FAMILY.length]}`;
  const worker = {
    id: newId(),
    name,
    nameKey: nameKeyOf(name),
    category,
    trade: dice.pick(trades),
    active: 1,
  };
  return { worker, dailyRate: (rate + dice.between(0, 3) * 50) * 100 };
}

/** Marks up to yesterday, kharchi on some Wednesdays, and a settlement every Saturday. */
function workHistory({ dice, siteId, formerSiteId, days, today, newId }, workerId, number, rates) {
  const marks = [];
  const book = createWageBook({
    siteId,
    workerId,
    number,
    firstDay: days[0].date,
    formerSiteId,
    newId,
  });
  for (const { date, weekday } of days.filter((day) => day.date < today)) {
    if (weekday === 0) {
      book.earn(date, 0);
      continue;
    }
    const { dailyRate, otHourlyRate } = rates.findLast(({ fromDate }) => fromDate <= date);
    const status = dice.chance(0.86) ? 'full' : dice.pick(['half', 'absent', 'absent']);
    const otHalfHours = status === 'full' && dice.chance(0.1) ? dice.between(2, 6) : 0;
    const mark = priced({
      status,
      otHalfHours,
      rateSnapshot: dailyRate,
      otRateSnapshot: otHourlyRate,
    });
    marks.push({ siteId, workerId, date, ...mark });
    book.earn(date, mark.amount);
    if (weekday === 3) {
      if (dice.chance(0.3)) book.giveKharchi(date, dice.between(1, 4) * 500_00);
      book.midweek(date);
    }
    if (weekday === 6) book.settle(date);
  }
  return { marks, payments: book.entries };
}

// Real books are written a day at a time, which decides how their rows lie on disk.
const inDayOrder = (rows) => rows.sort((a, b) => (a.date > b.date) - (a.date < b.date));

export async function addLabour(tx, plan) {
  const { siteId, days, crew, firstWorker } = plan;
  const formerSiteId = await tx.value(
    'SELECT id FROM sites WHERE id <> :siteId ORDER BY rowid DESC',
    plan,
  );
  const raisedOn = days[Math.floor(days.length * 0.6)].date;
  const people = Array.from({ length: crew }, (_, index) => {
    const { worker, dailyRate } = inventWorker(plan, firstWorker + index);
    const rateFrom = (fromDate, daily) => ({
      workerId: worker.id,
      fromDate,
      dailyRate: daily,
      otHourlyRate: Math.round(daily / 8000) * 1000,
    });
    const rates = [rateFrom(FIRST_DAY, dailyRate), rateFrom(raisedOn, dailyRate + 50_00)];
    return {
      worker,
      rates,
      ...workHistory({ ...plan, formerSiteId }, worker.id, firstWorker + index, rates),
    };
  });
  const all = (key) => people.flatMap((person) => person[key]);
  await tx.insertMany('workers', all('worker'));
  await tx.insertMany('workerRates', all('rates'));
  await tx.insertMany(
    'siteWorkers',
    all('worker').map(({ id }) => ({ siteId, workerId: id })),
  );
  await tx.insertEntries('attendance', inDayOrder(all('marks')));
  await tx.insertEntries('wageEntries', inDayOrder(all('payments')));
}
