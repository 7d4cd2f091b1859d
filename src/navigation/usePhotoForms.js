import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { navigationRef } from '../contexts/navigation.js';
import { useOverlays } from '../contexts/overlays.js';
import { useServices } from '../contexts/services.js';

const onTop = (route) => (state) =>
  CommonActions.reset({ ...state, routes: [...state.routes, route], index: state.routes.length });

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
    if (!draft || !navigationRef.getRootState()?.routeNames.includes(draft.screen)) return;
    const { key, screen, params, values, hasNewPhoto } = draft;
    navigationRef.dispatch(onTop({ key, name: screen, params: { ...params, resumed: values } }));
    notify(
      `This entry is not saved yet. ${hasNewPhoto ? 'Check its photo.' : 'No photo was added.'}`,
    );
  };
}
