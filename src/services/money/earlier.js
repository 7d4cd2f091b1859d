// What a site had spent and received when its notebook was brought in.
import { moneyTextOrNone } from '../../utils/money.js';
import * as field from '../fields.js';
import { mustFind } from '../records.js';

const FIGURES = ['workforce', 'material', 'other', 'received'];
const forFigures = (make) => Object.fromEntries(FIGURES.map((name) => [name, make(name)]));

export const readContract = (typed) => field.moneyOrZero(typed) || null;

export const earlierAt = (tx, siteId) =>
  tx.get('SELECT * FROM earlierFigures WHERE siteId = :siteId', { siteId });

export async function earlierDraft(tx, { siteId }) {
  const { name, contract } = await mustFind(tx, 'sites', siteId);
  const saved = await earlierAt(tx, siteId);
  return {
    id: saved?.id,
    siteId,
    siteName: name,
    contract: moneyTextOrNone(contract),
    ...forFigures((figure) => moneyTextOrNone(saved?.[figure])),
  };
}

/** It also sets the site's contract value, if the input has that field. */
async function save(tx, input) {
  const { id: siteId } = await mustFind(tx, 'sites', input.siteId);
  const { contract, ...figures } = field.read(input, {
    ...forFigures(() => field.moneyOrZero),
    contract: readContract,
  });
  if ('contract' in input) await tx.update('sites', siteId, { contract });
  const saved = await earlierAt(tx, siteId);
  if (Object.values(figures).some(Boolean))
    await tx.putEntry('earlierFigures', saved?.id, { siteId, ...figures });
  else await remove(tx, { siteId });
  return siteId;
}

const remove = (tx, { siteId }) =>
  tx.run('DELETE FROM earlierFigures WHERE siteId = :siteId', { siteId });

export const earlier = { reads: { draft: earlierDraft }, saves: { save, remove } };
