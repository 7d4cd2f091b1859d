import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { useOverlays } from '../contexts/overlays.js';
import { RestContext } from '../contexts/shown.js';
import { withNewAnswers } from '../queries/client.js';
import { useOnce } from './useAction.js';
import { DISCARD } from './useForm.js';

/** Asks before a changed form is left. `leave` does not ask, and `leaveAfter(work)` leaves once it has saved. */
export function useLeave(isChanged) {
  const navigation = useNavigation();
  const setResting = use(RestContext);
  const { ask } = useOverlays();
  const once = useOnce();
  const stage = useRef('typing');

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!isChanged || stage.current === 'saved') return;
        event.preventDefault();
        // A save that is under way will close the form, or show why not.
        if (stage.current === 'typing' && (await ask(DISCARD)))
          navigation.dispatch(event.data.action);
      }),
    [navigation, ask, isChanged],
  );

  function leave(screens = 1) {
    stage.current = 'saved';
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.pop(screens);
    // The screens beneath went with the last site.
    else navigation.replace(navigation.getState().routeNames[0]);
  }

  async function saveAndLeave(work, screens) {
    stage.current = 'saving';
    // Read again after the save, the form's own figures would count its entry twice.
    setResting(true);
    const outcome = await work();
    stage.current = outcome.saved ? 'saved' : 'typing';
    function finish() {
      if (!outcome.saved || !navigation.isFocused()) setResting(false);
      if (outcome.saved) leave(screens);
    }
    // The save has set the screen beneath reading. Waiting for it spares a frame of old figures.
    if (outcome.saved && screens === 1) await withNewAnswers(finish);
    else finish();
    return outcome;
  }

  return { leave, leaveAfter: (work, screens = 1) => once(() => saveAndLeave(work, screens)) };
}
