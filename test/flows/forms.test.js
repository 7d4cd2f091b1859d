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
