import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { mustFind } from '../records.js';
import { entryDraft, entryRules, guardStock, halvesOf, putStockEntry } from './entries.js';

const savedHalves = async (tx, id) =>
  id ? halvesOf(tx, await mustFind(tx, 'stockEntries', id)) : [];

/** Either half opens the whole transfer, from `siteId` to `toSiteId`. A deleted site is null. */
export async function draft(tx, input) {
  const [first] = await savedHalves(tx, input.id);
  const entry = await entryDraft(tx, first ?? input);
  return entry.kind === 'transferIn'
    ? { ...entry, siteId: null, toSiteId: entry.siteId }
    : { ...entry, toSiteId: entry.otherSiteId };
}

async function save(tx, input) {
  const gone = await savedHalves(tx, input.id);
  // The half that outlived the other's site is edited alone.
  const [lone] = gone.length === 1 ? gone : [];
  const { toSiteId, ...typed } = field.read(input, {
    ...entryRules(tx),
    amount: field.money,
    toSiteId: lone ? () => null : field.chosen('the site that it goes to'),
  });
  const { siteId } = input;
  if (!lone && siteId === toSiteId) refuse('Choose another site', 'toSiteId');
  const transferId = gone[0]?.transferId ?? tx.newId();
  const halves = lone
    ? [{ kind: lone.kind, siteId: lone.siteId }]
    : [
        { kind: 'transferOut', siteId, otherSiteId: toSiteId },
        { kind: 'transferIn', siteId: toSiteId, otherSiteId: siteId },
      ];
  const saved = [];
  for (const [index, half] of halves.entries()) {
    saved.push(
      await putStockEntry(tx, gone[index], { ...typed, ...half, transferId }, input.beforeCount),
    );
  }
  await guardStock(tx, input, { saved, gone });
  return saved.at(-1).id;
}

export const transfers = { reads: { draft }, saves: { save } };
