// Bills, payments, advances, discounts and refunds, as typed straight into a khata.
import { HAND_ENTRIES } from '../../constants/khata.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { moneyText } from '../../utils/money.js';
import { photosOf, setPhotos } from '../entryPhotos.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { billColumns, billDraft, billRules } from './bills.js';
import { hasOpenChallans } from './openChallans.js';
import { inSameKhata, outcomeOf, standingOf } from './outcome.js';
import { askAboutPaidNow, putPaidNow } from './paidNow.js';
import { moveRestDiscount, ORDINARY, putRestDiscount } from './rests.js';
import { askAboutShares, correctShares, otherShares } from './shares.js';
import { warnOfSlips } from './slips.js';

/** A new payment settles up to the end of a past range on screen, given as `upTo`. */
export async function draft(tx, { id, siteId, supplierId, type, upTo }) {
  const saved = await findEdited(tx, 'khataEntries', id);
  const entry = saved ?? {
    siteId,
    supplierId,
    type,
    date: tx.today,
    upTo: upTo < tx.today ? upTo : null,
  };
  const standing = await standingOf(tx, entry);
  const isBill = entry.type === 'bill';
  return {
    ...entry,
    standing,
    mode: entry.mode ?? 'cash',
    amount: saved && moneyText(saved.amount),
    discountRest: standing.savedDiscount ? 'kept' : null,
    photos: saved ? await photosOf(tx, { khataEntryId: id }) : [],
    shares: saved ? await otherShares(tx, saved) : [],
    mayBeForChallans: isBill && !saved && (await hasOpenChallans(tx, standing)),
    ...(isBill && (await billDraft(tx, standing, saved))),
  };
}

const rulesOf = (tx, type, input) => ({
  supplierId: field.chosen('a supplier'),
  ...(type === 'bill' ? billRules(input) : { amount: field.positiveMoney }),
  date: field.dayUpTo(tx.today),
  upTo: type === 'payment' ? field.optional(field.dayUpTo(tx.today)) : () => null,
  mode: field.oneOf(PAYMENT_MODES, 'cash'),
  note: field.note,
});

/** An entry stands by itself once it leaves its khata, and so does a discount that is typed larger. */
function brokenLinks(before, entry) {
  if (!inSameKhata(before, entry)) return { challanId: null, billId: null, ...ORDINARY };
  return entry.amount > before.amount && ORDINARY;
}

/** What is saved along with a bill, and along with a payment. */
const SAVED_WITH = {
  bill(tx, input, { entry, before, typed }) {
    const owner = { ...entry, billId: entry.id, bill: entry.amount, formerDate: before?.date };
    return putPaidNow(tx, input, owner, typed);
  },
  async payment(tx, input, { entry, before, standing }) {
    if (before) {
      await moveRestDiscount(tx, before, entry);
      await correctShares(tx, input, before, entry);
    }
    if (typeof input.discountRest !== 'boolean') return;
    const { discount, rest } = outcomeOf(standing, { ...input, type: entry.type });
    await putRestDiscount(tx, entry, { amount: discount, rest });
  },
};

export async function save(tx, input) {
  const before = await findEdited(tx, 'khataEntries', input.id);
  const { type } = before ?? field.read(input, { type: field.oneOf(HAND_ENTRIES) });
  const typed = field.read(input, rulesOf(tx, type, input));
  const { supplierId, amount, date, upTo, mode, note } = typed;
  const place = { siteId: input.siteId, supplierId, type, date, upTo };
  const standing = await standingOf(tx, { ...place, id: input.id });
  const entry = {
    ...place,
    amount,
    note,
    mode: HAND_ENTRIES[type].movesMoney ? mode : null,
    ...(type === 'bill' && billColumns(typed, standing, before)),
  };
  const wasHere = before && inSameKhata(before, entry);
  await warnOfSlips(tx, input, entry, standing, wasHere ? before : null);

  const id = await tx.putEntry('khataEntries', input.id, {
    ...entry,
    ...(before && brokenLinks(before, entry)),
  });
  await setPhotos(tx, { khataEntryId: id }, input.photos);
  await SAVED_WITH[type]?.(tx, input, { entry: { ...entry, id }, before, typed, standing });
  return id;
}

export async function remove(tx, input) {
  const entry = await mustFind(tx, 'khataEntries', input.id);
  if (entry.type === 'bill') await askAboutPaidNow(tx, input, { billId: entry.id });
  await askAboutShares(tx, input, entry);
  await tx.remove('khataEntries', entry.id);
}
