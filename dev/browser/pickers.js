import { camera } from '../../src/device/camera.js';
import { dayOf, isDay, momentOf } from '../../src/utils/dates.js';
import { behaviourOf } from './behaviour.js';

function DateInput({ value, max, onChange }) {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={dayOf(value)}
      max={max && dayOf(max)}
      onChange={({ target }) => isDay(target.value) && onChange(momentOf(target.value))}
      style={{ font: '18px Hind-Regular', padding: 12, colorScheme: 'light dark' }}
    />
  );
}

export const pickDate = ({ present }) => present(DateInput);

async function intoCache(files, blob) {
  const uri = `${files.cache}/${crypto.randomUUID()}`;
  await files.write(uri, blob);
  return uri;
}

export async function pickFile(files) {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) =>
    Object.assign(input, { onchange: resolve, oncancel: resolve }).click(),
  );
  return input.files.length
    ? intoCache(files, new Blob([await input.files[0].arrayBuffer()]))
    : null;
}

/** The real picker and resizer, with their results put where the files stand-in finds them. */
export const createCamera = (files) => ({
  ...camera,
  askPermission: async () => behaviourOf('camera') === 'granted',
  withDecoded: (uri, work) =>
    camera.withDecoded(uri, (picture) =>
      work({
        ...picture,
        save: async (...request) =>
          intoCache(files, await (await fetch(await picture.save(...request))).blob()),
      }),
    ),
});
