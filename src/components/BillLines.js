import { StyleSheet } from 'react-native';
import { useMoney } from '../contexts/services.js';
import { shortBillRows } from '../services/challans/breakdown.js';
import { space } from '../theme/tokens.js';
import { Badge } from './Badge.js';
import { FigureLines } from './Figures.js';
import { Card, Row } from './Layout.js';

const styles = StyleSheet.create({ lines: { marginVertical: space.xs, padding: space.sm } });

/** Under a bill in a list: the lines that add up to it. One line needs no sum. */
export function BillLines({ bill }) {
  const money = useMoney();
  return (
    <>
      {bill.lines.length > 1 && (
        <Card style={styles.lines}>
          <FigureLines
            lines={shortBillRows(bill).map(({ label, amount }) => [
              label,
              amount !== 0 && money(amount),
            ])}
          />
        </Card>
      )}
      {bill.pending && (
        <Row>
          <Badge label="Rate pending" tone="warning" />
        </Row>
      )}
    </>
  );
}
