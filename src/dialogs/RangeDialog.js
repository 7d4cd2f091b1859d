import { PeriodFields } from '../components/form/DateField.js';
import { useToday } from '../contexts/today.js';
import { useForm } from '../hooks/useForm.js';
import { period } from '../services/fields.js';
import { FormDialog } from './FormDialog.js';

export function RangeDialog({ proposal, close }) {
  const today = useToday();
  const form = useForm(proposal);
  return (
    <FormDialog
      title="Choose the dates"
      action="Show"
      form={form}
      save={async (typed) => period(typed, today)}
      close={close}
    >
      <PeriodFields form={form} />
    </FormDialog>
  );
}
