import assert from 'node:assert/strict';
import { firstSite, flow } from '../support/flows.js';

flow('Back during a save does not say that the entry is unsaved', async (app) => {
  await firstSite(app);
  await app.taps('More', 'Expenses', 'Add expense');
  await app.fill({ Category: 'Tea', Amount: '120' });
  const controls = [];
  for (const name of ['Save', 'Back']) controls.push(await app.control(name).elementHandle());
  await app.page.evaluate((both) => both.forEach((control) => control.click()), controls);
  await app.figures({ 'Total expenses': '₹120' });
  assert.equal(await app.text('Discard changes?').count(), 0);
});

flow('a form takes no tap while it saves', async (app) => {
  await firstSite(app);
  await app.taps('More', 'Expenses', 'Add expense');
  await app.fill({ Category: 'Tea', Amount: '120' });
  const isReached = await app.control('Save').evaluate(async (save) => {
    save.click();
    await Promise.resolve();
    const { x, y, width, height } = save.getBoundingClientRect();
    return save.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
  assert.equal(isReached, false);
});

flow(
  'the site’s form keeps its changes on completion, and closes when the last site goes',
  async (app) => {
    await firstSite(app);
    await app.tap(/^Budget remaining/);
    await app.type('Budget', '60,00,000');
    await app.taps('Delete site', 'Mark completed');
    await app.figures({ 'Budget remaining': '₹60,00,000' });
    await app.taps(/^Budget remaining/, 'Delete site', 'Delete');
    await app.see('Create your first site');
  },
);
