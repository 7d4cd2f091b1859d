import { CATEGORIES } from '../../constants/kinds.js';
import { balanceWords, moreOrLess } from '../../utils/money.js';
import { choose, refuse } from '../../utils/refusal.js';
import { counted, matches, nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { hasAccount, mustFind, warnOfNamesake } from '../records.js';
import { OPENING_RULES, openingDraft, setOpening } from '../wages/opening.js';
import {
  addFirstRates,
  previewCorrection,
  RATE_ON_DATE,
  RATE_RULES,
  ratesAsText,
  ratesDiffer,
  saveRates,
} from './rates.js';

/** Every worker with today's rate, whether they are assigned to the site, and what stands here and elsewhere. */
export const list = (tx, { siteId }) =>
  tx.all(
    `SELECT worker.id, name, phone, category, trade, active, dailyRate,
       worker.id IN (SELECT workerId FROM siteWorkers WHERE siteId = :siteId) AS assigned,
       coalesce(sum(owed) FILTER (WHERE siteId = :siteId), 0) AS due,
       coalesce(sum(owed) FILTER (WHERE siteId <> :siteId AND owed > 0), 0) AS dueElsewhere,
       coalesce(sum(owed) FILTER (WHERE siteId <> :siteId AND owed < 0), 0) AS advanceElsewhere
     FROM workers worker ${RATE_ON_DATE} LEFT JOIN accounts ON holderId = worker.id
     GROUP BY worker.id ORDER BY active DESC, assigned DESC, nameKey`,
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

/** Anyone who had left comes back to this site alone, so that "Mark all" at an old one does not pay them. */
async function assign(tx, { siteId, workerIds }) {
  const returning = await tx.all(
    'SELECT id, 1 AS active FROM workers WHERE NOT active AND id IN (SELECT value FROM json_each(:workerIds))',
    { workerIds },
  );
  await tx.updateMany('workers', returning, { by: ['id'], set: ['active'] });
  await tx.run(
    "DELETE FROM siteWorkers WHERE workerId IN (SELECT value ->> 'id' FROM json_each(:returning))",
    { returning },
  );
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
  const { days, difference } = await previewCorrection(tx, { ...change, reason: 'fix' });
  const effect = `, and ${counted(days.length, 'marked day')} will earn ${moreOrLess(difference, tx.money)}`;
  return choose(change, {
    ...RATE_QUESTION,
    message: `A raise holds from today, and marked days stay as they are.\n\nA mistake is fixed for every day that had the wrong rates${days.length ? effect : ''}.`,
  });
}

/** Asks whether a new worker is a namesake who left, if there is one. The answer has their `id` if so. */
async function askIfReturning(tx, input) {
  const former = await tx.get(
    `SELECT id, name, (SELECT sum(owed) FROM accounts WHERE holderId = id) AS due
     FROM workers WHERE nameKey = :key AND NOT active ORDER BY updatedAt DESC`,
    { key: nameKeyOf(input.name) },
  );
  if (!former) return null;
  const balance = former.due ? `, with ${balanceWords(former.due, tx.money)}` : '';
  const answer = choose(input, {
    code: 'returning',
    title: 'Is this the same person?',
    message: `${former.name} worked for you and left${balance}. Bringing them back keeps their history${input.opening ? ', in place of the opening balance that you typed' : ''}. For someone else, add a father’s name or a nickname.`,
    choices: [
      { value: 'new', label: 'Add as someone else' },
      { value: 'back', label: 'Bring them back' },
    ],
  });
  return { id: answer === 'back' ? former.id : null };
}

/** The new worker's form as an edit of the one who left. What it leaves empty stays, and new rates are a raise. */
const asReturning = (former, { opening, ...input }) => ({
  ...former,
  ...Object.fromEntries(Object.entries(input).filter(([, typed]) => typed)),
  active: true,
  reason: 'raise',
});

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
