import { Button } from '../components/Button.js';
import { Text } from '../components/Text.js';
import { Dialog } from './Dialog.js';

/** A question with one `action` or several `choices`. With neither it only tells. */
export function Question({ title, message, action, choices, cancel, danger, close }) {
  return (
    <Dialog
      title={title}
      cancel={cancel ?? (action || choices ? 'Cancel' : 'OK')}
      onCancel={close}
      actions={
        action && (
          <Button mode="contained" label={action} danger={danger} onPress={() => close(true)} />
        )
      }
    >
      <Text>{message}</Text>
      {choices?.map(({ value, label }) => (
        <Button key={value} mode="tonal" label={label} onPress={() => close(value)} />
      ))}
    </Dialog>
  );
}
