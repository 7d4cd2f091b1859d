import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { FigureLine } from '../../components/Figures.js';
import { Card } from '../../components/Layout.js';
import { PeriodStepper } from '../../components/PeriodStepper.js';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { MARKS } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useToday } from '../../contexts/today.js';
import { useRead } from '../../queries/useRead.js';
import { markedDays } from '../../queries/wages.js';
import { workedWords } from '../../reports/wording.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { daysBetween, daysIn, formatDay, monthOf, weekOf } from '../../utils/dates.js';
import { formatHalves } from '../../utils/numbers.js';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const COLUMN_PERCENT = 14.28;

const useStyles = makeStyles(() => ({
  // It reaches into the margins, so that seven days of 48 dp fit a 360 dp phone.
  card: { marginHorizontal: -space.sm, paddingHorizontal: size.outline, paddingTop: 0, gap: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${COLUMN_PERCENT}%`,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: space.xs,
  },
  total: { paddingHorizontal: space.md },
}));

function Day({ day, mark, monthName, disabled, onOpen }) {
  const number = Number(day.slice(8));
  const { letter = '', label = 'not marked', tone } = MARKS[mark?.status] ?? {};
  const hours = mark?.otHalfHours > 0 && formatHalves(mark.otHalfHours);
  const shown = hours ? `${letter}+${hours}` : letter;
  return (
    <Tap
      aria-label={`${monthName} ${number} ${shown}, ${label}${hours ? ' with overtime' : ''}`}
      disabled={disabled}
      onPress={() => onOpen(day)}
      style={useStyles().cell}
    >
      <Text variant="tag" tone="muted">
        {number}
      </Text>
      {mark && (
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1.1}>
          {shown}
        </Text>
      )}
    </Tap>
  );
}

export const monthRead = (scope, day) => [markedDays, { ...scope, ...monthOf(day) }];

/** The state of a MonthCalendar. Its screen holds it, so that the month is read with the rest. */
export function useMonth(scope) {
  const [shown, setShown] = useState(useToday());
  const month = monthOf(shown);
  return {
    scope,
    shown,
    setShown,
    month,
    worked: useRead(...monthRead(scope, shown)),
  };
}

export function MonthCalendar({ scope, shown, setShown, month, worked }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const money = useMoney();
  const today = useToday();
  const monthName = formatDay(shown, 'MMMM');
  const days = daysIn(month);
  const blanks = daysBetween(weekOf(month.from).from, month.from);
  const open = (date) => navigation.push('Day', { ...scope, date });
  return (
    <Card style={styles.card}>
      <PeriodStepper span="month" day={shown} onChange={setShown} />
      <View style={styles.grid}>
        {WEEKDAYS.map((name) => (
          <Text key={name} variant="tag" align="center" style={styles.cell}>
            {name}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${COLUMN_PERCENT * blanks}%` }} />
        {days.map((day) => (
          <Day
            key={day}
            day={day}
            monthName={monthName}
            mark={worked?.marks.find(({ date }) => date === day)}
            disabled={day > today}
            onOpen={open}
          />
        ))}
      </View>
      <View style={styles.total}>
        {worked && <FigureLine label={workedWords(worked)} value={money(worked.earned)} />}
      </View>
    </Card>
  );
}
