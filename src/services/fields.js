// The rules for typed input. Each takes what a field holds, and returns its value or refuses.
import { isDay } from '../utils/dates.js';
import { parseMoney } from '../utils/money.js';
import { parseQuantity } from '../utils/quantity.js';
import { Refusal, refuse } from '../utils/refusal.js';
import { nameKeyOf, tidy, toLatinDigits } from '../utils/text.js';

function applyRules(input, rules, errors = {}, path = '') {
  const values = {};
  for (const [field, rule] of Object.entries(rules)) {
    // A list of rules is for a list of lines, whose errors go by a path: 'lines.2.rate'.
    const ofLine = (own, at) => applyRules(input[field][at], own, errors, `${field}.${at}.`).values;
    try {
      values[field] = Array.isArray(rule) ? rule.map(ofLine) : rule(input[field]);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      values[field] = null;
      errors[path + field] = error.message;
    }
  }
  return { values, errors };
}

/** Checks every field before refusing, so that a form shows all its errors at once. */
export function read(input, rules) {
  const { values, errors } = applyRules(input, rules);
  const [first] = Object.values(errors);
  if (first) throw new Refusal(first, errors);
  return values;
}

/** For previews while the user is typing: a field that would be refused reads as null. */
export const peek = (input, rules) => applyRules(input, rules).values;

export const peekOne = (typed, rule) => peek({ typed }, { typed: rule }).typed;

// Most fields are untouched or hold a plain figure, and need no cleaning to tell.
const isFilled = (typed) => /\w/.test(typed ?? '') || Boolean(typed && nameKeyOf(typed));

const required = (rule, message) => (typed) => (isFilled(typed) ? rule(typed) : refuse(message));

export const optional =
  (rule, whenEmpty = null) =>
  (typed) =>
    isFilled(typed) ? rule(typed) : whenEmpty;

const aboveZero = (rule) => (typed) => rule(typed) || refuse('This must be more than zero');

const textUpTo = (most) => (typed) => {
  const text = tidy(typed);
  const { length } = [...text];
  return length <= most ? text : refuse(`Use at most ${most} characters. This has ${length}`);
};

export const named = (message) => required(textUpTo(60), message);
export const name = named('Enter a name');
export const label = optional(textUpTo(60));
export const note = optional(textUpTo(500));

export const phone = optional((typed) => {
  const text = toLatinDigits(textUpTo(60)(typed));
  return /^[\d +\-–().,/]+$/.test(text) ? text : refuse('A phone number takes digits, not letters');
});

export const money = required(parseMoney, 'Enter an amount');
export const moneyOrZero = optional(parseMoney, 0);
export const positiveMoney = aboveZero(money);
export const quantity = required(parseQuantity, 'Enter a quantity');
export const positiveQuantity = aboveZero(quantity);

export const chosen = (what) => (id) => id || refuse(`Choose ${what}`);
export const flag = (whenEmpty) => (value) => Number(Boolean(value ?? whenEmpty));

export const oneOf = (table, whenEmpty) => (typed) => {
  const value = typed || whenEmpty;
  return Object.keys(table).includes(value) ? value : refuse('Choose one from the list');
};

const EARLIEST_DAY = '1900-01-01';

export const dayUpTo = (today) => (day) => {
  if (!isDay(day)) refuse('Choose a date');
  if (day < EARLIEST_DAY) refuse('This date is too long ago. Check its year');
  return day <= today ? day : refuse('The date cannot be later than today');
};

export function period(input, today) {
  const range = read(input, { from: dayUpTo(today), to: dayUpTo(today) });
  if (range.to < range.from) refuse('The period ends before it starts', 'to');
  return range;
}
