import { planPayday } from '../../../src/services/wages/payday.js';
import { adding, editing, march, removing } from './inputs.js';

export async function addRecords({ books, on, ids, lakeId, rekhaId }) {
  const { wages, settlements, movedAdvances, workerOpenings } = books;
  const rekha = (day, save, more) => on(day, save, { workerId: rekhaId, ...more });
  ids.settlement = await on(4, settlements.save, {
    from: march(2),
    to: march(3),
    paidOn: march(4),
    paid: '1,500',
  });
  ids.balance = await on(5, settlements.save, { kind: 'balance', paidOn: march(5), paid: '300' });
  ids.extraPay = await on(4, wages.save, { kind: 'extraPay', amount: '150', note: 'Fare' });
  ids.cut = await on(4, wages.save, { kind: 'cut', amount: '150', note: 'Came late' });
  ids.workerOpening = await on(1, workerOpenings.save, { opening: '100' });
  ids.kharchi = await rekha(4, wages.save, { kind: 'advance', amount: '2,000' });
  ids.repayment = await rekha(5, wages.save, { kind: 'repayment', amount: '100' });
  ids.moved = await rekha(6, movedAdvances.save, { toSiteId: lakeId, amount: '400' });
  ids.writeOff = await rekha(6, wages.save, { kind: 'writeOff', amount: '100' });
  ids.instalment = await rekha(7, wages.save, { kind: 'instalment', instalment: '200' });
}

const forRekha =
  (typed) =>
  ({ here, rekhaId, lakeId }) => ({ ...here, workerId: rekhaId, toSiteId: lakeId, ...typed });

export const INPUTS = {
  'wages.save': [
    adding({ kind: 'advance', amount: '10' }),
    adding({ kind: 'peshgi', amount: '5,000', instalment: '100' }),
    forRekha({ kind: 'repayment', amount: '10' }),
    editing('wages', 'kharchi', { amount: '2,100' }),
    editing('wages', 'cut', { amount: '140' }),
    editing('wages', 'writeOff', { amount: '90' }),
    editing('wages', 'instalment', { date: march(4) }),
  ],
  'wages.giveKharchi': [
    ({ here, workerId, rekhaId }) => ({ ...here, amounts: { [workerId]: '20', [rekhaId]: '30' } }),
  ],
  'wages.remove': removing('moved', 'settlement'),
  'wages.undo': [({ ids }) => ({ ids: [ids.balance, ids.extraPay] })],
  'workerOpenings.save': [
    forRekha({ opening: '900', isAdvance: true, instalment: '50' }),
    adding({ opening: '' }),
  ],
  'movedAdvances.save': [
    forRekha({ amount: '10', instalment: '5' }),
    editing('movedAdvances', 'moved', { amount: '450' }),
  ],
  'settlements.save': [
    adding({ from: march(4), to: march(9), paid: '900' }),
    editing('settlements', 'settlement', { paid: '1' }),
  ],
  'payday.payAll': [
    async ({ books, siteId, workerId, date: to }) => ({
      siteId,
      to,
      ...planPayday((await books.payday.sheet({ siteId, to })).rows, {
        [workerId]: { paid: 980_00, settlesOdd: true },
      }),
    }),
  ],
};
