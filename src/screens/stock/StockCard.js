import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { FigureLine, FigureLines } from '../../components/Figures.js';
import { Card, Row } from '../../components/Layout.js';
import { useLink } from '../../hooks/useLink.js';
import { lowWords } from '../../reports/stockWording.js';
import { formatQuantity } from '../../utils/quantity.js';

// [figure, label, tone]. Together they add up to what is on hand.
const PARTS = [
  ['opening', 'Opening stock'],
  ['delivered', '+ Delivered'],
  ['transferredIn', '+ Transferred in'],
  ['surplus', '+ Surplus at counts', 'warning'],
  ['receivedLess', '− Received less'],
  ['beforeOpening', '− Before opening stock'],
  ['consumed', '− Consumed'],
  ['returned', '− Returned'],
  ['transferredOut', '− Transferred out'],
  ['short', '− Short at counts', 'error'],
];
const ALWAYS_SHOWN = ['delivered', 'consumed'];

export function StockCard({ summary }) {
  const link = useLink();
  const { material, onHand } = summary;
  const low = lowWords(summary);
  const lines = PARTS.filter(
    ([figure]) => summary[figure] > 0 || ALWAYS_SHOWN.includes(figure),
  ).map(([figure, label, tone]) => [label, formatQuantity(summary[figure], material), tone]);
  const opens = (label, screen) => ({
    label,
    'aria-label': `${label} ${material.name}`,
    ...link(screen, { materialId: material.id }),
  });
  return (
    <Card role="group" aria-label={material.name}>
      <FigureLine
        strong
        label={material.name}
        tone="primary"
        value={`${formatQuantity(onHand, material)} on hand`}
      />
      {low && (
        <Row>
          <Badge tone="warning" label={`Low stock: ${low}`} />
        </Row>
      )}
      <FigureLines lines={lines} />
      <Row>
        <Button grow mode="contained" {...opens('Use', 'ConsumptionForm')} />
        <Button grow mode="outlined" {...opens('Count', 'CountForm')} />
      </Row>
    </Card>
  );
}
