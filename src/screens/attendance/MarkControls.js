import { memo } from 'react';
import { View } from 'react-native';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { MARKS } from '../../constants/kinds.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { radius, size } from '../../theme/tokens.js';
import { formatHalves } from '../../utils/numbers.js';

const useStyles = makeStyles((colors) => ({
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

export function OvertimeButton({ workerId, name, halfHours, actions }) {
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

export function Letters({ status, ...worker }) {
  return (
    <View role="radiogroup" aria-label={worker.name} style={useStyles().letters}>
      {Object.keys(MARKS).map((letter) => (
        <Letter key={letter} {...worker} status={letter} chosen={letter === status} />
      ))}
    </View>
  );
}
