// A worker who left is brought back, not added again: a second record would lose their advance.
import { balanceWords, totalBalances } from '../../utils/money.js';
import { choose } from '../../utils/refusal.js';
import { nameKeyOf } from '../../utils/text.js';

/** Makes active those who had left. Their old sites are dropped, or "Mark all" there would pay them. */
export async function bringBack(tx, workerIds) {
  const returning = await tx.all(
    `SELECT id, 1 AS active FROM workers
     WHERE NOT active AND id IN (SELECT value FROM json_each(:workerIds))`,
    { workerIds },
  );
  if (!returning.length) return;
  await tx.updateMany('workers', returning, { by: ['id'], set: ['active'] });
  await tx.run(
    "DELETE FROM siteWorkers WHERE workerId IN (SELECT value ->> 'id' FROM json_each(:returning))",
    { returning },
  );
}

/** Asks whether a new worker is a namesake who left, if there is one. The answer has their `id` if so. */
export async function askIfReturning(tx, input) {
  const former = await tx.get(
    `SELECT id, name,
       (SELECT json_group_array(owed) FROM accounts WHERE holderId = id AND owed <> 0) AS balances
     FROM workers WHERE nameKey = :key AND NOT active ORDER BY updatedAt DESC`,
    { key: nameKeyOf(input.name) },
  );
  if (!former) return null;
  const { toPay, advances } = totalBalances(JSON.parse(former.balances));
  const balances = [toPay, -advances].filter(Boolean).map((paise) => balanceWords(paise, tx.money));
  const standing = balances.length ? `, with ${balances.join(' and ')}` : '';
  const dropped = input.opening ? ', in place of the opening balance that you typed' : '';
  const answer = choose(input, {
    code: 'returning',
    title: 'Is this the same person?',
    message: `${former.name} worked for you and left${standing}. Bringing them back keeps their history${dropped}. For someone else, add a father’s name or a nickname.`,
    choices: [
      { value: 'new', label: 'Add as someone else' },
      { value: 'back', label: 'Bring them back' },
    ],
  });
  return { id: answer === 'back' ? former.id : null };
}

/** The new worker's form as an edit of the one who left. What it leaves empty stays, and new rates are a raise. */
export const asReturning = (former, { opening, ...input }) => ({
  ...former,
  ...Object.fromEntries(Object.entries(input).filter(([, typed]) => typed)),
  active: true,
  reason: 'raise',
});
