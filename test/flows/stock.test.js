import assert from 'node:assert/strict';
import { anotherSite, fillDelivery, firstSite, flow, switchSite } from '../support/flows.js';

const CEMENT = /^Cement \d/;

async function enter(app, way, fields, ...taps) {
  await app.tap(way);
  await app.fill(fields);
  await app.taps(...taps, 'Save');
}

flow('opening stock, a delivery, a use and a count on one day show two bags short', async (app) => {
  await firstSite(app);
  await app.taps('Materials', 'Stock');
  await enter(app, 'Count stock already on site', {
    'Cement counted': '20',
    'Cement rate': '350',
    'Sand counted': '300',
  });
  await app.tap('Deliveries');
  await fillDelivery(app);
  await app.taps('Save', 'Stock');
  await enter(app, 'Use Cement', { Quantity: '30' });
  await enter(app, 'Use Sand', { Quantity: '20' });

  await app.tap('Count everything');
  await app.fill({ 'Sand counted': '120' });
  await app.tap(/^The gap was used/);
  await app.fill({ 'Cement counted': '8,8' });
  await app.tap('Save');
  await app.see('A comma is out of place');
  await app.fill({ 'Cement counted': '88' });
  await app.see('Book: 90 bags', '2 bags short', '160 cft used');
  await app.tap('Save');
  await app.see('₹760 wasted or short', '88 bags on hand', 'Came in 300 · consumed 180');

  await enter(app, 'Use Cement', { Quantity: '1' }, /^Before that day’s count/);
  await app.tap(CEMENT);
  await app.see('88 bags on hand', 'Book said 89 bags · 1 bag short · ₹380');
  await enter(app, 'Set a low-stock level', { 'Warn under': '90' });
  await app.tap('Use and loss');
  await app.see('Low stock: under 90 bags', '1 bag · 0.8% · ₹380');
  await app.taps('Back', /^Material report/);
  await app
    .control(
      /^Cement, in bags Opening 20 ₹7,000 \+ In 100 ₹38,000 − Used 31 ₹11,180 − Wasted 0 − Short 1 ₹380 = Closing 88 ₹33,440/,
    )
    .waitFor();
  assert.match((await app.receive('Share PDF')).name, /^Material report 2026-03-14 Tower B/);
});

flow('a short load, a return and a transfer follow a corrected rate and supplier', async (app) => {
  await firstSite(app, 'Tower C');
  await anotherSite(app, 'Tower B');
  await fillDelivery(app);
  await app.taps('Save', /^Cement, 100 bags/, /^Received less/);
  await app.type('Missing', '2');
  await app.holds('Value', '760');
  await app.tap('Save');
  await app.see('Received 2 bags less');
  await app.taps('Back', 'Stock', CEMENT);
  for (const [way, quantity, value] of [
    ['Return stock', '10', '3,800'],
    ['Transfer to a site', '20', '7,600'],
  ]) {
    await app.tap(way);
    await app.type('Quantity', quantity);
    await app.holds('Value', value);
    await app.tap('Save');
  }
  await app.see('68 bags on hand', '− Received less');

  await app.taps('Back', 'Deliveries', /^Cement, 100 bags/, /^Supplier:/, 'New supplier');
  await app.type('Supplier name', 'Rao');
  await app.tap('Save');
  await app.control('Supplier: Rao').waitFor();
  await app.type('Rate', '330');
  await app.taps('Save', 'Suppliers');
  await app.control(/^Rao.*₹29,040 due/).waitFor();
  await app.gone(/advance ₹/);
  await app.tap('Dashboard');
  await app.figures({ 'Material cost': '₹22,440' });
  await switchSite(app, 'Tower C');
  await app.figures({ 'Material cost': '₹6,600' });
});

flow(
  'a typed value is asked about, and a refusal opens the return that is in the way',
  async (app) => {
    await firstSite(app);
    await app.taps('Materials', 'Stock');
    await enter(app, 'Count everything', { 'Cement counted': '50' });
    await app.tap('Deliveries');
    await fillDelivery(app);
    await app.type('Quantity', '5');
    await app.taps('Save', 'Stock', CEMENT);
    await enter(app, 'Return stock', { Quantity: '30', Value: '800' });
    await app.see('Supplier S delivered 5 bags of Cement here, so 30 bags cannot go back');
    await app.type('Quantity', '4');
    await app.tap('Save');
    await app.see('51 bags on hand');
    await app.taps('Back', 'Deliveries');

    await enter(app, /^Cement, 5 bags/, { Quantity: '3' });
    await app.see('Correct the return of 4 bags on 14 Mar 2026 first');
    await enter(app, 'Open return', { Quantity: '2' });
    await app.see('₹800 was entered for 4 bags of Cement');
    await app.tap('Work it out again');
    await app.holds('Rate', '380');
    await app.taps('Save', 'Suppliers');
    await app.control(/^Supplier S.*₹380 due/).waitFor();
  },
);

flow('a transfer leaves after one site’s count and arrives before the other’s', async (app) => {
  await firstSite(app, 'Tower C');
  await app.taps('Materials', 'Stock');
  await enter(app, 'Count everything', { 'Cement counted': '110' });
  await anotherSite(app, 'Tower B');
  await app.taps('Materials', 'Stock');
  await enter(app, 'Count everything', { 'Cement counted': '50' });
  await app.tap(CEMENT);
  await enter(
    app,
    'Transfer to a site',
    { Quantity: '10' },
    /^Arrived before the count at Tower C/,
  );
  await app.see('40 bags on hand');
  await app.tap('Back');
  await switchSite(app, 'Tower C');
  await app.see('110 bags on hand');
});

flow(
  'a count that a wrong clock left in the future is explained, and can be re-dated',
  async (app) => {
    const setClock = async (time) => {
      await app.page.clock.setSystemTime(time);
      await app.page.reload();
      await app.taps('Materials', 'Stock', CEMENT);
    };
    await firstSite(app);
    await fillDelivery(app);
    await app.taps('Save', 'Stock');
    await setClock('2027-03-14T10:00+05:30');
    await enter(app, 'Count Cement', { Counted: '94' });
    await app.see('94 bags on hand');
    await setClock('2026-03-14T11:00+05:30');
    await app.see('100 bags on hand', 'An entry is dated 14 Mar 2027');
    await app.tap('Open count');
    await app.pickDate(/^Date:/, '2026-03-14');
    await app.see('6 bags short · ₹2,280');
    await app.tap('Save');
    await app.see('94 bags on hand');
  },
);

flow(
  'six materials fit on the screen, and nothing lies over their buttons',
  async (app) => {
    await app.taps('Materials', 'Stock');
    const sixth = await app
      .control(/^Use [A-Z]/)
      .nth(5)
      .boundingBox();
    const add = await app.control('Add delivery').boundingBox();
    assert.ok(sixth.y + sixth.height <= add.y - 8, JSON.stringify([sixth, add]));
  },
  { query: '?sample=usual' },
);
