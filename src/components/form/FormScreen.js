import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useRef, useState } from 'react';
import { useOverlays } from '../../contexts/overlays.js';
import { RestContext } from '../../contexts/shown.js';
import { useSite } from '../../contexts/site.js';
import { useAction } from '../../hooks/useAction.js';
import { DISCARD } from '../../hooks/useForm.js';
import { caughtUp } from '../../queries/client.js';
import { useReadOnce } from '../../queries/useRead.js';
import { Button, IconButton } from '../Button.js';
import { Page, Row } from '../Layout.js';
import { Screen } from '../Screen.js';
import { FormProblem, MarkedErrors } from './FormProblem.js';

/** Makes a screen of a form. Its `draft` is read once, for the site and the route's params. */
export function withDraft(readDraft, Form) {
  return function DraftLoader({ route }) {
    'use no memo';
    // The form keeps the site that it opened at, even if saving it changes the current one.
    const [siteId] = useState(useSite()?.id);
    const draft = useReadOnce(readDraft, { siteId, ...route.params });
    return draft ? <Form draft={draft} params={route.params ?? {}} /> : <Screen />;
  };
}

/** Asks before a changed form is left. The function it returns leaves without asking. */
export function useLeave(isChanged) {
  const navigation = useNavigation();
  const { ask } = useOverlays();
  const finished = useRef(false);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!isChanged || finished.current) return;
        event.preventDefault();
        if (await ask(DISCARD)) navigation.dispatch(event.data.action);
      }),
    [navigation, ask, isChanged],
  );
  return (screens = 1) => {
    finished.current = true;
    if (navigation.isFocused()) navigation.pop(screens);
  };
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
  const leave = useLeave(form.isChanged);
  const setResting = use(RestContext);
  const navigation = useNavigation();
  const client = useQueryClient();
  const { notify, ask } = useOverlays();
  const [act] = useAction();

  async function leaveAfter(work, screens = 1) {
    // Read again after the save, the form's own figures would count its entry twice.
    setResting(true);
    const { saved, result } = await work();
    // The save has set the screen beneath reading. Waiting for it spares a frame of old figures.
    if (saved && screens === 1) await caughtUp(client);
    if (!saved || !navigation.isFocused()) setResting(false);
    if (saved) leave(screens);
    return { saved, result };
  }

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
