import { usePickDay } from '../../hooks/usePickDay.js';
import { formatDay } from '../../utils/dates.js';
import { Row } from '../Layout.js';
import { OpenerField } from './Outline.js';

export function DateField({ label = 'Date', value, onChange, ahead, ...outline }) {
  const pickDay = usePickDay({ ahead });
  return (
    <OpenerField
      label={label}
      text={formatDay(value)}
      icon="calendar-outline"
      onPress={() => pickDay(value, onChange)}
      {...outline}
    />
  );
}

export function PeriodFields({ form }) {
  return (
    <Row top>
      <DateField half label="From" {...form.field('from')} />
      <DateField half label="To" {...form.field('to')} />
    </Row>
  );
}
