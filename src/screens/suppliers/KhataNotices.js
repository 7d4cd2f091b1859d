import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { differenceWords, pendingWords, tallyTitle } from '../../reports/khataWording.js';
import { dotted } from '../../utils/text.js';

export function PendingNotice({ account: { siteId, supplierId }, count, siteName }) {
  const link = useLink();
  return (
    count > 0 && (
      <Notice
        message={dotted(siteName, pendingWords(count))}
        action="Fill in rates"
        {...link('PendingRates', { siteId, supplierId })}
      />
    )
  );
}

const titleOf = (tally) => `${tallyTitle(tally)}${tally.siteId ? '' : ', for all sites'}`;

/** The latest tally, while the khata agrees with it. */
export const TalliedLine = ({ tally }) =>
  tally?.difference === 0 && <Text variant="caption">{titleOf(tally)}</Text>;

/** The latest tally, once the khata differs from it. */
export function TallyNotice({ tally }) {
  const link = useLink();
  const money = useMoney();
  return (
    Boolean(tally?.difference) && (
      <Notice
        message={`${titleOf(tally)}. ${differenceWords(tally, money)} than was agreed.`}
        action="Open tally"
        {...link('TallyForm', { id: tally.id })}
      />
    )
  );
}
