import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Button } from '../../components/Button.js';
import { Card, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useLink } from '../../hooks/useLink.js';
import { useColors } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { formatDay, formatPeriod } from '../../utils/dates.js';
import { useSeen } from './useSeen.js';

const HEIGHT = 2 * size.field;

const styles = StyleSheet.create({
  plot: { minHeight: HEIGHT + space.xl, overflow: 'hidden', pointerEvents: 'none' },
});

// A bar is no wider with large text.
const BarLabel = (props) => (
  <Text
    variant="tag"
    align="center"
    allowFontScaling={false}
    numberOfLines={1}
    ellipsizeMode="clip"
    {...props}
  />
);

function Bars({ days, width }) {
  const colors = useColors();
  const bars = days.map(({ date, present }) => ({
    value: present,
    labelComponent: () => <BarLabel tone="muted">{formatDay(date, 'd')}</BarLabel>,
    topLabelComponent: () => present > 0 && <BarLabel>{present}</BarLabel>,
  }));
  return (
    <BarChart
      data={bars}
      width={width}
      height={HEIGHT}
      maxValue={1.2 * Math.max(1, ...days.map(({ present }) => present))}
      barWidth={width / days.length - size.outline}
      spacing={size.outline}
      initialSpacing={0}
      endSpacing={0}
      frontColor={colors.primary}
      barBorderTopLeftRadius={space.xs}
      barBorderTopRightRadius={space.xs}
      xAxisColor={colors.outline}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      hideYAxisText
      hideRules
      disableScroll
      disablePress
    />
  );
}

export function HeadcountChart({ days, scroll }) {
  const [isSeen, card] = useSeen(scroll, days);
  const link = useLink();
  const period = { from: days[0].date, to: days.at(-1).date };
  const [width, setWidth] = useState(0);
  const spoken = days
    .map(({ date, present }) => `${formatDay(date, 'd MMM')}: ${present}`)
    .join(', ');
  return (
    <Card title="Workers present" ref={card}>
      <Row between wrap>
        <Text variant="caption">{formatPeriod(period)}</Text>
        <Button label="Muster" {...link('Muster', { period })} />
      </Row>
      <View
        accessible
        role="figure"
        aria-label={`Workers present. ${spoken}`}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width && setWidth(nativeEvent.layout.width)
        }
      >
        <View style={styles.plot}>{isSeen && width > 0 && <Bars days={days} width={width} />}</View>
      </View>
    </Card>
  );
}
