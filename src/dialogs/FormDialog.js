import { useEffect } from 'react';
import { Button } from '../components/Button.js';
import { FormProblem, MarkedErrors } from '../components/form/FormProblem.js';
import { useDismissGuard, useOverlays } from '../contexts/overlays.js';
import { DISCARD } from '../hooks/useForm.js';
import { Dialog } from './Dialog.js';

/** A small form in the dialog. It closes with what `save` returns. */
export function FormDialog({ title, action = 'Save', form, save, close, children }) {
  const guard = useDismissGuard();
  const { ask } = useOverlays();
  const { isChanged } = form;
  useEffect(() => guard(() => !isChanged || ask(DISCARD)), [guard, ask, isChanged]);

  async function submit() {
    const { saved, result } = await form.submit(save);
    if (saved) close(result);
  }
  return (
    <Dialog
      title={title}
      onCancel={close}
      actions={<Button mode="contained" label={action} onPress={submit} />}
    >
      <MarkedErrors>
        {children}
        <FormProblem problem={form.problem} />
      </MarkedErrors>
    </Dialog>
  );
}
