// The figures of the two papers for a client. The statement must never carry a cost.
import { mustFind } from '../records.js';
import { earlierAt } from './earlier.js';
import { siteSpend, spendBreakdown } from './spend.js';

export async function clientAccount(tx, { siteId }) {
  const { name, clientName, contract, ...site } = await mustFind(tx, 'sites', siteId);
  const { received, toCollect } = await siteSpend(tx, { ...site, contract });
  return {
    site: { name, clientName },
    period: { to: tx.today },
    contract,
    received,
    toCollect,
    receivedEarlier: (await earlierAt(tx, siteId))?.received ?? 0,
    receipts: await tx.all(
      `SELECT id, kind, date, amount, mode, note FROM cashEntries
       WHERE siteId = :siteId AND kind = 'receipt' ORDER BY date DESC, seq DESC`,
      { siteId },
    ),
  };
}

async function moneyWent(tx, { siteId, from, to }) {
  const site = await mustFind(tx, 'sites', siteId);
  const { received } = await siteSpend(tx, site, { from, to });
  return {
    site,
    period: { from, to: to ?? tx.today },
    received,
    ...(await spendBreakdown(tx, { siteId, from, to })),
  };
}

export const clientPapers = { reads: { account: clientAccount, moneyWent }, saves: {} };
