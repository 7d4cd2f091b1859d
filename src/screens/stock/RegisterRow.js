import { FigureLine } from '../../components/Figures.js';
import { EntryRow } from '../../components/List.js';
import { Text } from '../../components/Text.js';
import { STOCK_KINDS } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { challanWords, otherSite, worthWords } from '../../reports/wording.js';
import { formatDay } from '../../utils/dates.js';
import { formatQuantity } from '../../utils/quantity.js';
import { dotted } from '../../utils/text.js';

const FORMS = {
  delivery: 'DeliveryForm',
  use: 'ConsumptionForm',
  waste: 'ConsumptionForm',
  count: 'CountForm',
  return: 'ReturnForm',
  transferIn: 'TransferForm',
  transferOut: 'TransferForm',
};

function titleOf({ kind, isOpening, deliveryId }) {
  if (isOpening) return 'Opening stock';
  return deliveryId ? 'Received less' : STOCK_KINDS[kind].label;
}

function CountResult({ entry: { before, after }, material, rate }) {
  const money = useMoney();
  const gap = Math.abs(before - after);
  if (gap === 0)
    return (
      <Text variant="label" tone="success">
        Matched the book
      </Text>
    );
  return (
    <Text variant="label" tone={after < before ? 'error' : 'success'}>
      {dotted(
        `Book said ${formatQuantity(before, material)}`,
        `${formatQuantity(gap, material)} ${after < before ? 'short' : 'surplus'}`,
        worthWords(rate, gap, money),
      )}
    </Text>
  );
}

export function RegisterRow({ entry, material, rate }) {
  const link = useLink();
  const money = useMoney();
  const { kind } = entry;
  const caption = dotted(
    entry.supplierName,
    challanWords(entry),
    kind === 'transferIn' && `From ${otherSite(entry)}`,
    kind === 'transferOut' && `To ${otherSite(entry)}`,
    entry.amount !== null && money(entry.amount),
    entry.purpose,
    entry.note,
  );
  return (
    <EntryRow
      title={titleOf(entry)}
      value={formatQuantity(entry.quantity, material)}
      tone={STOCK_KINDS[kind].tone}
      caption={caption}
      {...link(FORMS[kind], { id: entry.challanId ?? entry.id })}
    >
      {kind === 'count' && !entry.isOpening && (
        <CountResult entry={entry} material={material} rate={rate} />
      )}
      <FigureLine
        label={formatDay(entry.date)}
        value={`${formatQuantity(entry.after, material)} left`}
      />
    </EntryRow>
  );
}
