import { Row } from '../Layout.js';
import { DateField } from './DateField.js';
import { ModeField } from './PickerField.js';
import { TextField } from './TextField.js';

export const NoteField = ({ form }) => <TextField label="Note" {...form.field('note')} />;

/** When money changed hands, how, and a note. */
export function PaymentDetails({ form, dateLabel, withMode = true }) {
  return (
    <>
      <Row top>
        <DateField half label={dateLabel} {...form.field('date')} />
        {withMode && <ModeField half {...form.field('mode')} />}
      </Row>
      <NoteField form={form} />
    </>
  );
}
