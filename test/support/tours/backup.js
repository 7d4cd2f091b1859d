export async function full(stop, app) {
  await app.tap('More');
  await stop('backup', ['Backup'], 'Last local backup');
  await app.standIn('folderPicker', 'cancelled');
  await stop('no-drive', ['Connect cloud drive'], 'No drive in the list?', 'Not now');
  await app.standIn('folderPicker', 'drive');
  await app.tap('Connect cloud drive');
  await app.see(/Last cloud backup\d/);
  await stop('kept-backups', ['Send or delete a backup'], 'The latest 7');
  await stop('kept-backup-menu', [/ [kM]B$/], /^Send$/, 'Cancel', 'Back');
  await stop('restore', ['Restore…'], 'The latest 7');
  await stop('replace', [/ [kM]B$/], 'Replace your books?');
  await stop('restored', ['Replace'], 'Your books are restored', 'OK');
}

export async function empty(stop, app) {
  await app.standIn('disk', 'full');
  await stop('no-room', ['More', 'Backup', 'Back up now'], 'Not backed up', 'OK');
  await stop('backup-failed', [], 'The last backup failed', 'Back');
  await app.standIn('disk', 'roomy');
  await app.taps('More', 'Settings', 'App lock');
  await app.page.getByRole('switch', { checked: true }).waitFor();
  const restarts = [
    ['locked', { unlock: 'failed' }, 'could not confirm'],
    ['unopened', { unlock: 'passed', database: 'failsToOpen' }, 'could not be opened'],
    ['newer', { database: 'newer' }, 'saved by a newer Sahul'],
  ];
  for (const [name, standIns, words] of restarts) {
    for (const setting of Object.entries(standIns)) await app.standIn(...setting);
    await app.page.reload();
    await stop(name, [], words);
  }
}
