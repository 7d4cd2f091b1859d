/** Where the app keeps its files. The system may empty the cache, so only work in progress goes there. */
export const foldersOf = ({ documents, cache }) => ({
  photos: `${documents}/photos`,
  backups: `${documents}/backups`,
  safety: `${documents}/safety-backups`,
  setAside: `${documents}/damaged`,
  backupPhotos: `${documents}/backup-photos`,
  backupNotes: `${documents}/backup-notes`,
  work: `${cache}/work`,
  sent: `${cache}/sent`,
  driveWork: `${cache}/drive`,
  outbox: `${cache}/outbox`,
});

export async function emptyFolder(files, folder) {
  await files.removeFolder(folder);
  await files.makeFolder(folder);
}
