// The shares of one payment across sites. Each is a payment at its own site, and knows the others.
import { choose } from '../../utils/refusal.js';
import { moveRestDiscount } from './rests.js';

export const otherShares = (tx, { id, splitId }) =>
  splitId
    ? tx.all(
        `SELECT share.*, site.name AS siteName FROM khataEntries share JOIN sites site ON site.id = siteId
         WHERE splitId = :splitId AND share.id <> :id ORDER BY share.seq`,
        { id, splitId },
      )
    : [];

/** The other shares, if the user wants them included. */
async function sharesChosen(tx, input, payment, { title, choices }) {
  const others = await otherShares(tx, payment);
  if (!others.length) return [];
  const listed = others.map(({ amount, siteName }) => `${tx.money(amount)} at ${siteName}`);
  const message = `This ${tx.money(payment.amount)} was paid together with ${listed.join(' and ')}.`;
  return choose(input, { code: 'shares', title, message, choices }) === 'all' ? others : [];
}

/** Call this before deleting a payment. */
export async function askAboutShares(tx, input, payment) {
  const others = await sharesChosen(tx, input, payment, {
    title: 'And its other shares?',
    choices: [
      { value: 'one', label: 'Delete only this share' },
      { value: 'all', label: 'Delete the whole payment' },
    ],
  });
  for (const { id } of others) await tx.remove('khataEntries', id);
}

/** One payment has one supplier, date and mode. A share that alone gets another stands by itself. */
export async function correctShares(tx, input, before, { supplierId, date, mode }) {
  const shared = { supplierId, date, mode };
  const isChanged = Object.keys(shared).some((column) => shared[column] !== before[column]);
  if (!before.splitId || !isChanged) return;
  const others = await sharesChosen(tx, input, before, {
    title: 'Change its other shares too?',
    choices: [
      { value: 'all', label: 'Change the whole payment' },
      { value: 'one', label: 'Change only this share' },
    ],
  });
  if (!others.length) await tx.update('khataEntries', before.id, { splitId: null });
  for (const share of others) {
    await tx.update('khataEntries', share.id, shared);
    await moveRestDiscount(tx, share, { ...share, ...shared });
  }
}
