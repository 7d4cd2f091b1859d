import { useMoney, useServices } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { paySlip } from '../../reports/paySlip.js';

export function useShareSlip(siteName) {
  const { outbox } = useServices();
  const money = useMoney();
  const [act] = useAction();
  return (payment) => act(() => outbox.shareText(paySlip(payment, siteName, money)), 'Not shared');
}
