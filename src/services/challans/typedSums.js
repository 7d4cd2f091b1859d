// A typed amount or total stays as typed, but not without a question once what it was typed for
// has changed. The form carries a stamp beside each: `amountFor` on a line, and `totalFor`.
import { choose, warn } from '../../utils/refusal.js';
import { lineWords } from './breakdown.js';
import { amountAtRate, priced, workedOutBill } from './pricing.js';

const lineBasis = ({ typedQuantity, unit, unitRate }) => [typedQuantity, unit, unitRate].join();

/** A sum typed before its quantity is taken to be for whatever quantity follows. */
export const amountStamp = (line) =>
  line.typedQuantity && { sum: line.typedAmount, basis: lineBasis(line) };

export function totalStamp({ lines, charges, typedTotal }) {
  if (lines.some(({ typedQuantity }) => !typedQuantity)) return null;
  const bases = lines.map((line) => [lineBasis(line), line.typedAmount, line.gst].join());
  return { sum: typedTotal, basis: [charges, ...bases.sort()].join(';') };
}

const isOutdated = (then, now) =>
  now.sum !== null && then?.sum === now.sum && then.basis !== now.basis;

/** The typed sum, or null if the user would rather have it worked out. */
function askToKeep(tx, input, { typed, workedOut, ...question }) {
  if (typed === workedOut) return typed;
  const keep = `Keep ${tx.money(typed)}`;
  if (workedOut === null) {
    warn(input, { ...question, action: keep });
    return typed;
  }
  const answer = choose(input, {
    ...question,
    message: `${question.message} It works out to ${tx.money(workedOut)}.`,
    choices: [
      { value: 'keep', label: keep },
      { value: 'workOut', label: `Use ${tx.money(workedOut)}` },
    ],
  });
  return answer === 'keep' ? typed : null;
}

function amountToSave(tx, input, line, at) {
  if (!isOutdated(input.lines[at].amountFor, amountStamp(line))) return line.typedAmount;
  return askToKeep(tx, input, {
    code: `typedAmount${at}`,
    title: 'Is the amount still right?',
    message: `${lineWords(line)}: its amount of ${tx.money(line.typedAmount)} was typed before the quantity or rate changed.`,
    typed: line.typedAmount,
    workedOut: amountAtRate(line),
  });
}

function totalToSave(tx, input, challan) {
  if (!isOutdated(input.totalFor, totalStamp(challan))) return challan.typedTotal;
  return askToKeep(tx, input, {
    code: 'typedTotal',
    title: 'Is the total still right?',
    message: `The total of ${tx.money(challan.typedTotal)} was typed before the items or charges changed.`,
    typed: challan.typedTotal,
    workedOut: workedOutBill(challan),
  });
}

/** The challan as the user wants it, once asked about each outdated sum. */
export function withSumsConfirmed(tx, input, challan) {
  if (challan.source === 'client') return challan;
  const lines = challan.lines.map((line, at) => ({
    ...line,
    typedAmount: amountToSave(tx, input, line, at),
  }));
  return priced({ ...challan, lines, typedTotal: totalToSave(tx, input, { ...challan, lines }) });
}
