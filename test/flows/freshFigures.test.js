// Answers are kept and taps are painted ahead. Neither may show an old figure, even for one frame.
import assert from 'node:assert/strict';
import { addCrew, anotherSite, firstSite, flow, switchSite } from '../support/flows.js';

/** Starts noting each text in front that matches, as it comes and goes. Resolves to a reader of the notes. */
async function watch({ page }, pattern) {
  await page.evaluate((wanted) => {
    window.seen = [];
    const textOf = (node) =>
      node.ariaHidden === 'true' ? '' : (node.data ?? [...node.childNodes].map(textOf).join(''));
    new MutationObserver(() => {
      const [text] = wanted.exec(textOf(document.body)) ?? [];
      if (text && text !== window.seen.at(-1)) window.seen.push(text);
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
  }, pattern);
  return () => page.evaluate(() => window.seen);
}

flow('a tab or a screen that missed a save never shows its old figures', async (app) => {
  await firstSite(app);
  await addCrew(app, ['Salim', 'Mistri', '900']);
  await app.taps('Present, Salim', 'Payday');
  await app.see('₹900');
  await app.taps('Back', 'Dashboard');
  await app.see('Workforce cost', '₹900');
  await app.taps('Attendance', 'Half day, Salim', 'Suppliers');
  await app.see('No suppliers yet');

  const seen = await watch(app, /₹900(Workforce cost| to)/);
  await app.tap('Dashboard');
  await app.see('Workforce cost', '₹450');
  await app.taps('Attendance', 'Payday');
  await app.see(/^Pay ₹450 to/);
  assert.deepEqual(await seen(), []);
});

flow('a tab never shows the site that it was left at', async (app) => {
  await firstSite(app);
  await anotherSite(app, 'Neem Villa');
  await addCrew(app, ['Salim', 'Mistri', '900']);
  await app.tap('Dashboard');
  await switchSite(app, 'Tower B');
  const seen = await watch(app, /Not marked/);
  await app.tap('Attendance');
  await app.see('Add or assign workers');
  assert.deepEqual(await seen(), []);
});

flow('the site that follows a deleted one stays current when another is added', async (app) => {
  await firstSite(app, 'Tower B');
  await anotherSite(app, 'Neem Villa');
  await app.taps(/switch site$/, 'Manage sites', 'Edit Neem Villa', 'Delete site', 'Delete');
  await app.tap('Add site');
  await app.type('Site name', 'Ashok Nagar');
  await app.tap('Save');
  await app.control('Edit Ashok Nagar').waitFor();
  await app.page.reload();
  await app.control('Tower B, switch site').waitFor();
});

flow('the header shows the end of a long site name', async (app) => {
  await firstSite(app, 'Shree Krishna Residency Phase Two Tower B');
  await app.tap('Attendance');
  const header = await app.control(/switch site$/).boundingBox();
  const ending = await app.text(/^ ?Tower B$/).boundingBox();
  assert.ok(ending.x + ending.width <= header.x + header.width);
  assert.equal(header.height, 48, 'The name is on one line');
});

flow('a form opened again at once holds what was just saved', async (app) => {
  await firstSite(app);
  await app.taps('More', 'Expenses', 'Add expense', 'Transport');
  for (const amount of ['100', '200', '300']) {
    await app.type('Amount', amount);
    await app.taps('Save', new RegExp(`^Transport ₹${amount}`));
    await app.holds('Amount', amount);
  }
});

flow('a painted mark never gives way to the old one while it is saved', async (app) => {
  await firstSite(app);
  await addCrew(app, ['Salim', 'Mistri', '900'], ['Raju', 'Helper', '500']);
  await app.taps('Half day, Raju', 'Dashboard');
  await app.figures({ 'Workforce cost': '₹250' });
  await app.tap('Attendance');
  const seen = await watch(app, /\d present · \d half/);
  await app.taps('Mark all present', 'Half day, Salim', 'Present, Raju', 'Dashboard');
  await app.figures({ 'Workforce cost': '₹950' });
  const changes = (await seen()).filter(
    (text, index) => index > 0 || text !== '0 present · 1 half',
  );
  assert.deepEqual(changes, ['1 present · 1 half', '0 present · 2 half', '1 present · 1 half']);
});

flow(
  'of two tabs pressed at once, the later one opens, whichever has more to read',
  async (app) => {
    await firstSite(app);
    await app.tap('More');
    await addCrew(app, ['Salim', 'Mistri', '900']);
    await app.page
      .getByRole('tab')
      .evaluateAll((tabs) => [tabs[0], tabs[4]].map((tab) => tab.click()));
    await app.see('Export to spreadsheet');
    await app.page.clock.runFor(1000);
    await app.tap('Workers');
    await app.see('Salim');
  },
);
