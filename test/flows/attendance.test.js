import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { addCrew, anotherSite, firstSite, flow, preview, switchSite } from '../support/flows.js';
import { SATURDAY } from '../support/preview.js';

const A = ['Worker A', 'Mistri', '900'];
const B = ['Worker B', 'Helper', '500', '80'];

flow('a first site, a full day, and a half day with overtime by long-press', async (app) => {
  await firstSite(app);
  await app.figures({ 'Total spend': '₹0', 'Budget remaining': '₹50,00,000' });
  await app.see('0% used');
  await addCrew(app, A, B);
  await app.tap('Present, Worker A');
  await app.see('1 present', 'Wages ₹900');

  await app.tap('Half day, Worker B');
  await app.page.mouse.down();
  await app.see('Wage for the day');
  await app.page.mouse.up();
  await app.type('Overtime hours', '2.25');
  await app.tap('Save');
  await app.see('Overtime goes in half hours');
  await app.type('Overtime hours', '2');
  await app.tap('Save');
  await app.see('Wages ₹1,310', /^₹410$/);

  await app.tap('Absent, Worker B');
  await app.see('Wages ₹900', 'Overtime dropped');
  await app.tap('Undo');
  await app.taps('Overtime for Worker B: 2h', 'Clear mark');
  await app.see('1 present · 0 half · 0 absent');
});

flow(
  'a worker marked at one site is blocked at another until moved, and Undo moves them back',
  async (app) => {
    await firstSite(app);
    await addCrew(app, B, A);
    await app.taps('Overtime for Worker B: add OT', '2 h', 'Save');
    await anotherSite(app, 'Tower C');
    await app.taps('Attendance', 'Add or assign workers', 'Select all', 'Assign 2 workers');
    await app.tap('Mark all present');
    await app.see('1 marked present, 1 at another site');
    await app.tap('Half day, Worker B');
    await app.see('already marked present at Tower B on 14 Mar 2026, with 2 hours of overtime');
    await app.tap('Move here');
    await app.see('Wages ₹1,310', 'Moved here');
    await app.tap('Undo');
    await app.see('Wages ₹900', 'Present at Tower B');
    await app.taps('Half day, Worker B', 'Add extra pay here');
    await app.type('Amount', '250');
    await app.taps('Save', 'Dashboard');
    await app.figures({ 'Workforce cost': '₹1,150' });
    await switchSite(app, 'Tower B');
    await app.figures({ 'Workforce cost': '₹660' });
  },
);

flow('a settlement lowers what is due, once, and a clash is named', async (app) => {
  await firstSite(app);
  await addCrew(app, A);
  for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'])
    await app.taps(new RegExp(`^${day} `), 'Present, Worker A');
  await app.taps('More', 'Workers', /^Worker A/, 'Settle wages');
  await app.holds('Amount paid', '4,500');
  await app.pickDate(/^To:/, '2026-03-13');
  await app.type('Amount paid', '4,000');
  await app.control('Save').dblclick();
  await app.figures({ Earned: '₹4,500', Paid: '₹4,000', Balance: '₹500 due' });
  await app.tap('Settle wages');
  await app.see('Pay an old balance');
  await app.taps('Back', /^March 14/, 'Present, Worker A', 'Back');
  await app.figures({ Balance: '₹1,400 due' });
  await app.tap('Settle wages');
  await app.pickDate(/^From:/, '2026-03-12');
  await app.tap('Save');
  await app.see('9 Mar – 13 Mar 2026 is already settled');
});

flow('thirty quick taps all land, and a save that fails puts its row back', async (app) => {
  await firstSite(app);
  await addCrew(app, A, B);
  await app.page.evaluate(async () => {
    for (let tap = 0; tap < 30; tap += 1) {
      document
        .querySelector(
          `[aria-label="${['Absent', 'Present', 'Half day'][tap % 3]}, Worker ${'AB'[tap % 2]}"]`,
        )
        .click();
      await Promise.resolve();
    }
  });
  await app.tap('Dashboard');
  await app.figures({ 'Workforce cost': '₹1,150' });

  await app.standIn('database', 'failsToSave');
  await app.taps('Attendance', 'Absent, Worker A');
  await app.see('Not saved');
  await app.tap('OK');
  await app.marked('Present, Worker A');
  await app.see('Wages ₹1,150');
});

flow('a save that ends after the day is turned offers no Undo over the other day', async (app) => {
  await firstSite(app);
  await addCrew(app, A);
  const controls = ['Mark all present', /^Fri /].map((name) => app.control(name).elementHandle());
  await app.page.evaluate(
    (both) => both.forEach((control) => control.click()),
    await Promise.all(controls),
  );
  await app.control('Sat 14 March').waitFor();
  await app.see('Not today’s sheet', 'Not marked');
  assert.equal(await app.control('Undo').count(), 0);
});

