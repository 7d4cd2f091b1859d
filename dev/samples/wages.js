import { FIRST_DAY } from '../../src/utils/dates.js';

const PESHGI = 20_000_00;
const INSTALMENT = 500_00;
const MOVED = 1000_00;

const BLANK = {
  mode: null,
  isAdvance: 0,
  instalment: null,
  recovered: 0,
  periodStart: null,
  periodEnd: null,
  earned: null,
  note: null,
  moveId: null,
  otherSiteId: null,
};

/** Writes one worker's wage entries as their days go by. Their `number` decides what befalls them. */
export function createWageBook({ siteId, workerId, number, firstDay, formerSiteId, newId }) {
  const entries = [];
  const add = (date, kind, amount, more) =>
    entries.push({ siteId, workerId, date, kind, amount, ...BLANK, ...more });
  const pay = (date, kind, amount, more) => add(date, kind, amount, { mode: 'cash', ...more });
  let free = 0;
  let peshgi = 0;
  let weeks = number;
  let week = null;

  if (number % 6 === 1) {
    free = 2350_00;
    add(FIRST_DAY, 'opening', free);
  }

  if (formerSiteId && number % 9 === 2) {
    const move = { moveId: newId(), otherSiteId: formerSiteId };
    pay(firstDay, 'advance', MOVED, { siteId: formerSiteId });
    add(firstDay, 'repayment', MOVED, { ...move, siteId: formerSiteId, otherSiteId: siteId });
    add(firstDay, 'advance', MOVED, move);
    free -= MOVED;
  }

  function earn(date, amount) {
    week ??= { periodStart: date, earned: 0 };
    week.earned += amount;
    free += amount;
  }

  function giveKharchi(date, amount) {
    pay(date, 'advance', amount);
    free -= amount;
  }

  function midweek(date) {
    if (weeks % 13 === 5) {
      add(date, 'extraPay', 200_00, { note: 'Fare' });
      earn(date, 200_00);
    }
    if (weeks % 29 === 11) {
      add(date, 'cut', 100_00, { note: 'Came late' });
      earn(date, -100_00);
    }
    if (number % 5 !== 3) return;
    if (!peshgi) {
      peshgi = PESHGI;
      pay(date, 'advance', PESHGI, { instalment: INSTALMENT, note: 'Wedding at home' });
    } else if (peshgi === PESHGI - 10 * INSTALMENT) {
      peshgi -= 4 * INSTALMENT;
      pay(date, 'repayment', 3 * INSTALMENT);
      add(date, 'writeOff', INSTALMENT, { note: 'Forgiven' });
    }
  }

  function settle(date) {
    const recovered = Math.max(0, Math.min(free, peshgi, INSTALMENT));
    pay(date, 'settlement', Math.max(0, free - recovered), { ...week, periodEnd: date, recovered });
    peshgi -= recovered;
    free = Math.min(0, free);
    weeks += 1;
    week = null;
  }

  return { entries, earn, giveKharchi, midweek, settle };
}
