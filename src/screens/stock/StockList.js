import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureLine } from '../../components/Figures.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { stockOverview } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { lowWords } from '../../reports/stockWording.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { formatQuantity, quantityText } from '../../utils/quantity.js';

const useStyles = makeStyles((colors) => ({
  row: { paddingVertical: space.xs, borderTopWidth: size.hairline, borderColor: colors.line },
  figures: { flex: 1 },
  report: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginVertical: -space.sm },
}));

const rowKey = ({ material }) => material.id;

// Deliveries alone would not explain stock that came another way.
const cameInWords = ({ opening, transferredIn, received, delivered }) =>
  opening || transferredIn
    ? `Came in ${quantityText(received)}`
    : `Delivered ${quantityText(delivered)}`;

function StockRow({ summary }) {
  const styles = useStyles();
  const link = useLink();
  const { material, onHand, consumed } = summary;
  const isLow = Boolean(lowWords(summary));
  return (
    <Row style={styles.row}>
      <Tap style={styles.figures} {...link('Register', { materialId: material.id })}>
        <FigureLine
          strong
          label={material.name}
          tone={isLow ? 'warning' : 'primary'}
          value={`${formatQuantity(onHand, material)}${isLow ? ', low' : ' on hand'}`}
        />
        <Text variant="tag" tone="muted">
          {`${cameInWords(summary)} · consumed ${quantityText(consumed)}`}
        </Text>
      </Tap>
      <Button
        mode="tonal"
        label="Use"
        aria-label={`Use ${material.name}`}
        {...link('ConsumptionForm', { materialId: material.id })}
      />
    </Row>
  );
}

function ReportLink({ loss }) {
  const styles = useStyles();
  const link = useLink();
  const money = useMoney();
  return (
    <Tap style={styles.report} {...link('MaterialReport')}>
      <Row wrap between style={styles.figures}>
        <Text variant="label" tone="primary">
          Material report
        </Text>
        {loss > 0 && <Text variant="label" tone="error">{`${money(loss)} wasted or short`}</Text>}
      </Row>
      <Icon name="chevron-right" size={size.smallIcon} />
    </Tap>
  );
}

export function StockList({ siteId }) {
  const link = useLink();
  const overview = useRead(stockOverview, { siteId });
  return (
    <List
      fits={7}
      rows={overview?.rows}
      rowKey={rowKey}
      header={overview?.rows.length > 0 && <ReportLink loss={overview.loss} />}
      renderRow={(summary) => <StockRow summary={summary} />}
      empty={
        <EmptyState
          icon="warehouse"
          message="Nothing is in stock at this site yet."
          action="Count stock already on site"
          {...link('CountSheet')}
        />
      }
    />
  );
}

StockList.opensWith = ({ siteId }) => [[stockOverview, { siteId }]];
