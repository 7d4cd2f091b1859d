// Each part takes only the values that it shows, so that a tap redraws one letter and one wage.
import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { MARKS } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { radius, size, space } from '../../theme/tokens.js';
import { formatHalves } from '../../utils/numbers.js';
import { asTapped } from './useDayRows.js';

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

function Wage({ status, amount, elsewhere }) {
  const money = useMoney();
  if (!status) return <Text variant="caption">Not marked</Text>;
  const { label, tone } = MARKS[status];
  return elsewhere ? (
    <Text variant="caption" numberOfLines={1}>{`${label} at ${elsewhere}`}</Text>
  ) : (
    <Text variant="label" tone={tone}>
      {money(amount)}
    </Text>
  );
}

function Kharchi({ amount }) {
  const money = useMoney();
  return <Text variant="tag" tone="muted">{`Kharchi ${money(amount)}`}</Text>;
}

function OvertimeButton({ workerId, name, halfHours, actions }) {
  const hours = halfHours > 0 && formatHalves(halfHours);
  return (
    <Tap
      aria-label={`Overtime for ${name}: ${hours ? `${hours}h` : 'add OT'}`}
      onPress={() => actions.overtime(workerId)}
      style={useStyles().overtime}
    >
      <Text variant={hours ? 'label' : 'tag'} tone="primary">
        {hours ? `+${hours}h` : '+ OT'}
      </Text>
    </Tap>
  );
}

const Letter = memo(function MarkLetter({ workerId, name, status, chosen, actions }) {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      aria-label={`${MARKS[status].label}, ${name}`}
      aria-checked={chosen}
      onPress={() => actions.mark(workerId, status)}
      onLongPress={() => actions.overtime(workerId, status)}
      style={[styles.letter, chosen && styles[status]]}
    >
      <Text variant="title" tone={chosen ? 'onPrimary' : 'muted'}>
        {MARKS[status].letter}
      </Text>
    </Tap>
  );
});

const Row = memo(function MarkRow({
  workerId,
  label: name,
  status,
  amount,
  otHalfHours,
  kharchi,
  elsewhere,
  actions,
}) {
  const styles = useStyles();
  const worker = { workerId, name, actions };
  return (
    <View style={styles.row}>
      <Tap
        onPress={() => actions.more(workerId)}
        onLongPress={() => actions.overtime(workerId)}
        style={styles.who}
      >
        <Text variant="heading">{name}</Text>
        <Wage status={status} amount={amount} elsewhere={elsewhere} />
        {kharchi > 0 && <Kharchi amount={kharchi} />}
      </Tap>
      {!elsewhere && <OvertimeButton {...worker} halfHours={otHalfHours} />}
      <View role="radiogroup" aria-label={name} style={styles.letters}>
        {Object.keys(MARKS).map((letter) => (
          <Letter
            key={letter}
            {...worker}
            status={letter}
            chosen={letter === status && !elsewhere}
          />
        ))}
      </View>
    </View>
  );
});

export const WorkerRow = memo(function TappedRow({ saved, pending, actions }) {
  const row = useStore(pending, ({ taps }) => asTapped(saved, taps));
  return <Row {...row} actions={actions} />;
});
