import { useEffect } from 'react';
import { navigationRef } from '../contexts/navigation.js';
import { useOverlays } from '../contexts/overlays.js';
import { useServices } from '../contexts/services.js';

/**
 * Releases a form's photos when its screen leaves the stack, since its field can be folded away
 * before that. Returns the function that reopens a form which the camera interrupted.
 */
export function usePhotoForms() {
  const { photos } = useServices();
  const { notify } = useOverlays();

  useEffect(() => {
    let before = [];
    return navigationRef.addListener('state', () => {
      const open = navigationRef.getRootState()?.routes.map(({ key }) => key) ?? [];
      before.filter((key) => !open.includes(key)).forEach(photos.release);
      before = open;
    });
  }, [photos]);

  return async function resumeForm() {
    const draft = await photos.interruptedDraft();
    const stack = draft && navigationRef.getRootState();
    if (!stack?.routeNames.includes(draft.screen)) return;
    const { key, screen, params, values, hasNewPhoto } = draft;
    // The route takes its old key, under which its photos are held.
    const form = { key, name: screen, params: { ...params, resumed: values } };
    const routes = [...stack.routes, form];
    navigationRef.resetRoot({ ...stack, routes, index: routes.length - 1 });
    notify(
      `This entry is not saved yet. ${hasNewPhoto ? 'Check its photo.' : 'No photo was added.'}`,
    );
  };
}
