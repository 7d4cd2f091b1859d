// Money that is nobody's wage or bill: the client's receipts, and the contractor's own.
import { CASH_KINDS } from '../../constants/entries.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { moneyText } from '../../utils/money.js';
import { warn } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { siteSpend } from './spend.js';

export async function cashEntryDraft(tx, { id, siteId, kind = 'receipt' }) {
  if (!id) return { siteId, kind, date: tx.today, mode: 'cash' };
  const entry = await mustFind(tx, 'cashEntries', id);
  return { ...entry, amount: moneyText(entry.amount) };
}

async function warnIfPastContract(tx, input) {
  await tx.post();
  const { toCollect } = await siteSpend(tx, await mustFind(tx, 'sites', input.siteId));
  if (toCollect < 0) {
    warn(input, {
      code: 'pastContract',
      title: 'More than the contract',
      message: `The client will have paid ${tx.money(-toCollect)} more than the contract value.`,
      action: 'Save anyway',
    });
  }
}

async function save(tx, input) {
  const entry = field.read(input, {
    kind: field.oneOf(CASH_KINDS),
    amount: field.positiveMoney,
    date: field.dayUpTo(tx.today),
    mode: field.oneOf(PAYMENT_MODES, 'cash'),
    note: field.note,
  });
  const before = await findEdited(tx, 'cashEntries', input.id);
  const id = await tx.putEntry('cashEntries', input.id, { ...entry, siteId: input.siteId });
  const receivedBefore = before?.kind === 'receipt' ? before.amount : 0;
  if (entry.kind === 'receipt' && entry.amount > receivedBefore)
    await warnIfPastContract(tx, input);
  return id;
}

const remove = (tx, { id }) => tx.remove('cashEntries', id);

export const cashEntries = { reads: { draft: cashEntryDraft }, saves: { save, remove } };
