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

const SETTINGS_LOST = {
  title: 'Your settings could not be read',
  message:
    'Your books are not affected. Look over Settings, and connect your drive again under Backup if you use one.',
};

/** What happens by itself when the app or the network comes back: the daily backup and its copy. */
export function useUpkeep() {
  const { backups, photos, settings, device } = useServices();
  const { ask } = useOverlays();
  const attempt = useAttempt();

  const run = useEffectEvent(async () => {
    const { cloud } = backups;
    const known = cloud.store.getState().needs;
    await Promise.allSettled([backups.onOpen(), photos.sweep()]);
    if (settings.get().settingsLost) {
      await settings.note({ settingsLost: false });
      await ask(SETTINGS_LOST);
    }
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
    const stopWatching = device.network.onChange((online) => online && runSoon());
    return () => {
      stopWatching();
      clearTimeout(timer);
      subscription.remove();
    };
  }, [device]);
}
