import { useToday } from '../contexts/today.js';
import { useRefilter } from '../queries/useReadAhead.js';
import { formatDay, formatPeriod, monthOf, shiftDay, weekOf } from '../utils/dates.js';
import { IconButton } from './Button.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export const PERIOD_OF = { week: weekOf, month: monthOf };

/** Steps `day` into the previous or the next week or month, and never past today. */
export function PeriodStepper({ span, day, onChange }) {
  const today = useToday();
  const refilter = useRefilter();
  const period = PERIOD_OF[span](day);
  const step = (next) => refilter(PERIOD_OF[span](next), () => onChange(next));
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={`Previous ${span}`}
        onPress={() => step(shiftDay(period.from, -1))}
      />
      <Text variant="heading" align="center" fill>
        {span === 'month' ? formatDay(day, 'MMMM yyyy') : formatPeriod(period)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={`Next ${span}`}
        disabled={period.to >= today}
        onPress={() => step(shiftDay(period.to, 1))}
      />
    </Row>
  );
}