flow('“Mark all present” is taken back when its save fails', async (app) => {
  await firstSite(app);
  await addCrew(app, A, B);
  await app.taps('Half day, Worker B', 'Dashboard');
  await app.figures({ 'Workforce cost': '₹250' });
  await app.standIn('database', 'failsToSave');
  await app.taps('Attendance', 'Mark all present');
  await app.see('Not saved');
  await app.tap('OK');
  await app.see('0 present · 1 half · 0 absent', 'Wages ₹250');
});

flow(
  'the second half of a double tap reaches nothing that the first uncovered',
  async (app) => {
    async function doubleTap(name) {
      await app.tap(name);
      await app.page.mouse.down();
      await app.page.mouse.up();
      await app.page.clock.runFor(500);
    }
    await app.taps('Attendance', 'Mark all present');
    await app.see('22 marked present');
    const [undo, letter] = await Promise.all(
      ['Undo', 'Present, Bina Das'].map((name) => app.control(name).boundingBox()),
    );
    assert.ok(undo.x + undo.width < letter.x, 'Undo lies over the letters');
    await app.tap(/^Fri /);
    await app.gone('22 marked present');
    await app.taps('Today', /^Overtime for Bina Das/);
    // With the clock held, the two halves are a double tap however slow the machine is.
    await app.page.clock.pauseAt('2026-03-14T11:00+05:30');
    for (const name of ['Save', /^Harpreet Oraon/, 'Cancel']) await doubleTap(name);
    await app.see('22 present · 0 half · 0 absent');
  },
  { query: '?sample=usual&photos=0' },
);

flow(
  'with the largest text, the bars leave room to mark two workers',
  async (app) => {
    await firstSite(app);
    await addCrew(app, A, B);
    const [letter, footer] = await Promise.all(
      [app.control('Absent, Worker B'), app.text(/^0 present/)].map((part) => part.boundingBox()),
    );
    assert.ok(letter.y + letter.height <= footer.y, 'The footer covers the second row');
  },
  { largeText: true },
);

flow('a form shows each error, keeps what was typed, and asks before it is left', async (app) => {
  await app.tap('Create your first site');
  await app.type('Budget', '62,50');
  await app.tap('Save');
  await app.see('Enter a name', 'A comma is out of place');
  await app.taps('Back', 'Keep editing');
  await app.holds('Budget', '62,50');
  await app.type('Budget', '५०,००,०००');
  await app.see('50 lakh');
  await app.taps('Back', 'Discard');
  await app.see('Create your first site');
});

flow(
  'at 00:20 in India the sheet is the new day’s, and tomorrow is out of reach',
  async (app) => {
    await firstSite(app);
    await addCrew(app, A);
    await app.tap('Present, Worker A');
    await app.see('Sat, 14 Mar 2026', 'Wages ₹900');
    assert.ok(await app.control('Sun 15 March').isDisabled());
    await app.tap(/^Sat, 14 Mar 2026/);
    await app.page.getByLabel('Calendar').fill('2026-03-15');
    await app.see('cannot be later than today');
    await app.taps('Cancel', /^Worker A/, 'Open passbook');
    await app.control('March 14 P, Present').waitFor();
  },
  { time: '2026-03-14T00:20+05:30' },
);

flow(
  'an app left open across midnight moves on to the new day',
  async (app) => {
    await firstSite(app);
    await addCrew(app, A);
    await app.tap('Present, Worker A');
    await app.page.clock.fastForward('40:00');
    await app.see('Sun, 15 Mar 2026', 'Not marked');
    await app.taps('Half day, Worker A', 'Dashboard');
    await app.figures({ 'Workforce cost': '₹1,350' });
  },
  { time: '2026-03-14T23:30+05:30' },
);

test('fifteen workers with two exceptions take four taps, and outlive a restart', async () => {
  const profile = mkdtempSync(join(tmpdir(), 'sahul-profile-'));
  async function session(work) {
    const app = await preview.open({ profile, time: SATURDAY });
    await work(app).finally(() => app.context.close());
  }
  await session(async (app) => {
    await firstSite(app, 'Annexe');
    await anotherSite(app, 'Tower B');
    await addCrew(
      app,
      ...Array.from({ length: 15 }, (_, index) => [`Helper ${index + 10}`, 'Helper', '500']),
    );
  });
  await session(async (app) => {
    await app.taps('Attendance', 'Mark all present', 'Half day, Helper 11', 'Absent, Helper 12');
    await app.see('13 present · 1 half · 1 absent', 'Wages ₹6,750');
    await app.taps('Payday', 'Pay ₹6,750 to 14 workers', 'Pay');
    await app.figures({ 'Paid to 14 workers': '₹6,750' });
  });
  await session(async (app) => {
    await app.figures({ 'Workforce cost': '₹6,750' });
    const secondTab = await app.context.newPage();
    await secondTab.goto(app.address);
    await secondTab.getByText('open in another tab').waitFor();
  });
  rmSync(profile, { recursive: true });
});
