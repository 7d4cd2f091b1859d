import { Button } from '../../components/Button.js';
import { FigureLine } from '../../components/Figures.js';
import { Row } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Segments } from '../../components/Segments.js';
import { MARKS, optionsOf } from '../../constants/kinds.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { FormDialog } from '../../dialogs/FormDialog.js';
import { useForm } from '../../hooks/useForm.js';
import {
  presentChanged,
  presentHere,
  priced,
  takesOvertime,
  totalDay,
} from '../../services/attendance/marks.js';
import { formatHalves } from '../../utils/numbers.js';
import { counted } from '../../utils/text.js';
import { halfHoursIn, HoursFields } from './HoursFields.js';

const WORKED = optionsOf({ full: MARKS.full, half: MARKS.half });

/** Overtime needs a day worked, so the dialog saves the two together. `pressed` is a held letter. */
export function OvertimeDialog({ day, row, pressed, onClear, close }) {
  const { attendance } = useBooks();
  const money = useMoney();
  const form = useForm({
    status: [row.status, pressed, 'full'].find(takesOvertime),
    hours: formatHalves(row.otHalfHours),
  });
  const { amount } = priced({ ...row, status: form.values.status, otHalfHours: halfHoursIn(form) });
  const save = (typed) =>
    attendance.mark({ ...day, ...typed, workerId: row.workerId, hours: typed.hours.trim() || '0' });

  function clear() {
    close();
    onClear();
  }
  return (
    <FormDialog title={`Overtime for ${row.label}`} form={form} save={save} close={close}>
      <Segments label="Attendance" options={WORKED} {...form.field('status')} />
      <HoursFields form={form} hint={`${money(row.otRateSnapshot)} an hour`} />
      {row.otRateSnapshot === 0 && (
        <Notice message="This day has no overtime rate, so hours add nothing. Change it under Rates in the passbook." />
      )}
      <FigureLine strong label="Wage for the day" value={money(amount)} />
      {row.status && (
        <Row>
          <Button danger label="Clear mark" onPress={clear} />
        </Row>
      )}
    </FormDialog>
  );
}

/** The same hours for everyone present. It closes with the changes that it made. */
export function CrewOvertimeDialog({ day, rows, close }) {
  const { attendance } = useBooks();
  const money = useMoney();
  const crew = presentHere(rows);
  const isEven = crew.every(({ otHalfHours }) => otHalfHours === crew[0].otHalfHours);
  const form = useForm({ ...day, hours: isEven ? formatHalves(crew[0].otHalfHours) : '' });
  const changes = presentChanged(rows, { otHalfHours: halfHoursIn(form) });
  const { wages } = totalDay(changes.map(({ after }) => after));
  const unpaid = crew.filter(({ otRateSnapshot }) => otRateSnapshot === 0).length;
  return (
    <FormDialog
      title={`Overtime for ${crew.length} present`}
      form={form}
      save={attendance.overtimeAll}
      close={close}
    >
      <HoursFields form={form} hint={isEven ? 'For each of them' : 'Replaces the hours entered'} />
      {unpaid > 0 && (
        <Notice
          message={`Hours add nothing for ${counted(unpaid, 'worker')} with no overtime rate.`}
        />
      )}
      <FigureLine strong label="Their wages for the day" value={money(wages)} />
    </FormDialog>
  );
}
