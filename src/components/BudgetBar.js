import { View } from 'react-native';
import { BUDGET_LEVELS } from '../constants/kinds.js';
import { useMoney } from '../contexts/services.js';
import { makeStyles, useColors } from '../theme/makeStyles.js';
import { radius, size } from '../theme/tokens.js';
import { roundIfLarge } from '../utils/money.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    height: size.bar,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
}));

export function BudgetBar({ spend: { spent, budget, percent, level } }) {
  const styles = useStyles();
  const colors = useColors();
  const money = useMoney();
  const { label, tone } = BUDGET_LEVELS[level];
  if (level === 'none')
    return <Text variant="caption">{`${money(roundIfLarge(spent))} spent · ${label}`}</Text>;
  return (
    <Stack>
      <Row between wrap>
        <Text variant="heading" tone={tone}>{`${percent}% used`}</Text>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={{ width: `${Math.min(100, percent)}%`, backgroundColor: colors[tone] }} />
      </View>
      <Text variant="caption">{`${money(roundIfLarge(spent))} spent of ${money(budget)}`}</Text>
    </Stack>
  );
}
