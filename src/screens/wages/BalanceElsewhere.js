import { useBalance } from '../../components/Figures.js';
import { Notice } from '../../components/Notice.js';
import { useLink } from '../../hooks/useLink.js';

/** A worker's balance at another site. It is never added to this site's. */
export function BalanceElsewhere({ siteId, siteName, workerId, due }) {
  const link = useLink();
  const balance = useBalance();
  return (
    <Notice
      icon="swap-horizontal"
      message={`At ${siteName}: ${balance(due).value}`}
      action={due < 0 && 'Bring advance here'}
      {...link('MoveAdvance', {
        fromSiteId: siteId,
        siteName,
        workerId,
        advance: -due,
      })}
    />
  );
}
