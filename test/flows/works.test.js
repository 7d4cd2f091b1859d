import assert from 'node:assert/strict';
import { fillDelivery, firstSite, flow, tapCounter } from '../support/flows.js';

flow(
  'a slab is sized before the pour, and a padded use of it is flagged apart from loss',
  async (app) => {
    await firstSite(app);
    await fillDelivery(app);
    await app.taps('Save', 'Works', 'Size a work', 'Give length × breadth');
    await app.choose('Type', 'Concrete 1:1.5:3');
    await app.fill({ 'Work name': 'Roof slab', Length: '30', Breadth: '30' });
    await app.tap('Save');
    await app.see('Concrete 1:1.5:3 goes by volume. Give a thickness');
    await app.type('Thickness', '4');
    await app.see('67.96 bags', '100 bags on hand · enough', '0 cft on hand · order 130 more');

    await app.tap('Save');
    await app.see('needs 67.96 bags');
    await app.tap('Add use');
    await app.type('Cement used', '180');
    await app.tap('Save');
    await app.see('Only 100 bags on hand');
    await app.type('Cement used', '80');
    await app.tap('Save');
    await app.see('12.04 bags · 17.7% · ₹4,575.20');

    await app.tap('See its norms');
    await app.see('CPWD’s Delhi Schedule of Rates');
    await app.type('Cement', '8.5');
    await app.see('Your own figure · Sahul’s was 8');
    await app.tap('Save');
    await app.see('₹2,960.96 over');
    await app.tap('Back');
    await app.see('80 of 72.21 bags · 7.79 over', /^Flagged · /);
    await app.tap('Stock');
    await app.see('20 bags on hand');
    await app.gone('wasted or short');

    await app.taps('Works', /^Roof slab/, /^Cement 80 bags used/, /^14 Mar 2026/);
    await app.type('Quantity', '70');
    await app.tap('Save');
    await app.see(/^70 bags$/);
    await app.tap('Back');
    await app.see('No excess');
  },
);

flow(
  'a day’s use of seven materials takes three taps, and of one material four',
  async (app) => {
    const seven = tapCounter(app);
    await seven.taps('Materials', 'Day’s use');
    await app.type('Work', 'Porch');
    for (let line = 0; line < 7; line += 1)
      await app
        .input(/ used$/)
        .nth(line)
        .fill('2');
    await seven.taps('Save');
    await app.see('Use saved');

    await app.tap('Dashboard');
    const one = tapCounter(app);
    await one.taps('Materials', 'Stock', 'Use Cement');
    await app.fill({ Quantity: '3', Work: 'porch' });
    await one.taps('Save');
    assert.deepEqual([seven.count, one.count], [3, 4]);

    await app.taps('Works', 'Worst first');
    await app.control(/^Porch Not sized Cement 5 bags( · [^·]+ 2 [^·]+){6}$/).waitFor();
  },
  { query: '?sample=usual' },
);
