import { FigureLine } from '../../components/Figures.js';
import { EntryRow } from '../../components/List.js';
import { Text } from '../../components/Text.js';
import { CHALLAN_SOURCES } from '../../constants/challans.js';
import { STOCK_KINDS } from '../../constants/stock.js';
import { useMoney } from '../../contexts/services.js';
import { entryLink } from '../../hooks/useLink.js';
import { gapFinding } from '../../reports/stockWording.js';
import { challanWords, otherSite } from '../../reports/wording.js';
import { formatDay } from '../../utils/dates.js';
import { formatQuantity } from '../../utils/quantity.js';
import { dotted } from '../../utils/text.js';

function CountResult({ entry: { book, gap, used, loss }, material }) {
  const money = useMoney();
  const { words, tone } = gapFinding(gap, used > 0, material);
  return (
    <Text variant="label" tone={tone}>
      {dotted(
        gap !== 0 && `Book said ${formatQuantity(book, material)}`,
        words,
        loss > 0 && money(loss),
      )}
    </Text>
  );
}

export function RegisterRow({ entry, material }) {
  const money = useMoney();
  const { kind } = entry;
  const value = kind === 'waste' ? entry.loss : entry.amount;
  const caption = dotted(
    entry.supplierName ?? CHALLAN_SOURCES[entry.source]?.name,
    challanWords(entry),
    kind === 'transferIn' && `From ${otherSite(entry)}`,
    kind === 'transferOut' && `To ${otherSite(entry)}`,
    value > 0 && money(value),
    entry.workName,
    entry.cause,
    entry.note,
  );
  return (
    <EntryRow
      title={STOCK_KINDS[kind].label}
      value={formatQuantity(entry.quantity, material)}
      tone={STOCK_KINDS[kind].tone}
      caption={caption}
      {...entryLink(entry.opens)}
    >
      {kind === 'count' && <CountResult entry={entry} material={material} />}
      <FigureLine
        label={formatDay(entry.date)}
        value={`${formatQuantity(entry.level, material)} left`}
      />
    </EntryRow>
  );
}
