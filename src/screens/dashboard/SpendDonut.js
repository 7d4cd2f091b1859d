import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { FigureLine } from '../../components/Figures.js';
import { Icon } from '../../components/Icon.js';
import { Card, Fill, useLayout } from '../../components/Layout.js';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { shareOfSpend } from '../../services/money/spend.js';
import { makeStyles, useColors } from '../../theme/makeStyles.js';
import { size } from '../../theme/tokens.js';
import { roundIfLarge } from '../../utils/money.js';
import { dotted } from '../../utils/text.js';
import { useSeen } from './useSeen.js';

const useStyles = makeStyles(() => ({
  donut: { height: 2 * size.emblem, alignItems: 'center', pointerEvents: 'none' },
}));

/** The legend is also the chart's text for screen readers. */
export function SpendDonut({ spend, range, scroll }) {
  const [isSeen, card] = useSeen(scroll, spend);
  const link = useLink();
  const layout = useLayout();
  const styles = useStyles();
  const colors = useColors();
  const money = useMoney();
  const parts = [
    { head: 'workforce', label: 'Wages', color: colors.primary },
    { head: 'material', label: 'Materials', color: colors.warning },
    { head: 'other', label: 'Other', color: colors.success },
  ].map((part) => ({ ...part, value: spend[part.head] }));
  // Returns can take a range's material cost below zero, which no slice can show.
  const slices = parts.filter(({ value }) => value > 0);
  return (
    <Card title="Where the money went" ref={card}>
      {slices.length ? (
        <View
          accessible
          role="figure"
          aria-label="A chart of the amounts below"
          style={styles.donut}
        >
          {isSeen && (
            <PieChart
              donut
              data={slices}
              radius={size.emblem}
              innerRadius={size.target}
              innerCircleColor={colors.card}
            />
          )}
        </View>
      ) : (
        <Text variant="caption">Nothing was spent on these dates.</Text>
      )}
      <View>
        {parts.map(({ head, label, value, color }) => (
          <Tap key={head} style={layout.row} {...link('Spend', { head, range })}>
            <Icon name="circle" color={color} size={size.smallIcon} />
            <Fill>
              <FigureLine
                label={dotted(label, shareOfSpend(spend, head))}
                value={money(roundIfLarge(value))}
              />
            </Fill>
            <Icon name="chevron-right" />
          </Tap>
        ))}
      </View>
    </Card>
  );
}
