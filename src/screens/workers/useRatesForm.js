import { useState } from 'react';
import { useSetting } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { suggestOvertimeRate } from '../../services/workers/overtimeRate.js';

/** A form whose overtime rate follows its daily rate until it is typed. `rates` are the two as shown. */
export function useRatesForm(draft) {
  const hoursPerDay = useSetting('hoursPerDay');
  const [earlier, setEarlier] = useState(draft);
  const form = useForm({ ...draft, otHourlyRate: undefined });
  const { dailyRate, otHourlyRate } = form.values;
  const rates = {
    dailyRate,
    otHourlyRate: otHourlyRate ?? suggestOvertimeRate(dailyRate, hoursPerDay, earlier),
  };

  /** Starts on another worker, with these rates as a suggestion. */
  function startAnother(changes) {
    setEarlier({ ...rates, isAnothers: true });
    form.restart({ ...form.values, ...changes, otHourlyRate: undefined });
  }
  return { form, rates, startAnother };
}
