import { foldersOf } from '../folders.js';

/** Gives each backup, upload and restore a folder of its own, so that none meets another's files. */
export function createWorkspace({ files, newId }) {
  const { work } = foldersOf(files);
  const inUse = new Set();

  async function open() {
    const folder = `${work}/${newId()}`;
    inUse.add(folder);
    await files.makeFolder(folder);
    return folder;
  }

  async function close(folder) {
    inUse.delete(folder);
    // What will not go now is a leftover, and goes later.
    await files.removeFolder(folder).catch(() => {});
  }

  return {
    open,
    close,
    async within(job) {
      const folder = await open();
      return job(folder).finally(() => close(folder));
    },
    async clearLeftovers() {
      for (const name of await files.list(work))
        if (!inUse.has(`${work}/${name}`)) await close(`${work}/${name}`);
    },
  };
}
