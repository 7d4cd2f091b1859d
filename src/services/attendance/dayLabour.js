// People hired by the head, with no names: paid on the spot, or billed in a gang's khata.
import { CATEGORIES, PAYMENT_MODES } from '../../constants/kinds.js';
import { formatDay } from '../../utils/dates.js';
import { moneyText, withinMoneyLimit } from '../../utils/money.js';
import { parseScaled, sumOf } from '../../utils/numbers.js';
import { choose, refuse, warn } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { warnIfBeforeSite } from '../slips.js';
import { hiredWords } from './postings.js';

const MOST_HEADS = 999;

function parseHeads(typed) {
  const heads = parseScaled(typed, 0, 'People are counted in whole numbers');
  if (heads > MOST_HEADS) refuse(`One entry can have at most ${MOST_HEADS} people`);
  return heads || refuse('Enter at least one person');
}

const COST_RULES = {
  heads: parseHeads,
  rate: field.optional(field.money),
  total: field.optional(field.money),
};

const textOf = (paise) => (paise === null ? '' : moneyText(paise));

/** A period's day labour in order, and its `heads` and `amount` in all. */
export async function dayLabourIn(tx, { siteId, from, to }) {
  const rows = await tx.all(
    `SELECT id, date, category, heads, rate, total, amount, supplierId,
       (SELECT name FROM suppliers WHERE id = supplierId) AS gang
     FROM dayLabour WHERE siteId = :siteId AND date BETWEEN :from AND :to ORDER BY date, seq`,
    { siteId, from, to },
  );
  return { rows, heads: sumOf(rows, 'heads'), amount: sumOf(rows, 'amount') };
}

/** A new entry starts as the site's last one, but for its count. Its rate is left for `lastAlike`, from `recent`. */
export async function draft(tx, { id, siteId, date = tx.today }) {
  if (id) {
    const saved = await mustFind(tx, 'dayLabour', id);
    const { heads, rate, total, mode } = saved;
    return {
      ...saved,
      heads: String(heads),
      rate: textOf(rate),
      total: textOf(total),
      mode: mode ?? 'cash',
    };
  }
  const recent = await tx.all(
    `SELECT category, heads, rate, supplierId, mode FROM dayLabour
     WHERE siteId = :siteId AND date <= :today ORDER BY date DESC, seq DESC LIMIT 30`,
    { siteId, today: tx.today },
  );
  const { category = 'helper', supplierId = null, mode } = recent[0] ?? {};
  return { siteId, date, category, supplierId, mode: mode ?? 'cash', recent };
}

/** The last `heads` and `rate` for that kind of worker, from the same gang if there is one. */
export function lastAlike({ recent = [], category, supplierId }) {
  const alike = recent.filter((entry) => entry.category === category);
  const last =
    alike.find((entry) => entry.supplierId === supplierId) ?? alike.find(({ rate }) => rate);
  return last && { heads: last.heads, rate: textOf(last.rate) };
}

/** What a form's figures come to so far. */
export function previewCost(typed) {
  const { heads, rate, total } = field.peek(typed, COST_RULES);
  return total ?? heads * rate;
}

/** A typed total stays through a new count or rate only if the user says so. */
function totalAfterEdit(tx, input, before, { heads, rate, total }) {
  const isLeftOver = before?.total === total && (before.heads !== heads || before.rate !== rate);
  if (!isLeftOver || total === null || rate === null) return total;
  const answer = choose(input, {
    code: 'typedTotal',
    title: 'Change the total too?',
    message: `You typed a total of ${tx.money(total)}. ${heads} × ${tx.money(rate)} comes to ${tx.money(heads * rate)}.`,
    choices: [
      { value: 'workOut', label: `Use ${tx.money(heads * rate)}` },
      { value: 'keep', label: `Keep ${tx.money(total)}` },
    ],
  });
  return answer === 'keep' ? total : null;
}

async function warnOfRepeat(tx, input, entry) {
  const same = await tx.get(
    `SELECT 1 FROM dayLabour WHERE siteId = :siteId AND date = :date AND category = :category
       AND heads = :heads AND supplierId IS :supplierId`,
    entry,
  );
  if (!same) return;
  warn(input, {
    code: 'repeat',
    title: 'Already entered',
    message: `${formatDay(entry.date)} already has ${hiredWords(entry)}. Are these more people?`,
    action: 'Add them too',
  });
}

async function save(tx, input) {
  const typed = field.read(input, {
    ...COST_RULES,
    category: field.oneOf(CATEGORIES, 'helper'),
    date: field.dayUpTo(tx.today),
    mode: field.oneOf(PAYMENT_MODES, 'cash'),
    note: field.note,
  });
  const before = await findEdited(tx, 'dayLabour', input.id);
  const gang = await findEdited(tx, 'suppliers', input.supplierId);
  const total = totalAfterEdit(tx, input, before, typed);
  const amount = total ?? withinMoneyLimit(typed.heads * typed.rate, 'rate');
  if (!gang && amount === 0) {
    refuse(
      'Enter what was paid, or choose the gang that sent them',
      total === 0 ? 'total' : 'rate',
    );
  }
  const entry = {
    ...typed,
    total,
    amount,
    siteId: input.siteId,
    supplierId: gang?.id ?? null,
    mode: gang ? null : typed.mode,
  };
  if (before?.date !== entry.date) await warnIfBeforeSite(tx, input, entry);
  if (!before) await warnOfRepeat(tx, input, entry);
  return tx.putEntry('dayLabour', input.id, entry);
}

const remove = (tx, { id }) => tx.remove('dayLabour', id);

export const dayLabour = { reads: { list: dayLabourIn, draft }, saves: { save, remove } };
