import { View } from 'react-native';
import { Row } from '../../components/Layout.js';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: size.hairline,
    borderColor: colors.line,
  },
  // The control's icon lines up with the margin, and its target reaches into it.
  control: { marginLeft: (size.icon - size.target) / 2 },
  body: { flex: 1, paddingVertical: space.xs },
  // A long amount drops to a line of its own before it squeezes the name.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', minWidth: 0 },
  amount: { marginLeft: 'auto' },
}));

/** A `control`, then a name and one large amount over its `working` and any `remark`. */
export function WageRow({ control, name, amount, tone, working, remark, ...press }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <View style={styles.control}>{control}</View>
      <Tap {...press} style={styles.body}>
        <Row wrap>
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
          <Text variant="title" tone={tone} style={styles.amount}>
            {amount}
          </Text>
        </Row>
        <Text variant="caption">{working}</Text>
        {Boolean(remark) && (
          <Text variant="tag" tone="warning">
            {remark}
          </Text>
        )}
      </Tap>
    </View>
  );
}
