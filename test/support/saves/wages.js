import { planPayday } from '../../../src/services/wages/payday.js';
import { adding, editing, march, removing } from './inputs.js';

export async function addRecords({ books, on, ids, lakeId, rekhaId }) {
  ids.settlement = await on(4, books.settlements.save, {
    from: march(2),
    to: march(3),
    paid: '1,500',
  });
  ids.balance = await on(5, books.wages.save, { kind: 'balance', amount: '300' });
  ids.kharchi = await on(4, books.wages.save, {
    workerId: rekhaId,
    kind: 'advance',
    amount: '2,000',
  });
  ids.repayment = await on(5, books.wages.save, {
    workerId: rekhaId,
    kind: 'repayment',
    amount: '100',
  });
  ids.moved = await on(6, books.wages.moveAdvance, {
    workerId: rekhaId,
    toSiteId: lakeId,
    amount: '400',
  });
}

export const INPUTS = {
  'wages.save': [
    adding({ kind: 'advance', amount: '10' }),
    editing('wages', 'moved', { amount: '450' }),
  ],
  'wages.moveAdvance': [
    ({ here, rekhaId, lakeId }) => ({ ...here, workerId: rekhaId, toSiteId: lakeId, amount: '10' }),
  ],
  'wages.remove': removing('moved', 'settlement'),
  'settlements.save': [
    adding({ from: march(4), to: march(9), paid: '900' }),
    editing('settlements', 'settlement', { paid: '1' }),
  ],
  'payday.payAll': [
    async ({ books, siteId, date: to }) => ({
      siteId,
      to,
      ...planPayday((await books.payday.sheet({ siteId, to })).rows),
    }),
  ],
};
