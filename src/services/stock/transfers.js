import { valueAt } from '../../utils/quantity.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { mustFind } from '../records.js';
import { registersAround } from './available.js';
import { entryDraft, entryRules, guardStock, halvesOf, putStockEntries } from './entries.js';
import { valueColumns, withTypedValue } from './typedValues.js';
import { createValuer } from './worth.js';

const savedHalves = async (tx, id) =>
  id ? halvesOf(tx, await mustFind(tx, 'stockEntries', id)) : [];

/** Either half opens the whole transfer, from `siteId` to `toSiteId`. A deleted site is null. */
export async function draft(tx, input) {
  const [first, arrival] = await savedHalves(tx, input.id);
  const entry = withTypedValue(await entryDraft(tx, first ?? input));
  if (entry.kind === 'transferIn')
    return { ...entry, siteId: null, toSiteId: entry.siteId, arrivalId: entry.id };
  if (first) return { ...entry, toSiteId: entry.otherSiteId, arrivalId: arrival?.id };
  const others = await tx.all('SELECT id FROM sites WHERE id <> :siteId', entry);
  return { ...entry, toSiteId: others.length === 1 ? others[0].id : null };
}

/** The value that a form's transfer would be given. One from a deleted site keeps its own rate. */
export async function preview(tx, { id, siteId, materialId, date, ...input }) {
  const quantity = field.peekOne(input.quantity, field.quantity) ?? 0;
  const [edited] = await savedHalves(tx, id);
  if (!siteId) return { value: valueAt(edited, quantity) };
  const [{ entries, day }] = await registersAround(tx, { siteId, materialId, date });
  const valuer = createValuer(tx, day);
  valuer.addDay(entries.filter((entry) => entry.date === date));
  return { value: await valuer.ofTransfer({ seq: edited?.seq ?? Infinity, date, quantity }) };
}

function halvesFor(lone, { siteId }, { toSiteId, quantity }, value) {
  if (!lone) {
    if (siteId === toSiteId) refuse('Choose another site', 'toSiteId');
    return [
      { kind: 'transferOut', siteId, otherSiteId: toSiteId },
      { kind: 'transferIn', siteId: toSiteId, otherSiteId: siteId },
    ];
  }
  const amount = value.valueTyped ? value.amount : valueAt(lone, quantity);
  return [{ kind: lone.kind, siteId: lone.siteId, amount }];
}

async function save(tx, input) {
  const gone = await savedHalves(tx, input.id);
  // The half that outlived the other's site is edited alone.
  const [lone] = gone.length === 1 ? gone : [];
  const typed = field.read(input, {
    ...entryRules(tx),
    amount: field.optional(field.money),
    toSiteId: lone ? () => null : field.chosen('the site that it goes to'),
  });
  const { materialId, date, quantity, note } = typed;
  const value = await valueColumns(tx, input, gone[0], typed);
  const transferId = gone[0]?.transferId ?? tx.newId();
  const saved = await putStockEntries(
    tx,
    halvesFor(lone, input, typed, value).map((half, index) => ({
      before: gone[index],
      entry: { materialId, date, quantity, note, transferId, ...value, ...half },
      beforeCount: half.kind === 'transferIn' ? input.toBeforeCount : input.beforeCount,
    })),
  );
  await guardStock(tx, input, { saved, gone });
  return saved.at(-1).id;
}

export const transfers = { reads: { draft, preview }, saves: { save } };
