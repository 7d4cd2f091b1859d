import assert from 'node:assert/strict';
import { strFromU8, unzipSync } from 'fflate';
import {
  addCrew,
  anotherSite,
  cameraShot,
  fillDelivery,
  firstSite,
  flow,
} from '../support/flows.js';

async function enterBooks(app) {
  await firstSite(app);
  await addCrew(app, ['रमेश', 'Mistri', '900']);
  await app.tap('Present, रमेश');
  await fillDelivery(app);
}

async function reinstall(app) {
  app.page.once('dialog', (question) => question.accept());
  await app.taps(/^Wipe the data/);
  await app.see('Create your first site');
}

async function connectThenSlowDown(app) {
  await firstSite(app);
  await app.taps('More', 'Backup', 'Connect cloud drive');
  await app.see(/Last cloud backup14 Mar 2026/);
  await app.standIn('drive', 'slow');
}

const BESIDE_THE_PANEL = { viewport: { width: 900, height: 844 } };

flow('with no network everything saves, and the cloud buttons need internet', async (app) => {
  await app.see('Create your first site');
  await app.page.waitForLoadState('networkidle');
  await app.context.setOffline(true);
  await enterBooks(app);
  await app.taps('Save', 'Dashboard');
  await app.figures({ 'Total spend': '₹38,900' });
  await app.taps('More', 'Backup', 'Back up now');
  await app.see('Backed up on this phone', 'Needs internet');
  assert.ok(await app.control('Connect cloud drive').isDisabled());
  await app.context.setOffline(false);
  await app.gone('Needs internet');
});

flow(
  'after a reinstall, the books and their photo come back from a patchy drive',
  async (app) => {
    await enterBooks(app);
    await app.give('Gallery', await cameraShot(app));
    await app.standIn('drive', 'patchy');
    await app.taps('Save', 'More', 'Backup', 'Connect cloud drive');
    await app.see(/Last cloud backup14 Mar 2026/);
    await reinstall(app);
    await app.taps('Restore…', 'Connect cloud drive', /^14 Mar 2026.* kB$/);
    await app.see('Sites in the backup: Tower B', /^Attendance1$/, /^Photos1$/);
    await app.tap('Replace');
    await app.figures({ 'Total spend': '₹38,900' });
    await app.taps('Materials', /· Photo$/);
    await app.page.locator('img[src^="blob:"]').waitFor();
  },
  BESIDE_THE_PANEL,
);

flow(
  'a sent copy restores from a file, a cut-off one does not, and the export holds the books',
  async (app) => {
    await enterBooks(app);
    await app.taps('Save', 'More');
    await app.page.clock.fastForward(8 * 86_400_000);
    await app.see('No copy of your books has left this phone');
    await app.standIn('folderPicker', 'cancelled');
    await app.taps('Open Backup', 'Connect cloud drive');
    await app.see('No drive in the list?');
    const copy = { ...(await app.receive('Send a copy')), mimeType: 'application/zip' };
    await app.tap('Yes');
    await app.see(/Last copy sent22 Mar 2026/);
    await app.gone('No copy of your books');

    await reinstall(app);
    await app.tap('Restore…');
    await app.give('Restore from a file', { ...copy, buffer: copy.buffer.subarray(0, 900) });
    await app.see('This zip is cut off');
    await app.tap('OK');
    await app.give('Restore from a file', copy);
    await app.taps('Replace', 'More', 'Export to spreadsheet');
    const { buffer } = await app.receive('Export');
    assert.match(
      strFromU8(unzipSync(buffer)['attendance.csv']),
      /2026-03-14,रमेश,Present,0,900,0,900/,
    );
  },
  BESIDE_THE_PANEL,
);

flow(
  'a slow drive can be cancelled, an unreachable one is retried, and a refusing one asks to reconnect',
  async (app) => {
    await connectThenSlowDown(app);
    await app.tap('Back up now');
    await app.see('Handing a copy to the drive app');
    assert.equal(await app.control('Cancel').count(), 0);
    await app.page.clock.fastForward('00:30');
    await app.tap('Cancel');
    await app.see('Cancelled before the drive answered');

    await app.standIn('drive', 'unreachable');
    await app.tap('Back up now');
    await app.see('could not be reached');
    await app.standIn('drive', 'refusing');
    await app.page.reload();
    await app.see('Reconnect your drive');
    await app.standIn('drive', 'working');
    await app.page.reload();
    await app.tap('More');
    await app.see('The drive refused access');
    await app.taps('Open Backup', 'Connect cloud drive');
    await app.see('Disconnect');
    await app.gone('The drive refused access');
  },
);

flow('books that would not open are restored over, and can be gone back to', async (app) => {
  await firstSite(app);
  await app.taps('More', 'Backup', 'Back up now');
  await app.see('Backed up on this phone');
  await app.tap('Back');
  await anotherSite(app, 'Tower C');
  await app.standIn('database', 'failsToOpen');
  await app.page.reload();
  await app.see('Your books could not be opened');
  await app.taps('Restore…', / kB$/, 'Replace', 'Go back to the earlier books');
  await app.see('Sites in the backup: Tower B, Tower C', /^Sites12$/);
  await app.taps('Replace', 'OK');
  await app.control('Tower C, switch site').waitFor();
});

const backupIn = ({ page }, place) =>
  page.getByRole('group', { name: place }).getByRole('button', { name: / kB$/ }).first();

flow(
  'leaving a slow download abandons its restore, and the next one crashes no screen',
  async (app) => {
    await connectThenSlowDown(app);
    // The backup's current site is another, so the screens below read again in the middle of the swap.
    await app.tap('Back');
    await anotherSite(app, 'Tower C');
    await app.taps('More', 'Backup', 'Restore…');
    await backupIn(app, 'Your cloud drive').click();
    await app.see('Fetching the backup');
    await app.taps('Back', 'Restore…');
    await backupIn(app, 'On this phone').click();
    await app.see('It does not have Tower C.');
    await app.page.clock.fastForward('01:00');
    await app.taps('Replace', 'OK');
    await app.see('No records yet');
    assert.equal(await app.page.getByRole('dialog').count(), 0);
  },
);

flow('the last site is deleted and restored while saves fail, with no word untrue', async (app) => {
  await firstSite(app);
  await app.taps('More', 'Sites', 'Edit Tower B', 'Delete site', 'Delete', 'Restore…');
  await app.standIn('database', 'failsToSave');
  await app.taps(/Before deleting Tower B/, 'Replace');
  await app.see('Your books are restored', 'No records yet');
});
