import { Notice } from '../../components/Notice.js';
import { useMoney } from '../../contexts/services.js';
import { useOpenEntry } from '../../hooks/useAction.js';
import { elsewhereWords } from '../../reports/paySlip.js';

/** A worker's balances at other sites. They are never added to this site's. */
export function BalanceElsewhere({ siteId, workerId, elsewhere }) {
  const money = useMoney();
  const open = useOpenEntry();
  return elsewhere.map((other) => (
    <Notice
      key={other.siteId}
      icon="swap-horizontal"
      message={elsewhereWords(other, money)}
      action={other.due < 0 && 'Bring advance here'}
      onPress={() =>
        open({ kind: 'movedAdvance', params: { siteId: other.siteId, toSiteId: siteId, workerId } })
      }
    />
  ));
}
