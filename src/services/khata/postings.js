import { FIRST_DAY, formatDay } from '../../utils/dates.js';
import { quantityText } from '../../utils/quantity.js';
import { dotted } from '../../utils/text.js';
import { costItem, nameIn } from '../postings/items.js';
import { measuredAmount } from './bills.js';
import { DISCOUNT_ITEM, DISCOUNTED_HEADS, offColumn } from './discounts.js';

const NAME = `${nameIn('suppliers', 'supplierId')} AS name`;

// `paid` is what a gang's agreed amount is held against.
const paying = (paid, { mode, against }) => ({ owed: -paid, cash: -paid, paid, mode, against });

const MEANINGS = {
  bill: ({ amount, head, supplierId }) => [
    { owed: amount, ...(head && { cost: amount, head, item: costItem('supplier', supplierId) }) },
  ],
  payment: (entry) => [paying(entry.amount, entry)],
  advance: (entry) => [paying(entry.amount, entry)],
  refund: (entry) => [paying(-entry.amount, entry)],
  discount(entry) {
    const [first, ...others] = DISCOUNTED_HEADS.filter((head) => entry[offColumn(head)]).map(
      (head) => ({ cost: -entry[offColumn(head)], head, item: DISCOUNT_ITEM }),
    );
    return [{ owed: -entry.amount, ...first }, ...others];
  },
};

function describeBill({ quantity, unitName, rate, amount }, money) {
  if (quantity === null) return {};
  const detail = `${[quantityText(quantity), unitName].filter(Boolean).join(' ')} at ${money(rate)}`;
  const measured = measuredAmount({ quantity, rate });
  const lines = [
    { label: detail, amount: measured },
    { label: 'Adjusted on the bill', amount: amount - measured },
  ];
  return { detail, ...(measured !== amount && { lines }) };
}

const describePayment = (
  { challanId, billId, upTo, date, amount, elsewhere, otherSites },
  money,
) => ({
  detail: dotted(
    challanId && 'Paid on delivery',
    billId && 'Paid with its bill',
    upTo && upTo < date && `For bills up to ${formatDay(upTo)}`,
    elsewhere && `Part of ${money(amount + elsewhere)}, shared with ${otherSites}`,
  ),
});

const DETAILS = {
  bill: describeBill,
  payment: describePayment,
  discount: ({ leftBy }, money) => ({ detail: leftBy && `Left on a payment of ${money(leftBy)}` }),
};

const ofOtherShares = (figure) => `(
  SELECT ${figure} FROM khataEntries share JOIN sites site ON site.id = share.siteId
  WHERE share.splitId = entry.splitId AND share.id <> entry.id)`;

export const khataSource = {
  postedWith: `coalesce((SELECT seq FROM challans WHERE id = entry.challanId),
    (SELECT seq FROM khataEntries WHERE id = entry.billId)) AS against`,
  postingsOf: (entry) =>
    MEANINGS[entry.type](entry).map((posting) => ({ supplierId: entry.supplierId, ...posting })),
  describedWith: `${NAME}, EXISTS (SELECT 1 FROM photos WHERE khataEntryId = entry.id) AS hasPhoto,
    (SELECT amount FROM khataEntries WHERE id = entry.restOfId) AS leftBy,
    ${ofOtherShares('sum(share.amount)')} AS elsewhere,
    ${ofOtherShares("group_concat(site.name, ', ')")} AS otherSites`,
  describe: (entry, money) => ({
    kind: entry.type,
    name: entry.name,
    hasPhoto: Boolean(entry.hasPhoto),
    ...DETAILS[entry.type]?.(entry, money),
  }),
};

export const openingBalanceSource = {
  postingsOf: ({ supplierId, amount }) => [{ supplierId, owed: amount, date: FIRST_DAY }],
  describedWith: NAME,
  describe: ({ name, siteId, supplierId }) => ({
    kind: 'supplierOpening',
    name,
    params: { id: supplierId, siteId },
  }),
};

export const tallySource = {
  postingsOf: () => [],
  describedWith: NAME,
  describe: ({ name }) => ({ kind: 'tally', name }),
};
