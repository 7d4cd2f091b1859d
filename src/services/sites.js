import { SITE_STATUSES } from '../constants/kinds.js';
import { moneyTextOrNone, totalBalances } from '../utils/money.js';
import { nameKeyOf } from '../utils/text.js';
import { together } from '../utils/together.js';
import * as field from './fields.js';
import { supplierBalances } from './khata/balances.js';
import { readContract } from './money/earlier.js';
import { siteSpend } from './money/spend.js';
import { listOfNames, mustFind, warnOfNamesake } from './records.js';
import { stockSummaries } from './stock/summaries.js';
import { workerBalances } from './wages/balances.js';

export const list = listOfNames('sites', '*', "status <> 'active', status DESC, nameKey");

export async function cards(tx) {
  const withSpend = async (site) => ({ ...site, spend: await siteSpend(tx, site) });
  return together((await list(tx)).map(withSpend));
}

export async function draft(tx, { id }) {
  if (!id) return { startDate: tx.today, status: 'active' };
  const site = await mustFind(tx, 'sites', id);
  return {
    ...site,
    budget: moneyTextOrNone(site.budget),
    contract: moneyTextOrNone(site.contract),
  };
}

/** What is still owed and on hand at a site, which deleting it would forget. */
export async function unfinished(tx, { id: siteId }) {
  const workers = await workerBalances(tx, { siteId });
  const suppliers = await supplierBalances(tx, { siteId });
  return {
    workers: totalBalances(workers.map(({ due }) => due)),
    suppliers: totalBalances(suppliers.map(({ balance }) => balance)),
    stock: (await stockSummaries(tx, { siteId })).filter(({ onHand }) => onHand > 0),
  };
}

async function save(tx, input) {
  const site = field.read(input, {
    name: field.name,
    location: field.note,
    clientName: field.label,
    budget: field.moneyOrZero,
    contract: readContract,
    startDate: field.dayUpTo(tx.today),
    status: field.oneOf(SITE_STATUSES, 'active'),
  });
  await warnOfNamesake(
    tx,
    'sites',
    input,
    `There is already a site called ${site.name}. Two of one name are easy to mix up.`,
  );
  return tx.put('sites', input.id, { ...site, nameKey: nameKeyOf(site.name) });
}

const remove = (tx, { id }) => tx.remove('sites', id);

export const sites = { reads: { list, cards, draft, unfinished }, saves: { save, remove } };
