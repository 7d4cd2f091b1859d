// Screens read ahead and paint ahead. Neither may show an old figure, even for one frame.
import assert from 'node:assert/strict';
import { addCrew, fillDelivery, firstSite, flow } from '../support/flows.js';

/** Starts noting each text that matches, as it comes and goes. Resolves to a reader of the notes. */
async function watch({ page }, pattern) {
  await page.evaluate((wanted) => {
    window.seen = [];
    new MutationObserver(() => {
      const [text] = wanted.exec(document.body.textContent) ?? [];
      if (text && text !== window.seen.at(-1)) window.seen.push(text);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  }, pattern);
  return () => page.evaluate(() => window.seen);
}

/** As a screen reader presses: no finger lands first. */
const activate = (app, name) => app.control(name).first().dispatchEvent('click');

flow('figures read for a finger that slid away are dropped by the next save', async (app) => {
  await firstSite(app);
  await addCrew(app, ['Salim', 'Mistri', '900']);
  await app.tap('Present, Salim');
  await app.control('Payday').hover();
  await app.page.mouse.down();
  await app.page.waitForTimeout(300);
  await app.page.mouse.move(180, 450);
  await app.page.mouse.up();

  const seen = await watch(app, /Pay ₹\d+ to/);
  await app.taps('Half day, Salim', 'Dashboard');
  await app.figures({ 'Workforce cost': '₹450' });
  await app.tap('Attendance');
  await activate(app, 'Payday');
  await app.see('Pay ₹450 to');
  assert.deepEqual(await seen(), ['Pay ₹450 to']);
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

flow('a form opened again at once shows the stock that its last save left', async (app) => {
  await firstSite(app);
  await fillDelivery(app);
  await app.taps('Save', 'Stock', 'Use Cement');
  await app.type('Quantity', '30');
  await app.tap('Save');
  await app.see('70 bags on hand');
  const seen = await watch(app, /On hand\d+/);
  await activate(app, 'Use Cement');
  await app.see(/^70 bags$/);
  assert.deepEqual(await seen(), ['On hand70']);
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
