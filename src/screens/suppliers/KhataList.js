import { View } from 'react-native';
import { FigureLine, FigureLines, useBalance } from '../../components/Figures.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { GroupHeading, List } from '../../components/List.js';
import { RangeFilter } from '../../components/RangeFilter.js';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { useLink } from '../../hooks/useLink.js';
import { khataPage } from '../../queries/khata.js';
import { usePages } from '../../queries/useRead.js';
import { withTallies } from '../../services/khata/pages.js';
import { formatQuantity } from '../../utils/quantity.js';
import { KhataHead, KhataRow, TallyRow } from './KhataRow.js';

const quantityLine = (material) => [
  material.returned ? `${material.name}, after returns` : material.name,
  formatQuantity(material.net, material),
];

function RangeFigures({ khata: { broughtForward, closing, quantities } }) {
  const balance = useBalance();
  return (
    <View>
      <FigureLine label="Brought forward" {...balance(broughtForward)} />
      <FigureLine label="Closing balance" {...balance(closing)} />
      {quantities.length > 0 && (
        <MoreDetails label="Quantities">
          <GroupHeading>Quantities</GroupHeading>
          <FigureLines lines={quantities.map(quantityLine)} />
        </MoreDetails>
      )}
    </View>
  );
}

/** At one site it opens the form where it was typed. */
function OpeningBalance({ scope: { siteId, supplierId }, amount }) {
  const link = useLink();
  const line = <FigureLine label="Opening balance" {...useBalance()(amount)} />;
  return siteId ? <Tap {...link('SupplierForm', { id: supplierId, siteId })}>{line}</Tap> : line;
}

const renderRow = (row) =>
  row.kind === 'tally' ? <TallyRow tally={row} /> : <KhataRow entry={row} />;

/** A khata's entries under its `summary` and the date filter. */
export function KhataList({ scope, filter, summary, whenNew }) {
  const { range } = filter;
  const khata = usePages(khataPage, { ...scope, ...range });
  const isRead = Boolean(khata && summary);
  const header = isRead && (
    <>
      {summary}
      <RangeFilter {...filter} />
      {range.from ? (
        <RangeFigures khata={khata} />
      ) : (
        khata.broughtForward !== 0 && <OpeningBalance scope={scope} amount={khata.broughtForward} />
      )}
      <KhataHead />
    </>
  );
  return (
    <List
      fits={5}
      rows={isRead ? withTallies(khata) : undefined}
      onEnd={khata?.more}
      header={header}
      renderRow={renderRow}
      empty={
        <Text variant="caption" align="center">
          {range.from ? 'No entries on these dates.' : whenNew}
        </Text>
      }
    />
  );
}
