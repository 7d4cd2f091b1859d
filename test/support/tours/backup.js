export async function full(stop, app) {
  await app.tap('More');
  await stop('backup', ['Backup'], 'Last local backup');
  await stop('restore', ['Restore…'], 'No backups here', 'Back', 'Back');
}

export async function empty(stop, app) {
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
