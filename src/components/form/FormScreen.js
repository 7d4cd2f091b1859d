import { memo, useState } from 'react';
import { useOverlays } from '../../contexts/overlays.js';
import { useSite } from '../../contexts/site.js';
import { useAction } from '../../hooks/useAction.js';
import { useLeave } from '../../hooks/useLeave.js';
import { useReadOnce } from '../../queries/useRead.js';
import { Button, IconButton } from '../Button.js';
import { Page, Row } from '../Layout.js';
import { Screen } from '../Screen.js';
import { FormProblem, MarkedErrors } from './FormProblem.js';

const NO_PARAMS = {};

/**
 * Makes a screen of a form. Its `draft` is read once, for the site and the route's params.
 * `fieldReads(draft)` lists what its fields then read.
 */
export function withDraft(readDraft, DraftForm, fieldReads) {
  const Form = memo(DraftForm);
  function DraftLoader({ route }) {
    'use no memo';
    // The form keeps the site that it opened at, even if saving it changes the current one.
    const [siteId] = useState(useSite()?.id);
    const draft = useReadOnce(readDraft, { siteId, ...route.params });
    return draft ? <Form draft={draft} params={route.params ?? NO_PARAMS} /> : <Screen />;
  }
  DraftLoader.opensWith = (scope) => [[readDraft, scope, fieldReads]];
  return DraftLoader;
}

/**
 * One screen for adding and editing. `removal` is `{ what, message, remove }` for a saved record,
 * plus `withItsPage` when the screen beneath shows that record. `secondary` is another way to save.
 * `onLeft` is given what a save returned, once the form has gone.
 */
export function FormScreen({
  form,
  save,
  savedMessage,
  onLeft,
  saveLabel = 'Save',
  secondary,
  removal,
  actions,
  children,
  ...screen
}) {
  const { leave, leaveAfter } = useLeave(form.isChanged);
  const { notify, ask } = useOverlays();
  const [act] = useAction();

  async function submit() {
    const { saved, result } = await leaveAfter(() => form.submit(save));
    if (saved && savedMessage) notify(savedMessage);
    if (saved) onLeft?.(result);
  }

  async function remove() {
    const { what, message = 'Every figure will follow. This cannot be undone.' } = removal;
    const question = { title: `Delete this ${what}?`, message, action: 'Delete', danger: true };
    // A record in use will be refused, so there is nothing to confirm.
    if (!form.values.inUse && !(await ask(question))) return;
    const work = (confirmed) => removal.remove({ id: form.values.id, confirmed });
    await leaveAfter(() => act(work, 'Not deleted'), removal.withItsPage ? 2 : 1);
  }

  const deletion = removal && form.values.id && (
    <IconButton
      icon="trash-can-outline"
      tone="error"
      label={`Delete ${removal.what}`}
      onPress={remove}
    />
  );
  const footer = (
    <>
      <FormProblem problem={form.problem} />
      <Row>
        {secondary}
        <Button grow mode="contained" label={saveLabel} onPress={submit} />
      </Row>
    </>
  );
  return (
    <MarkedErrors>
      <Screen {...screen} actions={actions ? actions(leave) : deletion} footer={footer}>
        <Page>{children}</Page>
      </Screen>
    </MarkedErrors>
  );
}
