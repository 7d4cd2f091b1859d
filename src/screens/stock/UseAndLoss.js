import { View } from 'react-native';
import { FigureLine, FigureLines } from '../../components/Figures.js';
import { Card } from '../../components/Layout.js';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { useRead } from '../../queries/useRead.js';
import { usedByWork } from '../../queries/works.js';
import { formatPercent } from '../../utils/numbers.js';
import { formatQuantity } from '../../utils/quantity.js';
import { dotted } from '../../utils/text.js';

export function UseAndLoss({ scope, summary }) {
  const link = useLink();
  const money = useMoney();
  const byWork = useRead(usedByWork, scope);
  const { material, received, wasted, short, loss } = summary;
  const share = (quantity, whole) =>
    dotted(formatQuantity(quantity, material), whole > 0 && formatPercent(quantity, whole));
  const lost = (label, quantity, worth) => [
    label,
    dotted(share(quantity, received), worth > 0 && money(worth)),
  ];
  return (
    <>
      <Card>
        <FigureLine
          strong
          label="Loss"
          tone={loss > 0 ? 'error' : 'text'}
          value={loss === 0 && (wasted || short) ? 'No rate yet' : money(loss)}
        />
        <FigureLines
          lines={[
            lost('Wasted', wasted, summary.wasteLoss),
            lost('Short', short, summary.shortLoss),
          ]}
        />
        <Text variant="caption">{`Percentages are of the ${formatQuantity(received, material)} that came in.`}</Text>
      </Card>
      {byWork?.works.length > 0 && (
        <Card title="Use by work">
          <View>
            {byWork.works.map(({ id, name, used }) => (
              <Tap key={id} {...link('Work', { id })}>
                <FigureLine label={name} value={share(used, byWork.used)} tone="primary" />
              </Tap>
            ))}
          </View>
          <FigureLines
            lines={[
              byWork.others > 0 && ['Other works', share(byWork.others, byWork.used)],
              byWork.unnamed > 0 && ['No work named', share(byWork.unnamed, byWork.used)],
            ]}
          />
        </Card>
      )}
    </>
  );
}
