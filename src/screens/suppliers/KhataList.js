import { FigureLine, FigureLines, useBalance } from '../../components/Figures.js';
import { List } from '../../components/List.js';
import { RangeFilter } from '../../components/RangeFilter.js';
import { Text } from '../../components/Text.js';
import { khataPage, suppliedQuantities } from '../../queries/khata.js';
import { usePages, useRead } from '../../queries/useRead.js';
import { openingLabel } from '../../reports/khataWording.js';
import { withTallies } from '../../services/khata/pages.js';
import { formatQuantity } from '../../utils/quantity.js';
import { KhataHead, KhataRow, TallyRow } from './KhataRow.js';

const quantityLine = (material) => [
  material.returned ? `${material.name}, after returns` : material.name,
  formatQuantity(material.net, material),
];

const renderRow = (row) =>
  row.kind === 'tally' ? <TallyRow tally={row} /> : <KhataRow entry={row} />;

/** A khata's entries under its `summary` and the date filter. */
export function KhataList({ scope, filter, summary, whenNew }) {
  const balance = useBalance();
  const { range } = filter;
  const khata = usePages(khataPage, { ...scope, ...range });
  const quantities = useRead(suppliedQuantities, Boolean(range.from) && { ...scope, ...range });
  const isRead = Boolean(khata && summary);
  const header = isRead && (
    <>
      {summary}
      <RangeFilter {...filter} />
      {(Boolean(range.from) || khata.broughtForward !== 0) && (
        <FigureLine label={openingLabel(range)} {...balance(khata.broughtForward)} />
      )}
      {range.from && <FigureLine label="Closing balance" {...balance(khata.closing)} />}
      {quantities?.length > 0 && <FigureLines lines={quantities.map(quantityLine)} />}
      <KhataHead />
    </>
  );
  return (
    <List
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
