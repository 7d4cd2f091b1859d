import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { FigureLine } from '../../components/Figures.js';
import { Icon } from '../../components/Icon.js';
import { Card, Fill, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { makeStyles, useColors } from '../../theme/makeStyles.js';
import { size } from '../../theme/tokens.js';
import { roundIfLarge } from '../../utils/money.js';
import { formatPercent, sumOf } from '../../utils/numbers.js';
import { dotted } from '../../utils/text.js';

const useStyles = makeStyles(() => ({ donut: { alignItems: 'center', pointerEvents: 'none' } }));

/** The legend is also the chart's text for screen readers. */
export function SpendDonut({ spend }) {
  const styles = useStyles();
  const colors = useColors();
  const money = useMoney();
  const parts = [
    { label: 'Wages', value: spend.workforce, color: colors.primary },
    { label: 'Materials', value: spend.material, color: colors.warning },
    { label: 'Other', value: spend.other, color: colors.success },
  ];
  // Returns can take a range's material cost below zero, which no slice can show.
  const slices = parts.filter(({ value }) => value > 0);
  return (
    <Card title="Where the money went">
      {slices.length ? (
        <View
          accessible
          role="figure"
          aria-label="A chart of the amounts below"
          style={styles.donut}
        >
          <PieChart
            donut
            data={slices}
            radius={size.emblem}
            innerRadius={size.target}
            innerCircleColor={colors.card}
          />
        </View>
      ) : (
        <Text variant="caption">Nothing was spent on these dates.</Text>
      )}
      {parts.map(({ label, value, color }) => (
        <Row key={label}>
          <Icon name="circle" color={color} size={size.smallIcon} />
          <Fill>
            <FigureLine
              label={dotted(label, value > 0 && formatPercent(value, sumOf(slices, 'value')))}
              value={money(roundIfLarge(value))}
            />
          </Fill>
        </Row>
      ))}
    </Card>
  );
}
