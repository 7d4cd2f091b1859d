import { Button, IconButton } from '../../components/Button.js';
import { FigureLine } from '../../components/Figures.js';
import { NumberField } from '../../components/form/TextField.js';
import { Row } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Segments } from '../../components/Segments.js';
import { MARKS, optionsOf } from '../../constants/kinds.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { FormDialog } from '../../dialogs/FormDialog.js';
import { useForm } from '../../hooks/useForm.js';
import {
  MOST_HALF_HOURS,
  parseHalfHours,
  priced,
  takesOvertime,
} from '../../services/attendance/marks.js';
import { peekOne } from '../../services/fields.js';
import { formatHalves } from '../../utils/numbers.js';

const WORKED = optionsOf({ full: MARKS.full, half: MARKS.half });

/** Overtime needs a day worked, so the dialog saves the two together. `pressed` is a held letter. */
export function OvertimeDialog({ day, row, pressed, onClear, close }) {
  const { attendance } = useBooks();
  const money = useMoney();
  const form = useForm({
    status: [row.status, pressed, 'full'].find(takesOvertime),
    hours: formatHalves(row.otHalfHours),
  });
  const otHalfHours = peekOne(form.values.hours, parseHalfHours) ?? 0;
  const step = (halves) => form.set({ hours: formatHalves(otHalfHours + halves) });
  const save = (typed) =>
    attendance.mark({ ...day, ...typed, workerId: row.workerId, hours: typed.hours.trim() || '0' });

  function clear() {
    close();
    onClear();
  }
  return (
    <FormDialog title={`Overtime for ${row.name}`} form={form} save={save} close={close}>
      <Segments label="Attendance" options={WORKED} {...form.field('status')} />
      <Row top>
        <IconButton
          icon="minus"
          tone="primary"
          label="Half an hour less"
          disabled={otHalfHours === 0}
          onPress={() => step(-1)}
        />
        <NumberField
          half
          label="Overtime hours"
          hint={`${money(row.otRateSnapshot)} an hour`}
          {...form.field('hours')}
        />
        <IconButton
          icon="plus"
          tone="primary"
          label="Half an hour more"
          disabled={otHalfHours === MOST_HALF_HOURS}
          onPress={() => step(1)}
        />
      </Row>
      {row.otRateSnapshot === 0 && (
        <Notice message="This day has no overtime rate, so hours add nothing. Change it under Rates in the passbook." />
      )}
      <FigureLine
        strong
        label="Wage for the day"
        value={money(priced({ ...row, status: form.values.status, otHalfHours }).amount)}
      />
      {row.status && (
        <Button mode="outlined" danger icon="eraser" label="Clear mark" onPress={clear} />
      )}
    </FormDialog>
  );
}
