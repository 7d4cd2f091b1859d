// A raise holds from a date. A fix corrects rates that were typed wrongly, for all the days they hold.
import { FIRST_DAY, formatDay, LAST_DAY } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { choose, refuse, warn } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { correctMarks, effectWords, planCorrection, rateOn, ratesOf } from './corrections.js';

export const RATE_RULES = { dailyRate: field.money, otHourlyRate: field.moneyOrZero };

const anyDay = (today) => field.optional(field.dayUpTo(LAST_DAY), today);

const isSame = (a, b) => a.dailyRate === b.dailyRate && a.otHourlyRate === b.otHourlyRate;

/** Whether two forms hold different rates. */
export const ratesDiffer = (a, b) => !isSame(field.peek(a, RATE_RULES), field.peek(b, RATE_RULES));

export const ratesAsText = ({ dailyRate, otHourlyRate }) => ({
  dailyRate: moneyText(dailyRate),
  otHourlyRate: moneyText(otHourlyRate),
});

/** Newest first. The oldest has no `from`: it holds for every earlier day. */
export async function history(tx, { workerId }) {
  const rates = await ratesOf(tx, workerId);
  const current = rateOn(rates, tx.today);
  return rates
    .map(({ id, fromDate, dailyRate, otHourlyRate }, index) => ({
      id,
      dailyRate,
      otHourlyRate,
      from: index === 0 ? null : fromDate,
      isCurrent: id === current.id,
    }))
    .reverse();
}

/** Saved rates by their `id`, or a new raise from today. A worker's first rates have no `from`. */
export async function draft(tx, input) {
  const saved = await findEdited(tx, 'workerRates', input.id);
  const { id: workerId, name } = await mustFind(tx, 'workers', saved?.workerId ?? input.workerId);
  const shown = saved ?? rateOn(await ratesOf(tx, workerId), tx.today);
  const from = saved?.fromDate ?? tx.today;
  return {
    id: saved?.id,
    workerId,
    name,
    ...ratesAsText(shown),
    from: from === FIRST_DAY ? null : from,
  };
}

/** What a form would do to the rates: `taken` away, and `given` in their place. */
function changeOf(rates, { id, reason }, { from, on, ...typed }) {
  if (reason === 'fix') {
    const taken = rateOn(rates, on);
    return { taken, given: { ...typed, fromDate: taken.fromDate } };
  }
  const taken = rates.find((rate) => rate.id === id);
  return { taken, given: { ...typed, fromDate: taken === rates[0] ? FIRST_DAY : from } };
}

const changeRules = ({ today }) => ({ ...RATE_RULES, from: anyDay(today), on: anyDay(today) });

/** The marks that a raise, an edit or a fix (by its `reason`) could correct, and the next raise's date. */
export async function previewCorrection(tx, input) {
  const typed = field.peek(input, changeRules(tx));
  const rates = await ratesOf(tx, input.workerId);
  if (Object.values(typed).includes(null) || !rates.length)
    return { days: [], changed: [], difference: 0 };
  const change = changeOf(rates, input, typed);
  const next = rates.find((rate) => rate !== change.taken && rate.fromDate > change.given.fromDate);
  return { ...(await planCorrection(tx, rates, change)), nextFrom: next?.fromDate };
}

function warnOfZero(input, { dailyRate }, before) {
  if (dailyRate > 0 || before?.dailyRate === 0) return;
  warn(input, {
    code: 'zeroRate',
    title: 'A daily rate of 0?',
    message:
      'Marked days will earn nothing. That suits someone on a salary or on piece work, whose pay you add as extra pay.',
    action: 'Keep it at 0',
  });
}

export async function addFirstRates(tx, input) {
  const typed = field.read(input, RATE_RULES);
  warnOfZero(input, typed);
  await tx.insert('workerRates', { ...typed, workerId: input.workerId, fromDate: FIRST_DAY });
}

/** Asks before a raise that replaces another of its date, or that changes nothing. */
function warnOfSlip(tx, input, inForce, { taken, given }) {
  if (inForce === taken) return;
  const day = formatDay(given.fromDate);
  const replaces = inForce.fromDate === given.fromDate;
  if (replaces && !isSame(inForce, given)) {
    warn(input, {
      code: 'replacesRaise',
      title: 'Replace that day’s raise?',
      message: `There is already a raise to ${tx.money(inForce.dailyRate)} a day from ${day}.`,
      action: 'Replace',
    });
  }
  if (!replaces && !taken && isSame(inForce, given)) {
    warn(input, {
      code: 'sameRates',
      title: 'Nothing is raised',
      message: `These are already the rates on ${day}.`,
      action: 'Save anyway',
    });
  }
}

/**
 * Saves a raise. With an `id` it edits saved rates: a new date moves them, and new figures are a fix.
 * A fix reaches every mark of its days, and anything else only with `correctMarked`.
 */
export async function saveRates(tx, input) {
  const typed = field.read(input, changeRules(tx));
  await findEdited(tx, 'workerRates', input.id);
  const { id: workerId } = await mustFind(tx, 'workers', input.workerId);
  const rates = await ratesOf(tx, workerId);
  const change = changeOf(rates, input, typed);
  const { taken, given } = change;
  const inForce = rateOn(rates, given.fromDate);
  warnOfZero(input, given, taken ?? inForce);
  warnOfSlip(tx, input, inForce, change);
  if (input.correctMarked || input.reason === 'fix' || (taken && !isSame(taken, given))) {
    await correctMarks(tx, input, await planCorrection(tx, rates, change));
  }
  const replaced = inForce.fromDate === given.fromDate ? inForce : null;
  if (taken && replaced && replaced !== taken) await tx.remove('workerRates', replaced.id);
  return tx.put('workerRates', (taken ?? replaced)?.id, { ...given, workerId });
}

/** Corrects the rates that hold `on` a day, today by default. */
const fix = (tx, input) => saveRates(tx, { ...input, reason: 'fix' });

async function remove(tx, input) {
  const taken = await mustFind(tx, 'workerRates', input.id);
  if (taken.fromDate === FIRST_DAY)
    refuse('A worker’s first rates can be changed, but not removed');
  const plan = await planCorrection(tx, await ratesOf(tx, taken.workerId), { taken });
  const answer =
    plan.days.length > 0 &&
    choose(input, {
      code: 'markedDays',
      title: 'And the days already marked?',
      message: `At the earlier rates, ${effectWords(plan, tx.money)}.`,
      choices: [
        { value: 'keep', label: 'Leave them as they are' },
        { value: 'correct', label: 'Correct marked days' },
      ],
    });
  if (answer === 'correct') await correctMarks(tx, input, plan);
  await tx.remove('workerRates', input.id);
}

export const workerRates = {
  reads: { history, draft, previewCorrection },
  saves: { save: saveRates, fix, remove },
};
