import { clear, createStore, del, get, keys, set } from 'idb-keyval';

function blobStore(name) {
  const store = createStore(name, 'blobs');
  return {
    get: (key) => get(key, store),
    set: (key, value) => set(key, value, store),
    delete: (key) => del(key, store),
    keys: () => keys(store),
    clear: () => clear(store),
  };
}

export const phoneStore = blobStore('sahul-phone');
// Kept apart from the phone's files, so that the drive outlives a wipe.
export const driveStore = blobStore('sahul-drive');
