import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { openNodeDriver } from '../../dev/node/sqlite.js';
import { pick } from '../../dev/replay/pick.js';
import { createPlayer } from '../../dev/replay/player.js';
import { isRefused, plainAccount, plainPayday } from '../support/plainWages.js';
import { march } from '../support/saves/inputs.js';

const SITES = ['neem', 'lake'];
const TODAY = 12;
const WAGES = { full: 400, half: 200, absent: 0 };

const FIELDS = {
  mark: ['date', 'status'],
  workerOpening: ['amount', 'isAdvance', 'instalment'],
  advance: ['date', 'amount', 'instalment'],
  moveAdvance: ['date', 'amount', 'instalment'],
  instalment: ['date', 'instalment'],
  settle: ['date', 'amount', 'recovered', 'from', 'to'],
  balancePaid: ['date', 'amount', 'recovered'],
};

/** An entry of the plain books as the fields of a step. */
function typed(entry) {
  const fields = (FIELDS[entry.kind] ?? ['date', 'amount']).map((name) => {
    const value = entry[name];
    if (['date', 'from', 'to'].includes(name)) return [name, march(value)];
    return [name, name === 'isAdvance' ? value : String(value ?? '')];
  });
  const toSite = SITES.find((site) => site !== entry.site);
  return { worker: 'gopal', site: entry.site, toSite, ...Object.fromEntries(fields) };
}

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([value, times]) => Array(times).fill(value)));
const day = fc.integer({ min: 1, max: TODAY });
const hundreds = (min, max) => fc.integer({ min, max }).map((count) => count * 100);

const dice = fc.record({
  kind: weighted({
    ...{ mark: 6, advance: 5, instalment: 3, repayment: 2, writeOff: 2, moveAdvance: 2 },
    ...{ extraPay: 1, cut: 1, settle: 2, balancePaid: 1, workerOpening: 1, payAll: 2 },
    ...{ edit: 4, delete: 2, active: 1 },
  }),
  site: weighted({ neem: 4, lake: 1 }),
  status: fc.constantFrom(...Object.keys(WAGES)),
  date: day,
  to: day,
  length: fc.nat(3),
  amount: hundreds(1, 6),
  recovered: hundreds(0, 3),
  instalment: fc.option(hundreds(0, 4), { freq: 2 }),
  isAdvance: fc.boolean(),
  which: fc.nat(99),
});
const throws = fc.noBias(fc.array(dice, { minLength: 30, maxLength: 40 }));

function entryOf(thrown, { kind, site, label }) {
  const { amount, to, length, status, instalment } = thrown;
  const particular = {
    mark: { amount: WAGES[status] },
    advance: { amount: 4 * amount },
    workerOpening: { amount: 4 * amount, date: 0 },
    instalment: { instalment: instalment ?? 100 },
  };
  return { ...thrown, kind, site, label, from: Math.max(1, to - length), ...particular[kind] };
}

const paydayOf = ({ site, date, to }) => ({ site, to, paidOn: Math.max(date, to) });
const paydayStep = ({ site, to, paidOn }) => ({ site, to: march(to), paidOn: march(paidOn) });

/** The `step` that a throw stands for, the `label` of its entry, and what it `makes` of the books. */
function moveOf(books, thrown, label) {
  const { entries } = books;
  const { kind, site, date } = thrown;
  if (kind === 'active') {
    const active = !books.active;
    return { step: { do: 'edit', record: 'gopal', active }, makes: { active } };
  }
  if (kind === 'payAll') {
    const paid = plainPayday(books, paydayOf(thrown))?.entry ?? [];
    const step = { do: kind, ...paydayStep(paydayOf(thrown)) };
    return { step, makes: { entries: entries.concat(paid) } };
  }
  if (kind === 'edit' || kind === 'delete') {
    const labelled = entries.filter((entry) => entry.label);
    const old = labelled[thrown.which % labelled.length];
    if (!old) return null;
    const isMark = old.kind === 'mark';
    const next = kind === 'edit' && !isMark ? [entryOf(thrown, old)] : [];
    return {
      label: old.label,
      step: {
        ...typed(next[0] ?? old),
        ...(isMark ? { do: 'clear' } : { do: kind, record: old.label }),
      },
      makes: { entries: entries.flatMap((entry) => (entry === old ? next : entry)) },
    };
  }
  const isTaken = {
    mark: (other) => other.date === date,
    workerOpening: (other) => other.site === site,
  }[kind];
  if (kind === 'mark' && !books.active) return null;
  if (entries.some((other) => other.kind === kind && isTaken?.(other))) return null;
  const entry = entryOf(thrown, { kind, site, label });
  const step = { do: kind, as: label, ...typed(entry) };
  return { label, step, makes: { entries: [...entries, entry] } };
}

