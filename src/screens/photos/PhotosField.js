import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button, IconButton } from '../../components/Button.js';
import { FieldNote } from '../../components/form/FieldNote.js';
import { Icon } from '../../components/Icon.js';
import { Row, Stack } from '../../components/Layout.js';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useServices } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { useLink } from '../../hooks/useLink.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { radius, size } from '../../theme/tokens.js';
import { Photo } from './Photo.js';

const useStyles = makeStyles((colors) => ({
  label: { flexGrow: 1 },
  tile: {
    gap: 0,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.line,
  },
  frame: { width: size.emblem, height: size.emblem, alignItems: 'center' },
  picture: { width: '100%', height: '100%' },
}));

function Thumbnail({ name, number, onRemove }) {
  const styles = useStyles();
  const link = useLink();
  return (
    <Row style={styles.tile}>
      <Tap aria-label={`View photo ${number}`} style={styles.frame} {...link('Photo', { name })}>
        <Photo name={name} style={styles.picture} whenMissing={<Icon name="image-off-outline" />} />
      </Tap>
      <IconButton icon="close" label={`Remove photo ${number}`} onPress={onRemove} />
    </Row>
  );
}

/**
 * Edits `form.values.photos`. If Android closes the app behind the camera, the form's screen opens
 * again with its values as `params.resumed`, which it hands to `useForm`.
 */
export function PhotosField({ form, most = 1 }) {
  const styles = useStyles();
  const { key, name: screen, params } = useRoute();
  const { photos } = useServices();
  const { wait } = useOverlays();
  const [act] = useAction();
  const { value: names, onChange, error } = form.field('photos', []);

  useEffect(() => photos.hold(key, names), [photos, key, names]);

  async function add(from) {
    const draft = { key, screen, params, values: form.values };
    // The form waits, or a quick Save would go without the photo.
    const { result } = await act(
      () => wait('Adding the photo', () => photos.pick(from, draft)),
      'No photo',
    );
    if (result) onChange([...names, result]);
  }

  return (
    <Stack>
      {names.length < most && (
        <Row wrap>
          <Text tone="muted" style={styles.label}>
            {most > 1 ? 'Photos' : 'Photo'}
          </Text>
          <Button icon="camera-outline" label="Camera" onPress={() => add('camera')} />
          <Button icon="image-outline" label="Gallery" onPress={() => add('gallery')} />
        </Row>
      )}
      {names.length > 0 && (
        <Row wrap>
          {names.map((name, index) => (
            <Thumbnail
              key={name}
              name={name}
              number={index + 1}
              onRemove={() => onChange(names.filter((other) => other !== name))}
            />
          ))}
        </Row>
      )}
      <FieldNote error={error} />
    </Stack>
  );
}
