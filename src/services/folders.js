/** Where the app keeps its files. The system may empty the cache, so only work in progress goes there. */
export const foldersOf = ({ documents, cache }) => ({
  photos: `${documents}/photos`,
  backups: `${documents}/backups`,
  safety: `${documents}/safety-backups`,
  damaged: `${documents}/damaged`,
  packing: `${cache}/packing`,
  unpacking: `${cache}/unpacking`,
  downloads: `${cache}/downloads`,
  outbox: `${cache}/outbox`,
});

export async function emptyFolder(files, folder) {
  await files.removeFolder(folder);
  await files.makeFolder(folder);
}
