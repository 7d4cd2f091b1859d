import { formatScaled, multiplyDivide, parseScaled, splitScaled } from './numbers.js';
import { refuse } from './refusal.js';

const THOUSAND = 1000_00;
const LAKH = 100 * THOUSAND;
const CRORE = 100 * LAKH;
export const MOST_PAISE = 1000 * CRORE;

export function withinMoneyLimit(paise, field) {
  if (paise > MOST_PAISE) refuse('One amount can be at most 1,000 crore', field);
  return paise;
}

export const parseMoney = (typed) =>
  withinMoneyLimit(parseScaled(typed, 2, 'Money takes at most two decimals'));

/** An amount with no symbol, as a field holds it. */
export function moneyText(paise) {
  const [whole, fraction] = splitScaled(paise, 2);
  return fraction === '00' ? whole : `${whole}.${fraction}`;
}

/** The same for a field that may be left empty. */
export const moneyTextOrNone = (paise) => (paise ? moneyText(paise) : '');

/** A large figure to the rupee, for a glance. The screens behind it keep the paise. */
export const roundIfLarge = (paise) =>
  Math.abs(paise) < 10 * THOUSAND
    ? paise
    : Math.sign(paise) * multiplyDivide(Math.abs(paise), 1, 100) * 100;

export const formatMoney = (paise, symbol) => `${paise < 0 ? '−' : ''}${symbol}${moneyText(paise)}`;

/** What is owed to a worker or a supplier, worded so that it needs no sign or colour. */
export function balanceWords(paise, money) {
  if (paise === 0) return 'Nothing due';
  return paise > 0 ? `${money(paise)} due` : `advance ${money(-paise)}`;
}

export const moreOrLess = (paise, money) =>
  `${money(Math.abs(paise))} ${paise < 0 ? 'less' : 'more'}`;

/** "1 crore 25 lakh", so that a stray zero is noticed. Empty below a lakh. */
export function amountInWords(paise) {
  if (paise < LAKH) return '';
  const part = (count, word) => count > 0 && `${formatScaled(count, 0)} ${word}`;
  return [
    part(Math.floor(paise / CRORE), 'crore'),
    part(Math.floor((paise % CRORE) / LAKH), 'lakh'),
    part(Math.floor((paise % LAKH) / THOUSAND), 'thousand'),
    paise % THOUSAND > 0 && moneyText(paise % THOUSAND),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Dues and advances totalled apart, so that one never hides the other. */
export function totalBalances(balances) {
  const sum = (sign) => balances.reduce((total, paise) => total + Math.max(0, sign * paise), 0);
  return { toPay: sum(1), advances: sum(-1) };
}
