import { useState } from 'react';
import { Button } from '../components/Button.js';
import { Text } from '../components/Text.js';
import { dayOf } from '../utils/dates.js';
import { Dialog } from './Dialog.js';

export function CalendarDialog({ Calendar, value, max, close }) {
  const [picked, setPicked] = useState(value);
  const tooLate = Boolean(max) && dayOf(picked) > dayOf(max);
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
