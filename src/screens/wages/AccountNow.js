import { FigureLines, useBalance } from '../../components/Figures.js';
import { Card } from '../../components/Layout.js';
import { useMoney } from '../../contexts/services.js';
import { useRead } from '../../queries/useRead.js';
import { workerAccount } from '../../queries/wages.js';
import { dotted } from '../../utils/text.js';
import { BalanceElsewhere } from './BalanceElsewhere.js';

export const accountTitle = ({ workerName, siteName }) => dotted(workerName, siteName);

/** A draft's account, kept fresh: an advance can be brought here while its form is open. */
export function useAccount({ account }) {
  const { siteId, workerId } = account;
  return useRead(workerAccount, { siteId, workerId }) ?? account;
}

export function AccountNow({ account }) {
  const money = useMoney();
  const balance = useBalance();
  const lines = [
    ['Balance now', balance(account.due).value],
    account.peshgi > 0 && ['Peshgi left', money(account.peshgi)],
    account.peshgi > 0 && ['Apart from the peshgi', balance(account.wagesDue).value],
  ];
  return (
    <>
      <Card tinted>
        <FigureLines lines={lines} />
      </Card>
      <BalanceElsewhere {...account} />
    </>
  );
}
