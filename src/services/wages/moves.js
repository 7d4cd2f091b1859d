// An advance taken to another site: a repayment here and an advance there, with one `moveId`.
import { moneyText } from '../../utils/money.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited } from '../records.js';
import { beforeSiteBegan } from '../slips.js';
import { workerAccount } from './balances.js';
import { warnOf } from './cautions.js';
import { guarded } from './guards.js';
import { INSTALMENT, typedAmounts } from './typed.js';

/** An entry alone, or both halves of a move. A half is missing once its site has been deleted. */
export const halvesOf = async (tx, entry) =>
  entry.moveId ? tx.all('SELECT * FROM wageEntries WHERE moveId = :moveId', entry) : [entry];

async function findMove(tx, id) {
  const saved = await findEdited(tx, 'wageEntries', id);
  const halves = saved ? await halvesOf(tx, saved) : [];
  const half = (kind) => halves.find((entry) => entry.kind === kind);
  return { saved, left: half('repayment'), arrived: half('advance') };
}

/** `siteId` is where the advance leaves, and `account` is the worker's there. */
export async function draft(tx, { id, siteId, toSiteId, workerId }) {
  const { saved, left, arrived } = await findMove(tx, id);
  const account = await workerAccount(tx, left ?? arrived ?? { siteId, workerId });
  if (saved) {
    const sites = { siteId: left?.siteId, toSiteId: arrived?.siteId };
    return { ...saved, ...typedAmounts(arrived ?? left), ...sites, account };
  }
  return {
    siteId,
    toSiteId,
    workerId,
    date: tx.today,
    amount: account.due < 0 ? moneyText(-account.due) : '',
    instalment: account.peshgi ? moneyText(account.instalment) : '',
    account,
  };
}

async function save(tx, input) {
  const { saved, left, arrived } = await findMove(tx, input.id);
  const siteOf = (half) => (saved && !half ? () => null : field.chosen('a site'));
  const { siteId, toSiteId, instalment, ...typed } = field.read(input, {
    siteId: siteOf(left),
    toSiteId: siteOf(arrived),
    amount: field.positiveMoney,
    instalment: INSTALMENT,
    date: field.dayUpTo(tx.today),
    note: field.note,
  });
  if (siteId === toSiteId) refuse('Choose another site', 'toSiteId');
  const move = { ...typed, workerId: input.workerId, moveId: saved?.moveId ?? tx.newId() };
  const halves = [
    [left, { ...move, kind: 'repayment', siteId, otherSiteId: toSiteId }],
    [arrived, { ...move, kind: 'advance', siteId: toSiteId, otherSiteId: siteId, instalment }],
  ].filter(([, half]) => half.siteId);

  async function write() {
    const written = [];
    for (const [before, half] of halves)
      written.push({ ...half, id: await tx.putEntry('wageEntries', before?.id, half) });
    return written;
  }
  const written = await guarded(tx, [left, arrived], write, 'amount');
  warnOf(input, [move.date !== saved?.date && (await beforeSiteBegan(tx, written[0]))]);
  return written.at(-1).id;
}

export const movedAdvances = { reads: { draft }, saves: { save } };
