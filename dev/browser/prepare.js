import { deleteDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME } from '../../src/device/sqliteDriver.js';
import { openServices } from '../../src/services/services.js';
import { fillWithSample, SAMPLES } from '../samples/index.js';
import { addFonts } from './fonts.js';
import { pickFile } from './pickers.js';
import { addSamplePhotos } from './samplePhotos.js';
import { phoneStore } from './stores.js';

const WIPE_FLAG = 'standIn.wipe';
const DATABASE_FLAG = 'standIn.databaseFile';

/** As a reinstall would. It happens on the next load, when nothing has the database open. */
export function wipeAndLoad(search = '') {
  localStorage.setItem(WIPE_FLAG, 'yes');
  location.assign(location.pathname + search);
}

async function wipe() {
  await deleteDatabaseAsync(DATABASE_NAME);
  await phoneStore.clear();
  for (const key of Object.keys(localStorage))
    if (key.startsWith('sahul.')) localStorage.removeItem(key);
  localStorage.removeItem(WIPE_FLAG);
}

/** Puts a picked file in the database's place on the next load, as an older app would have left it. */
export async function loadDatabaseFile({ files }) {
  const uri = await pickFile(files);
  if (!uri) return;
  localStorage.setItem(DATABASE_FLAG, uri);
  location.assign(location.pathname);
}

async function installDatabase({ sqlite, files }, uri) {
  localStorage.removeItem(DATABASE_FLAG);
  const [source, live] = [await sqlite.openCopy(uri), await sqlite.open()];
  await live.replaceWith(source);
  await Promise.all([source.close(), live.close(), files.remove(uri)]);
}

/** Only one tab can have the database open, so a tab holds this lock for as long as it lives. */
const becomeOnlyTab = () =>
  new Promise((resolve) => navigator.locks.request('sahul', () => new Promise(() => resolve())));

/** A message in the app's place, until the app starts. */
export function say(message) {
  const line = Object.assign(document.createElement('p'), {
    textContent: message,
    style: 'margin: auto; padding: 24px; font: 16px system-ui',
  });
  document.getElementById('root').replaceChildren(line);
}

/** Readies the browser for the app, and says so when that is slow. */
export async function prepare(device) {
  const waiting = setTimeout(
    () => say('Sahul is open in another tab. Close that tab to use it here.'),
    1000,
  );
  await becomeOnlyTab();
  clearTimeout(waiting);
  addFonts();
  if (localStorage.getItem(WIPE_FLAG)) await wipe();
  const databaseFile = localStorage.getItem(DATABASE_FLAG);
  if (databaseFile) await installDatabase(device, databaseFile);

  const query = new URLSearchParams(location.search);
  const sample = SAMPLES[query.get('sample')];
  if (!sample) return;
  say('Writing the sample books…');
  const services = await openServices(device);
  if (await fillWithSample(services, sample, Number(query.get('seed') ?? 1))) {
    await addSamplePhotos(services, Number(query.get('photos') ?? 6));
    const [{ id }] = await services.store.getState().books.sites.list();
    await services.settings.set({ activeSiteId: id });
  }
  await services.close();
}
