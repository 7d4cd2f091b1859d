import { Button } from '../components/Button.js';
import { Dialog } from '../components/Dialog.js';
import { Text } from '../components/Text.js';
import { useOverlays } from '../contexts/overlays.js';

export const DISCARD = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
  danger: true,
};

/** Asks a yes-or-no question. With no `action` it only tells. */
export function useAsk() {
  const { present } = useOverlays();
  return ({ title, message, action, cancel = action ? 'Cancel' : 'OK', danger }) =>
    present((close) => (
      <Dialog
        title={title}
        cancel={cancel}
        onCancel={close}
        actions={
          action && (
            <Button mode="contained" label={action} danger={danger} onPress={() => close(true)} />
          )
        }
      >
        <Text>{message}</Text>
      </Dialog>
    ));
}
