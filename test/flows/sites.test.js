import assert from 'node:assert/strict';
import {
  addCrew,
  anotherSite,
  fillDelivery,
  firstSite,
  flow,
  switchSite,
} from '../support/flows.js';

/** Runs in the page: notes every moment at which one site's name stands over the other's figures. */
function watchForMix() {
  window.mixes = [];
  new MutationObserver(() => {
    const header = [...document.querySelectorAll('[aria-label="Tower C, switch site"]')].find(
      (element) => element.checkVisibility(),
    );
    const shown = header?.parentElement.parentElement.innerText ?? '';
    if (/₹(900|38,)/.test(shown)) window.mixes.push(shown);
  }).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributes: true,
  });
}

flow('each site shows only its own figures, at every moment of a switch', async (app) => {
  await firstSite(app);
  await addCrew(app, ['Worker A', 'Mistri', '900']);
  await app.tap('Present, Worker A');
  await fillDelivery(app);
  await app.tap('Save');
  await anotherSite(app, 'Tower C', '1,000');
  await app.taps('More', 'Expenses', 'Add expense', 'Transport');
  await app.type('Amount', '800');
  await app.tap('Save');
  await app.figures({ 'Total expenses': '₹800' });
  await app.tap('Back');

  await app.page.evaluate(watchForMix);
  const tabs = {
    Dashboard: ['₹38,900', '80% used'],
    Attendance: ['Wages ₹900', 'Nobody works'],
    Materials: ['₹38,000', 'No deliveries'],
    Suppliers: ['₹38,000 due', 'Nothing due'],
  };
  for (const [tab, [atB, atC]] of Object.entries(tabs)) {
    await app.tap(tab);
    await app.see(atC);
    await switchSite(app, 'Tower B');
    await app.see(atB);
    await switchSite(app, 'Tower C');
    await app.see(atC);
  }
  assert.deepEqual(await app.page.evaluate(() => window.mixes), []);
});

flow(
  'a completed site leaves the switcher, and a deleted one comes back from its safety backup',
  async (app) => {
    await firstSite(app);
    await fillDelivery(app);
    await app.taps('Save', 'More', 'Sites', 'Edit Tower B', 'Delete site');
    await app.see('Due to suppliers', '100 bags');
    await app.taps('Mark completed', /^Tower B Completed/, /switch site$/);
    await app.see('Manage sites');
    assert.equal(await app.control('Tower B').count(), 0);
    await app.taps('Manage sites', 'Edit Tower B', 'Delete site', 'Delete', 'Restore…');
    await app.taps(/Before deleting Tower B/, 'Replace', 'OK');
    await app.figures({ 'Material cost': '₹38,000' });
  },
);

flow(
  'the currency symbol reaches screens and documents, and the hours suggest a rate',
  async (app) => {
    await firstSite(app);
    await fillDelivery(app);
    await app.taps('Save', 'More', 'Settings');
    for (const [name, value] of [
      ['Currency symbol', 'Rs'],
      ['Hours per day', '9'],
    ]) {
      await app.tap(new RegExp(`^${name}`));
      await app.type(name, value);
      await app.tap('Save');
    }
    await app.taps('Back', 'Suppliers', /^Supplier S Rs38,000 due/, 'Statement');
    const statement = String((await app.receive('Share PDF')).buffer);
    assert.deepEqual([statement.includes('Rs38,000'), statement.includes('₹')], [true, false]);
    await app.taps('Back', 'Attendance', 'Add or assign workers');
    await app.type('Daily rate', '900');
    await app.holds('Overtime', '100');
  },
);

flow(
  'the lock hides the books and an open dialog, and gives back a half-filled form',
  async (app) => {
    await firstSite(app);
    await app.taps('More', 'Settings', 'App lock');
    await app.page.getByRole('switch', { checked: true }).waitFor();
    await app.taps('Back', 'Expenses', 'Add expense');
    await app.type('Amount', '750');
    await app.tap(/^Date:/);

    await app.standIn('unlock', 'failed');
    await app.setShown(false);
    await app.page.clock.fastForward('01:01');
    await app.setShown(true);
    for (const [answer, words] of [
      ['failed', 'could not confirm'],
      ['cancelled', 'was cancelled'],
      ['lockedOut', 'Too many tries'],
    ]) {
      await app.standIn('unlock', answer);
      await app.tap('Unlock');
      await app.see(words);
      assert.doesNotMatch(await app.page.locator('body').innerText(), /Tower|expense|date/i);
      assert.equal(await app.control(/./).count(), 1);
    }
    await app.standIn('unlock', 'passed');
    await app.taps('Unlock', 'Cancel');
    await app.holds('Amount', '750');
  },
);
