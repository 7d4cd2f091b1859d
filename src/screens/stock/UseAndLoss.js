import { FigureLine, FigureLines } from '../../components/Figures.js';
import { Card } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useRead } from '../../queries/useRead.js';
import { consumedByPurpose } from '../../queries/works.js';
import { worthWords } from '../../reports/wording.js';
import { formatPercent } from '../../utils/numbers.js';
import { formatQuantity, ONE_UNIT, unitWord } from '../../utils/quantity.js';
import { dotted } from '../../utils/text.js';

export function UseAndLoss({ scope, summary }) {
  const money = useMoney();
  const purposes = useRead(consumedByPurpose, scope) ?? [];
  const { material, rate, received, consumed, wasted, short } = summary;
  const share = (quantity, whole) =>
    dotted(formatQuantity(quantity, material), whole > 0 && formatPercent(quantity, whole));
  const lost = (label, quantity) => [
    label,
    dotted(share(quantity, received), rate && worthWords(rate, quantity, money)),
  ];
  return (
    <>
      <Card>
        <FigureLine
          strong
          label="Loss"
          tone={summary.loss > 0 ? 'error' : 'text'}
          value={worthWords(rate, wasted + short, money)}
        />
        <FigureLines
          lines={[
            lost('Wasted', wasted),
            lost('Short', short),
            [
              `Average rate for one ${unitWord(material, ONE_UNIT)}`,
              worthWords(rate, ONE_UNIT, money),
            ],
          ]}
        />
        <Text variant="caption">{`Percentages are of the ${formatQuantity(received, material)} that came in.`}</Text>
      </Card>
      <Card title="Use by purpose">
        {consumed === 0 && <Text variant="caption">None has been used yet.</Text>}
        <FigureLines
          lines={purposes.map(({ purpose, quantity }) => [
            purpose ?? 'No purpose given',
            share(quantity, consumed),
          ])}
        />
      </Card>
    </>
  );
}
