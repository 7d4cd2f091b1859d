import { memo } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { useToday } from '../../contexts/today.js';
import { usePickDay } from '../../hooks/usePickDay.js';
import { unmarkedDays } from '../../queries/attendance.js';
import { useRead } from '../../queries/useRead.js';
import { isTextLarge, makeStyles } from '../../theme/makeStyles.js';
import { radius, size, space } from '../../theme/tokens.js';
import { daysIn, earlierOf, formatDay, shiftDay, weekOf } from '../../utils/dates.js';

const useStyles = makeStyles((colors) => ({
  bar: { paddingHorizontal: space.sm, paddingBottom: space.xs, backgroundColor: colors.tint },
  past: { backgroundColor: colors.warningTint },
  line: { flexDirection: 'row' },
  date: { flex: 1, alignItems: 'center' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingBottom: space.xs,
    borderRadius: radius.control,
    borderWidth: size.outline,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.primary },
  chosen: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 0,
    width: size.dot,
    height: size.dot,
    borderRadius: radius.round,
    backgroundColor: colors.warning,
  },
}));

const DayCell = memo(function Cell({ day, today, chosen, unmarked, onChange }) {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      aria-label={formatDay(day, 'EEE d MMMM') + (unmarked ? ', not marked' : '')}
      disabled={day > today}
      onPress={() => onChange(day)}
      style={[styles.day, day === today && styles.today, chosen && styles.chosen]}
    >
      <Text variant="tag" tone={chosen ? 'onPrimary' : 'muted'}>
        {formatDay(day, 'EEE')}
      </Text>
      <Text variant="heading" tone={chosen ? 'onPrimary' : 'text'}>
        {formatDay(day, 'd')}
      </Text>
      {unmarked && !chosen && <View style={styles.dot} />}
    </Tap>
  );
});

/** The week around the sheet's date. It turns amber, and says so, on any day but today. */
export function DateBar({ siteId, date, onChange }) {
  const styles = useStyles();
  const today = useToday();
  const pickDay = usePickDay();
  const week = weekOf(date);
  const unmarked = useRead(unmarkedDays, { siteId, ...week });
  const isPast = date !== today;
  return (
    <View style={[styles.bar, isPast && styles.past]}>
      <View style={styles.line}>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          onPress={() => onChange(shiftDay(date, -7))}
        />
        <Tap
          accessibilityHint="Opens the calendar"
          onPress={() => pickDay(date, onChange)}
          style={styles.date}
        >
          <Row>
            <Text variant="heading">
              {formatDay(date, isTextLarge() ? undefined : 'EEE, d MMM yyyy')}
            </Text>
            <Icon name="calendar-outline" tone="primary" size={size.smallIcon} />
          </Row>
          <Text variant="tag" tone={isPast ? 'warning' : 'primary'}>
            {isPast ? 'Not today’s sheet' : 'Today'}
          </Text>
        </Tap>
        {isPast && <Button label="Today" onPress={() => onChange(today)} />}
        <IconButton
          icon="chevron-right"
          label="Next week"
          disabled={week.to >= today}
          onPress={() => onChange(earlierOf(shiftDay(date, 7), today))}
        />
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.line}>
        {daysIn(week).map((day) => (
          <DayCell
            key={day}
            day={day}
            today={today}
            chosen={day === date}
            unmarked={unmarked?.includes(day)}
            onChange={onChange}
          />
        ))}
      </View>
    </View>
  );
}
