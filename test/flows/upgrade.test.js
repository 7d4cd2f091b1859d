import { FORMAT_1, FORMAT_1_PARTS } from '../support/backups.js';
import { flow } from '../support/flows.js';

const fileOf = (name, bytes) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(bytes),
});

/** Gopal is owed 900 in the old books, and earns 1,000 a day. Rekha's advance is more than her wages. */
async function markAndPay(app) {
  await app.taps('Attendance', 'Present, Gopal', 'Absent, रेखा');
  await app.marked('Absent, रेखा');
  await app.taps('Payday', /^Pay \D+1,900/, 'Pay');
  await app.page.getByRole('group', { name: /^Paid to 1 worker: \D+1,900$/ }).waitFor();
}

flow('a format 1 backup restores, offers the lock, and a day is marked and paid', async (app) => {
  await app.tap('Restore…');
  await app.give('Restore from a file', fileOf('backup.zip', FORMAT_1));
  await app.tap('Replace');
  await app.see('Turn on the app lock?');
  await app.tap('Turn on');
  await markAndPay(app);
  await app.standIn('unlock', 'cancelled');
  await app.page.reload();
  await app.see('Sahul is locked');
});

flow(
  'a format 1 database says what to do when its upgrade fails, then a day is marked and paid',
  async (app) => {
    await app.see('Create your first site');
    await app.standIn('database', 'failsToSave');
    await app.give(/^Replace the database/, fileOf('sahul.db', FORMAT_1_PARTS['sahul.db']));
    await app.see('Nothing in them is lost. Free some space on the phone, then try again.');
    await app.standIn('database', 'working');
    await app.tap('Try again');
    await app.taps(/switch site$/, /^Neem Villa/);
    await markAndPay(app);
    await app.page.reload();
    await app.taps('More', 'Backup', 'Restore…');
    await app.control(/Before the app’s update/).waitFor();
  },
  { viewport: { width: 900, height: 844 } },
);
