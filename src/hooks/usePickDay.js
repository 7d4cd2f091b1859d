import { useState } from 'react';
import { Button } from '../components/Button.js';
import { Dialog } from '../components/Dialog.js';
import { Text } from '../components/Text.js';
import { useLedger } from '../contexts/ledger.js';
import { useOverlays } from '../contexts/overlays.js';
import { dayOf, momentOf } from '../utils/dates.js';
import { useAttempt } from './useAction.js';

function CalendarDialog({ Calendar, value, max, close }) {
  const [picked, setPicked] = useState(value);
  const tooLate = dayOf(picked) > dayOf(max);
  return (
    <Dialog
      title="Choose a date"
      onCancel={close}
      actions={
        <Button mode="contained" label="OK" disabled={tooLate} onPress={() => close(picked)} />
      }
    >
      <Calendar value={picked} max={max} onChange={setPicked} />
      {tooLate && <Text tone="error">The date cannot be later than today</Text>}
    </Dialog>
  );
}

/** Opens the phone's date picker, which offers no day after today. */
export function usePickDay() {
  const { pickDate, now } = useLedger().device;
  const { present } = useOverlays();
  const attempt = useAttempt();
  return async (day, onPick) => {
    const bounds = { value: momentOf(day), max: now() };
    const inDialog = (Calendar) =>
      present((close) => <CalendarDialog Calendar={Calendar} close={close} {...bounds} />);
    const { result } = await attempt(
      () => pickDate({ ...bounds, present: inDialog }),
      'The calendar did not open',
    );
    if (result) onPick(dayOf(result));
  };
}
