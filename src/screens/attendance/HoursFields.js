import { IconButton } from '../../components/Button.js';
import { NumberField } from '../../components/form/TextField.js';
import { Row } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { useSetting } from '../../contexts/services.js';
import { MOST_HALF_HOURS, parseHalfHours, usualOvertime } from '../../services/attendance/marks.js';
import { peekOne } from '../../services/fields.js';
import { formatHalves } from '../../utils/numbers.js';

export const halfHoursIn = (form) => peekOne(form.values.hours, parseHalfHours) ?? 0;

/** Overtime: a tap for the usual figures, and steps or typing for the rest. */
export function HoursFields({ form, hint }) {
  const halfHours = halfHoursIn(form);
  const set = (halves) => form.set({ hours: formatHalves(halves) });
  return (
    <>
      <Segments
        chips
        label="Usual overtime"
        options={usualOvertime(useSetting('hoursPerDay'))}
        value={halfHours}
        onChange={set}
      />
      <Row>
        <IconButton
          icon="minus"
          tone="primary"
          label="Half an hour less"
          disabled={halfHours === 0}
          onPress={() => set(halfHours - 1)}
        />
        <NumberField
          half
          label="Hours"
          aria-label="Overtime hours"
          hint={hint}
          {...form.field('hours')}
        />
        <IconButton
          icon="plus"
          tone="primary"
          label="Half an hour more"
          disabled={halfHours === MOST_HALF_HOURS}
          onPress={() => set(halfHours + 1)}
        />
      </Row>
    </>
  );
}
