import { DocumentButtons } from '../../components/DocumentButtons.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureLines } from '../../components/Figures.js';
import { Card, Row } from '../../components/Layout.js';
import { List, ListRow } from '../../components/List.js';
import { RangeFilter, useRange } from '../../components/RangeFilter.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useToday } from '../../contexts/today.js';
import { useLink } from '../../hooks/useLink.js';
import { materialReport } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import {
  materialReportPage,
  reportFigures,
  reportNote,
  stepsOf,
} from '../../reports/materialReport.js';
import { isTextLarge, makeStyles } from '../../theme/makeStyles.js';
import { space } from '../../theme/tokens.js';
import { quantityText, unitWord } from '../../utils/quantity.js';

const useStyles = makeStyles(() => ({
  step: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1 },
  rupees: { minWidth: '36%' },
  rupeesBelow: { width: '100%' },
  note: { paddingTop: space.sm },
}));

const rowKey = ({ material }) => material.id;

/** Three columns, whose figures drop to the next line before they are cut. */
function Step({ label, quantity, paise, variant }) {
  const styles = useStyles();
  const money = useMoney();
  return (
    <Row wrap style={styles.step}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      {quantity !== undefined && <Text variant="label">{quantityText(quantity)}</Text>}
      {(paise > 0 || !isTextLarge()) && (
        <Text
          variant={variant}
          align="right"
          style={isTextLarge() ? styles.rupeesBelow : styles.rupees}
        >
          {paise > 0 && money(paise)}
        </Text>
      )}
    </Row>
  );
}

function ReportRow({ line }) {
  const link = useLink();
  const { material } = line;
  return (
    <ListRow {...link('Register', { materialId: material.id })}>
      <Text variant="heading" tone="primary">{`${material.name}, in ${unitWord(material)}`}</Text>
      {stepsOf([line]).map(({ label, figure, rupees }) => (
        <Step
          key={label}
          label={label}
          quantity={line[figure]}
          paise={line[rupees]}
          variant={figure === 'closing' ? 'label' : 'caption'}
        />
      ))}
    </ListRow>
  );
}

export function MaterialReportScreen() {
  const styles = useStyles();
  const site = useSite();
  const money = useMoney();
  const today = useToday();
  const dates = useRange('all');
  const report = useRead(materialReport, { siteId: site.id, ...dates.range });
  const hasRows = report?.rows.length > 0;
  const { from, to = today } = dates.range;
  const make = () => materialReportPage({ site, period: { from, to }, report }, money);
  const header = (
    <>
      <RangeFilter {...dates} />
      {hasRows && (
        <Card tinted>
          <FigureLines lines={reportFigures(report, money)} />
        </Card>
      )}
    </>
  );
  return (
    <Screen
      title="Material report"
      subtitle={site.name}
      footer={<DocumentButtons make={make} disabled={!hasRows} />}
    >
      <List
        fits={2}
        rows={report?.rows}
        rowKey={rowKey}
        header={header}
        renderRow={(line) => <ReportRow line={line} />}
        empty={<EmptyState icon="warehouse" message="There was no stock here on these dates." />}
        footer={
          hasRows && (
            <Text variant="caption" style={styles.note}>
              {reportNote(report)}
            </Text>
          )
        }
      />
    </Screen>
  );
}

MaterialReportScreen.opensWith = ({ siteId }) => [[materialReport, { siteId }]];