async function newPlayer() {
  const player = await createPlayer(openNodeDriver());
  const rates = { dailyRate: String(WAGES.full), otHourlyRate: '50' };
  for (const step of [
    { do: 'today', date: march(TODAY) },
    ...SITES.map((name) => ({ do: 'site', as: name, name, startDate: march(1) })),
    { do: 'worker', as: 'gopal', name: 'Gopal', category: 'mistri', sites: SITES, ...rates },
  ])
    assert.deepEqual(await player.play(step), {});
  return player;
}

/** Plays the throws on real and plain books alike, and checks that both refuse the same ones. */
async function playAll(player, thrown, afterEach) {
  let books = { entries: [], active: true };
  for (const [index, one] of thrown.entries()) {
    const move = moveOf(books, one, `entry${index}`);
    if (!move) continue;
    const next = { ...books, ...move.makes };
    const { refused } = await player.play(move.step);
    const mustRefuse = Boolean(move.label) && isRefused(SITES, books, next, move.label);
    assert.equal(Boolean(refused), mustRefuse, `${JSON.stringify(move.step)} gave ${refused}`);
    if (!refused) books = next;
    await afterEach?.(books, one);
  }
  return books;
}

const holds = (numRuns, check) =>
  fc.assert(fc.asyncProperty(throws, check), { seed: 2027, numRuns, endOnFailure: true });

test('every figure and refusal agrees with a plain reading of the rules', () =>
  holds(40, async (thrown) => {
    const player = await newPlayer();
    await playAll(player, thrown, async (books, one) => {
      for (const site of SITES) {
        const account = plainAccount(books, site);
        assert.deepEqual(
          await player.play({ ask: 'worker', site, worker: 'gopal' }),
          pick(account, Object.keys(account), (amount) => amount * 100),
        );
        const payday = paydayOf({ ...one, site });
        const { shown = {} } = plainPayday(books, payday) ?? {};
        const byLabel = (amount) => (amount ? { gopal: amount * 100 } : {});
        assert.deepEqual(await player.play({ ask: 'payday', ...paydayStep(payday) }), {
          total: (shown.payable ?? 0) * 100,
          ...pick(shown, ['payable', 'kharchi', 'recovered'], byLabel),
        });
      }
    });
    await player.database.close();
  }));

const PAPER_FIGURES = ['broughtForward', 'earned', 'writtenOff', 'paid', 'closing'];

/** A site's payday and papers on every day, which must add up and agree with each other. */
async function everyFigure({ play, books, labels }, site) {
  const [siteId, workerId] = [(await labels.find(site)).id, (await labels.find('gopal')).id];
  const figures = [];
  for (let to = 1; to <= TODAY; to += 1) {
    const scope = { siteId, workerId, from: march(Math.ceil(to / 2)), to: march(to) };
    const statement = await books.wageSheets.statement(scope);
    const { broughtForward, earned, writtenOff, paid, closing, peshgi, entries } = statement;
    assert.equal(broughtForward + earned + writtenOff - paid, closing);
    const [row = {}] = (await books.wageSheets.muster(scope)).rows;
    assert.deepEqual(
      pick(row, PAPER_FIGURES, (paise = 0) => paise),
      pick(statement, PAPER_FIGURES),
    );
    figures.push(
      [closing, peshgi, entries.map(({ kind, balance }) => [kind, balance])],
      await play({ ask: 'payday', ...paydayStep({ site, to, paidOn: to }) }),
    );
  }
  return figures;
}

test('books reached through mistakes and corrections equal those entered right at once', async () => {
  let compared = 0;
  await holds(20, async (thrown) => {
    const [corrected, right] = [await newPlayer(), await newPlayer()];
    const { entries, active } = await playAll(corrected, thrown);
    const answers = [];
    for (const entry of entries)
      answers.push(await right.play({ do: entry.kind, ...typed(entry) }));
    await right.play({ do: 'edit', record: 'gopal', active });
    // A write-off can come to rest on an advance that was entered after it, which is no way to start.
    if (!answers.some(({ refused }) => refused)) {
      compared += 1;
      for (const site of SITES)
        assert.deepEqual(await everyFigure(corrected, site), await everyFigure(right, site));
    }
    await Promise.all([corrected, right].map(({ database }) => database.close()));
  });
  assert.ok(compared >= 10, `Only ${compared} pairs of books were compared`);
});
