import { CATEGORIES } from '../../constants/kinds.js';
import { moneyText } from '../../utils/money.js';
import { multiplyDivide } from '../../utils/numbers.js';
import { refuse } from '../../utils/refusal.js';
import { nameKeyOf, matches } from '../../utils/text.js';
import * as field from '../fields.js';
import { hasAccount, mustFind, warnOfNamesake } from '../records.js';
import { changeRates, RATE_ON_DATE, RATE_RULES } from './rates.js';

/** Every worker with today's rates, and whether each is assigned to the site. */
export const list = (tx, { siteId }) =>
  tx.all(
    `SELECT worker.id, name, phone, category, trade, active, dailyRate,
       worker.id IN (SELECT workerId FROM siteWorkers WHERE siteId = :siteId) AS assigned
     FROM workers worker ${RATE_ON_DATE} ORDER BY active DESC, assigned DESC, nameKey`,
    { siteId, date: tx.today },
  );

export const searchWorkers = (found, search) =>
  found.filter(
    ({ name, trade, category, phone }) => !search || matches(search, name, trade, category, phone),
  );

export async function getWorker(tx, { id }) {
  const worker = await tx.get(
    `SELECT worker.*, dailyRate, otHourlyRate,
       (SELECT json_group_array(siteId) FROM siteWorkers WHERE workerId = :id) AS siteIds
     FROM workers worker ${RATE_ON_DATE} WHERE worker.id = :id`,
    { id, date: tx.today },
  );
  if (!worker) refuse('This worker is no longer in the books');
  return { ...worker, active: worker.active === 1, siteIds: JSON.parse(worker.siteIds) };
}

export async function draft(tx, { id, siteId }) {
  if (!id) return { category: 'mistri', active: true, siteIds: [siteId] };
  const worker = await getWorker(tx, { id });
  return {
    ...worker,
    dailyRate: moneyText(worker.dailyRate),
    otHourlyRate: moneyText(worker.otHourlyRate),
    from: tx.today,
    inUse: await hasAccount(tx, id),
  };
}

/** Daily rate ÷ hours to the nearest rupee, as a field's text. Nothing while the rate is unreadable. */
export function suggestOvertimeRate(typedDailyRate, hoursPerDay) {
  const dailyRate = field.peekOne(typedDailyRate, RATE_RULES.dailyRate);
  if (dailyRate === null) return '';
  const rupees = multiplyDivide(dailyRate, 1, Math.round(hoursPerDay * 100));
  return moneyText(rupees * 100);
}

async function assign(tx, { siteId, workerIds }) {
  const newcomers = await tx.all(
    `SELECT DISTINCT :siteId AS siteId, value AS workerId FROM json_each(:workerIds)
     WHERE value NOT IN (SELECT workerId FROM siteWorkers WHERE siteId = :siteId)`,
    { siteId, workerIds },
  );
  await tx.insertMany('siteWorkers', newcomers);
}

/** Whether a form holds other rates than the worker has today. */
export function ratesDiffer(typed, current) {
  const [a, b] = [typed, current].map((rates) => field.peek(rates, RATE_RULES));
  return a.dailyRate !== b.dailyRate || a.otHourlyRate !== b.otHourlyRate;
}

async function save(tx, input) {
  const { name, phone, category, trade, active } = field.read(input, {
    name: field.name,
    phone: field.phone,
    category: field.oneOf(CATEGORIES),
    trade: field.label,
    active: field.flag(true),
    ...RATE_RULES,
  });
  const before = input.id ? await draft(tx, input) : null;
  await warnOfNamesake(
    tx,
    'workers',
    input,
    `There is already a worker called ${name}. Add a father’s name or a nickname to tell them apart.`,
  );
  const workerId = await tx.put('workers', input.id, {
    name,
    nameKey: nameKeyOf(name),
    phone,
    category,
    trade,
    active,
  });
  if (!before || ratesDiffer(input, before)) {
    await changeRates(tx, { ...input, workerId, from: input.from ?? tx.today });
  }
  const { siteIds = [] } = input;
  await tx.run(
    `DELETE FROM siteWorkers
     WHERE workerId = :workerId AND siteId NOT IN (SELECT value FROM json_each(:siteIds))`,
    { workerId, siteIds },
  );
  for (const siteId of siteIds) await assign(tx, { siteId, workerIds: [workerId] });
  return workerId;
}

async function remove(tx, { id }) {
  const { name } = await mustFind(tx, 'workers', id);
  if (await hasAccount(tx, id)) {
    refuse(`${name} has attendance or payments in the books. Turn off Active instead.`);
  }
  await tx.remove('workers', id);
}

export const workers = { reads: { list, get: getWorker, draft }, saves: { save, assign, remove } };
