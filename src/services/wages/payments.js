// The two amounts of a payment of wages, against a worker's standing: what is paid, and what is recovered.
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { earlierOf, shiftDay } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { choose } from '../../utils/refusal.js';
import * as field from '../fields.js';

const ROUND = 10_00;
const MOST_ODD = 99_99;

export const PAYMENT_RULES = {
  paid: field.money,
  recovered: field.moneyOrZero,
  mode: field.oneOf(PAYMENT_MODES, 'cash'),
};

/** The text of both fields. One that the user has not typed makes room for the other. */
export function proposeAmounts({ free, recovered, payable }, typed) {
  const given = field.peek(
    { ...typed, recovered: typed.recovered ?? moneyText(recovered) },
    PAYMENT_RULES,
  );
  const room = Math.min(recovered, free - (given.paid ?? payable));
  return {
    paid: typed.paid ?? moneyText(Math.max(0, free - (given.recovered ?? recovered))),
    recovered: typed.recovered ?? moneyText(Math.max(0, room)),
  };
}

/** What a round payment leaves owed, or pays over when below zero. Zero for any other payment. */
function oddRupees({ free, earnedEver }, { paid, recovered }) {
  const odd = free - recovered - paid;
  const isSmall = Math.abs(odd) <= Math.min(MOST_ODD, paid / 2);
  return paid % ROUND === 0 && isSmall && odd <= earnedEver ? odd : 0;
}

/** A standing paid as proposed and in cash, but for the user's `change`, with what that leaves. */
export function chosenPayment(standing, change) {
  const kind = standing.marked ? 'settlement' : 'balance';
  const chosen = { ...standing, kind, paid: standing.payable, mode: 'cash', ...change };
  const odd = chosen.settlesOdd ? oddRupees(standing, chosen) : 0;
  const peshgiLeft = Math.max(0, standing.peshgi - chosen.recovered);
  return { ...chosen, odd, peshgiLeft, carried: standing.due - odd - chosen.paid + peshgiLeft };
}

function askAboutPeshgi(money, input, { name, peshgi, free, payable }, { paid, recovered }) {
  const short = Math.min(free - paid, peshgi) - recovered;
  if (paid >= payable || short <= 0) return 0;
  const answer = choose(input, {
    code: 'less',
    title: 'Paying less',
    message: `Is the other ${money(free - paid - recovered)} still owed to ${name}, or does it go against the peshgi?`,
    choices: [
      { value: 'owed', label: 'Still owed' },
      { value: 'peshgi', label: 'Against the peshgi' },
    ],
  });
  return answer === 'peshgi' ? short : 0;
}

const askToSettle = (money, input, odd) =>
  choose(input, {
    code: 'odd',
    title: `The odd ${money(Math.abs(odd))}`,
    message: `This is ${money(Math.abs(odd))} ${odd > 0 ? 'less' : 'more'} than is payable. Carry that to the next payday, or settle it as ${odd > 0 ? 'a cut' : 'extra pay'}?`,
    choices: [
      { value: 'carry', label: 'Carry it' },
      { value: 'settle', label: 'Settle it' },
    ],
  }) === 'settle';

/** Asks what becomes of any difference from what is payable, and returns the payment as answered. */
export function settleDifference(money, input, standing, typed) {
  const recovered = typed.recovered + askAboutPeshgi(money, input, standing, typed);
  const odd = oddRupees(standing, { ...typed, recovered });
  return { ...typed, recovered, settlesOdd: odd !== 0 && askToSettle(money, input, odd) };
}

/** The entry that settles a payment's odd rupees, on the last day that the payment covers. */
export const roundingEntry = ({ id, siteId, workerId, kind, from, to, odd }) => ({
  siteId,
  workerId,
  date: kind === 'balance' && from ? earlierOf(to, shiftDay(from, -1)) : to,
  kind: odd > 0 ? 'cut' : 'extraPay',
  amount: Math.abs(odd),
  note: 'Rounded off',
  paymentId: id,
});
