import { memo } from 'react';
import { View } from 'react-native';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { MARKS } from '../../constants/kinds.js';
import { radius, size, space } from '../../constants/theme.js';
import { useMoney } from '../../contexts/ledger.js';
import { makeStyles } from '../../hooks/makeStyles.js';
import { formatHalves } from '../../utils/numbers.js';

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    borderBottomWidth: size.hairline,
    borderColor: colors.line,
  },
  who: { flex: 1 },
  overtime: { minWidth: size.target, alignItems: 'center' },
  letters: { flexDirection: 'row', gap: size.outline },
  letter: {
    width: size.target,
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.outline,
  },
  ...Object.fromEntries(
    Object.entries(MARKS).map(([status, { tone }]) => [
      status,
      { backgroundColor: colors[tone], borderColor: colors[tone] },
    ]),
  ),
}));

function Wage({ row }) {
  const money = useMoney();
  if (row.elsewhere)
    return <Text variant="label" tone="warning" numberOfLines={1}>{`At ${row.elsewhere}`}</Text>;
  return row.status ? (
    <Text variant="label" tone={MARKS[row.status].tone}>
      {money(row.amount)}
    </Text>
  ) : (
    <Text variant="caption">Not marked</Text>
  );
}

export const WorkerRow = memo(function Row({ row, actions }) {
  const styles = useStyles();
  const hours = row.otHalfHours > 0 && !row.elsewhere && formatHalves(row.otHalfHours);
  return (
    <View style={styles.row}>
      <Tap
        onPress={() => actions.more(row)}
        onLongPress={() => actions.overtime(row)}
        style={styles.who}
      >
        <Text variant="heading">{row.name}</Text>
        <Wage row={row} />
      </Tap>
      <Tap
        aria-label={`Overtime for ${row.name}${hours ? `: ${hours} hours` : ''}`}
        onPress={() => actions.overtime(row)}
        style={styles.overtime}
      >
        <Text variant={hours ? 'label' : 'tag'} tone="primary">
          {hours ? `+${hours}h` : '+ OT'}
        </Text>
      </Tap>
      <View role="radiogroup" aria-label={row.name} style={styles.letters}>
        {Object.entries(MARKS).map(([status, { letter, label }]) => {
          const chosen = row.status === status && !row.elsewhere;
          return (
            <Tap
              key={status}
              role="radio"
              aria-label={`${label}, ${row.name}`}
              aria-checked={chosen}
              onPress={() => actions.mark(row, status)}
              onLongPress={() => actions.overtime(row, status)}
              style={[styles.letter, chosen && styles[status]]}
            >
              <Text variant="title" tone={chosen ? 'onPrimary' : 'muted'}>
                {letter}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
});
