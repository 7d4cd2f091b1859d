import { useEffect } from 'react';
import { Button, IconButton } from '../../components/Button.js';
import { Fill, Row } from '../../components/Layout.js';
import { Tap } from '../../components/Tap.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useServices } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { useLink } from '../../hooks/useLink.js';
import { size } from '../../theme/tokens.js';
import { Photo } from '../photos/PhotoScreen.js';

export function ChallanPhotoField({ form }) {
  const link = useLink();
  const { photos } = useServices();
  const [act] = useAction();
  const { wait } = useOverlays();
  const [name] = form.values.photos ?? [];

  useEffect(() => () => void photos.release(), [photos]);

  async function pick(from) {
    // The form waits, or a quick Save would go without the photo.
    const { result } = await act(
      () => wait('Adding the photo', () => photos.pick(from, form.values)),
      'No photo',
    );
    if (result) form.set({ photos: [result] });
  }
  return (
    <>
      {name && (
        <Row>
          <Fill>
            <Tap aria-label="View challan photo" {...link('Photo', { name })}>
              <Photo name={name} height={2 * size.emblem} />
            </Tap>
          </Fill>
          <IconButton
            icon="trash-can-outline"
            tone="error"
            label="Remove photo"
            onPress={() => form.set({ photos: [] })}
          />
        </Row>
      )}
      <Row>
        <Button
          grow
          mode="outlined"
          icon="camera-outline"
          label="Camera"
          onPress={() => pick('camera')}
        />
        <Button
          grow
          mode="outlined"
          icon="image-outline"
          label="Gallery"
          onPress={() => pick('gallery')}
        />
      </Row>
    </>
  );
}
