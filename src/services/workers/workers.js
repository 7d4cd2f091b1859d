import { CATEGORIES } from '../../constants/kinds.js';
import { choose, refuse } from '../../utils/refusal.js';
import { matches, nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { tellApart, WORKER } from '../namesakes.js';
import { hasAccount, mustFind, RATE_ON_DATE, warnOfNamesake } from '../records.js';
import { OPENING_RULES, openingDraft, setOpening } from '../wages/opening.js';
import { effectWords } from './corrections.js';
import {
  addFirstRates,
  previewCorrection,
  RATE_RULES,
  ratesAsText,
  ratesDiffer,
  saveRates,
} from './rates.js';
import { askIfReturning, asReturning, bringBack } from './returning.js';

/** Every worker with today's rate, whether they are assigned to the site, and what stands here and elsewhere. */
export async function list(tx, { siteId }) {
  const found = await tx.all(
    `SELECT worker.id, ${WORKER}, active, dailyRate,
       worker.id IN (SELECT workerId FROM siteWorkers WHERE siteId = :siteId) AS assigned,
       coalesce(sum(owed) FILTER (WHERE siteId = :siteId), 0) AS due,
       coalesce(sum(owed) FILTER (WHERE siteId <> :siteId AND owed > 0), 0) AS dueElsewhere,
       coalesce(sum(owed) FILTER (WHERE siteId <> :siteId AND owed < 0), 0) AS advanceElsewhere
     FROM workers worker ${RATE_ON_DATE} LEFT JOIN accounts ON holderId = worker.id
     GROUP BY worker.id ORDER BY active DESC, assigned DESC, nameKey, worker.rowid`,
    { siteId, date: tx.today },
  );
  return tellApart(found);
}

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

/** With a `siteId`, it holds the opening balance at that site too. */
export async function draft(tx, { id, siteId }) {
  const opening = siteId && { siteId, ...(await openingDraft(tx, { siteId, workerId: id })) };
  if (!id) return { ...opening, category: 'mistri', active: true, siteIds: [siteId] };
  const worker = await getWorker(tx, { id });
  return {
    ...worker,
    ...ratesAsText(worker),
    ...opening,
    from: tx.today,
    inUse: await hasAccount(tx, id),
  };
}

async function addToSite(tx, { siteId, workerIds }) {
  const newcomers = await tx.all(
    `SELECT DISTINCT :siteId AS siteId, value AS workerId FROM json_each(:workerIds)
     WHERE value NOT IN (SELECT workerId FROM siteWorkers WHERE siteId = :siteId)`,
    { siteId, workerIds },
  );
  await tx.insertMany('siteWorkers', newcomers);
}

async function assign(tx, { siteId, workerIds }) {
  await bringBack(tx, workerIds);
  await addToSite(tx, { siteId, workerIds });
}

export const RATE_QUESTION = {
  code: 'reason',
  title: 'A raise, or a mistake?',
  choices: [
    { value: 'raise', label: 'A raise' },
    { value: 'fix', label: 'A mistake' },
  ],
};

/** For a form that changed the rates and has not said why. */
async function askReason(tx, change) {
  const effect = effectWords(await previewCorrection(tx, { ...change, reason: 'fix' }), tx.money);
  return choose(change, {
    ...RATE_QUESTION,
    message: `A raise holds from today, and marked days stay as they are.\n\nA mistake is fixed for every day that had the wrong rates, and ${effect}.`,
  });
}

async function save(tx, input) {
  const { name, phone, category, trade, active } = field.read(input, {
    name: field.name,
    phone: field.phone,
    category: field.oneOf(CATEGORIES),
    trade: field.label,
    active: field.flag(true),
    ...RATE_RULES,
    ...OPENING_RULES,
  });
  const before = input.id ? ratesAsText(await getWorker(tx, input)) : null;
  const returning = !before && (await askIfReturning(tx, input));
  if (returning?.id) return save(tx, asReturning(await draft(tx, returning), input));
  if (!returning) {
    const advice = `There is already a worker called ${name}. Add a father’s name or a nickname to tell them apart.`;
    await warnOfNamesake(tx, 'workers', input, advice);
  }
  const workerId = await tx.put('workers', input.id, {
    name,
    nameKey: nameKeyOf(name),
    phone,
    category,
    trade,
    active,
  });
  const change = { ...input, id: null, workerId };
  if (!before) await addFirstRates(tx, change);
  else if (ratesDiffer(input, before)) {
    await saveRates(tx, { ...change, reason: input.reason ?? (await askReason(tx, change)) });
  }
  const { siteIds = [] } = input;
  await tx.run(
    `DELETE FROM siteWorkers
     WHERE workerId = :workerId AND siteId NOT IN (SELECT value FROM json_each(:siteIds))`,
    { workerId, siteIds },
  );
  for (const siteId of siteIds) await addToSite(tx, { siteId, workerIds: [workerId] });
  if ('opening' in input) await setOpening(tx, { ...input, workerId });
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
