import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useOverlays } from '../contexts/overlays.js';
import { useServices } from '../contexts/services.js';
import { useAttempt } from './useAction.js';

// Long enough for the first screen to be drawn and tapped.
const SETTLE_MS = 2500;

const DRIVE_QUESTIONS = {
  auth: {
    title: 'Reconnect your drive',
    message: 'The drive refused access, so copies have stopped.',
    action: 'Reconnect',
    cancel: 'Later',
  },
  expired: {
    title: 'A copy is due',
    message: 'Choose your drive folder, so that the latest backup can be handed to it.',
    action: 'Choose folder',
    cancel: 'Later',
  },
};

/** What happens by itself each time the app is opened or returned to: the daily backup and its copy. */
export function useUpkeep() {
  const { backups, photos } = useServices();
  const { ask } = useOverlays();
  const attempt = useAttempt();

  const run = useEffectEvent(async () => {
    const { cloud } = backups;
    const known = cloud.store.getState().needs;
    await Promise.allSettled([backups.onOpen(), photos.sweep()]);
    const { needs } = cloud.store.getState();
    if (!needs || needs === known || !(await ask(DRIVE_QUESTIONS[needs]))) return;
    await attempt(async () => (await cloud.connect()) && cloud.uploadLatest(), 'Not connected');
  });

  useEffect(() => {
    let timer = null;
    function runSoon() {
      if (timer) return;
      timer = setTimeout(() => {
        timer = null;
        run();
      }, SETTLE_MS);
    }
    runSoon();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && runSoon(),
    );
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}
