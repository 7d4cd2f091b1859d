import { balanceWords } from '../../utils/money.js';

/** What a row of the workers' list holds at other sites, or nothing. */
export function standingElsewhere({ dueElsewhere, advanceElsewhere }, money) {
  const balances = [dueElsewhere, advanceElsewhere].filter(Boolean);
  return (
    balances.length > 0 &&
    `${balances.map((paise) => balanceWords(paise, money)).join(' and ')} elsewhere`
  );
}
