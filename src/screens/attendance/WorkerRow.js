// Each part takes only the values that it shows, so that a tap redraws one letter and one wage.
import { createContext, memo, use } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Tap } from '../../components/Tap.js';
import { BarText, Text } from '../../components/Text.js';
import { MARKS } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { isTextLarge, makeStyles } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { Letters, OvertimeButton } from './MarkControls.js';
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
  underName: { paddingTop: 0, paddingBottom: space.sm },
}));

function Wage({ status, amount, elsewhere }) {
  const money = useMoney();
  if (!status) return <Text variant="caption">Not marked</Text>;
  const { label, tone } = MARKS[status];
  return elsewhere ? (
    <Text variant="caption" numberOfLines={2}>{`${label} at ${elsewhere}`}</Text>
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
  const press = {
    onPress: () => actions.more(workerId),
    onLongPress: () => actions.overtime(workerId),
  };
  const title = <Text variant="heading">{name}</Text>;
  const figures = (
    <>
      <Wage status={status} amount={amount} elsewhere={elsewhere} />
      {kharchi > 0 && <Kharchi amount={kharchi} />}
    </>
  );
  const controls = (
    <>
      {!elsewhere && <OvertimeButton {...worker} halfHours={otHalfHours} />}
      <Letters {...worker} status={!elsewhere && status} />
    </>
  );
  if (isTextLarge()) {
    return (
      <>
        <Tap {...press}>{title}</Tap>
        <BarText>
          <View style={[styles.row, styles.underName]}>
            <View style={styles.who}>{figures}</View>
            {controls}
          </View>
        </BarText>
      </>
    );
  }
  return (
    <View style={styles.row}>
      <Tap {...press} style={styles.who}>
        {title}
        {figures}
      </Tap>
      {controls}
    </View>
  );
});

const SavedRowsContext = createContext();

/** Around WorkerRows, which take their `saved` figures from here. */
export const SavedRows = ({ saved, children }) => (
  <SavedRowsContext value={new Map(saved.map((row) => [row.workerId, row]))}>
    {children}
  </SavedRowsContext>
);

export function WorkerRow({ workerId, pending, actions }) {
  const saved = use(SavedRowsContext).get(workerId);
  // A list can hold on to the row of someone who has left the sheet, to use it again.
  const row = useStore(pending, ({ taps }) => saved && asTapped(saved, taps));
  return row && <Row {...row} actions={actions} />;
}
