import { Button } from '../components/Button.js';
import { Text } from '../components/Text.js';
import { Dialog } from './Dialog.js';

/** A yes-or-no question. With no `action` it only tells. */
export function Question({ title, message, action, cancel, danger, close }) {
  return (
    <Dialog
      title={title}
      cancel={cancel ?? (action ? 'Cancel' : 'OK')}
      onCancel={close}
      actions={
        action && (
          <Button mode="contained" label={action} danger={danger} onPress={() => close(true)} />
        )
      }
    >
      <Text>{message}</Text>
    </Dialog>
  );
}
