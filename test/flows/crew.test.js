import assert from 'node:assert/strict';
import { firstSite, flow } from '../support/flows.js';

flow(
  'rain takes two taps, overtime for all four, and day labour three and the number',
  async (app) => {
    await app.tap('Attendance');
    await app.taps('Whole crew', /^All half day/);
    await app.see('0 present · 22 half');
    await app.tap('Undo');
    await app.see('0 present · 0 half · 0 absent');
    await app.taps('Whole crew', /^No work/);
    await app.see('0 half · 22 absent');
    await app.taps('Undo', 'Mark all present');
    await app.see('22 marked present');
    const plainDay = await app.text(/^Wages ₹/).textContent();

    await app.taps('Whole crew', /^Overtime for all/, '1½ hajri', 'Save');
    await app.see('Overtime set for 22', '+4h');
    await app.tap('Undo');
    await app.see(plainDay);
    await app.taps('Whole crew', /^Stopped early/);
    await app.see('0 present · 22 half');
    await app.taps('Whole crew', 'Clear all marks', 'Clear');
    await app.see('22 marks cleared', '0 present · 0 half · 0 absent');

    await app.taps('Whole crew', /^Day labour/);
    await app.holds('Rate each', '550');
    await app.page.keyboard.type('22');
    await app.tap('Save');
    await app.see('22 helpers × ₹550', '22 hired', 'Day labour ₹12,100');
  },
  { query: '?sample=usual&photos=0' },
);

flow(
  'day labour needs no named worker, and moves to a gang’s khata when corrected',
  async (app) => {
    await firstSite(app);
    await app.taps('Attendance', 'Add day labour');
    await app.fill({ 'How many': '1.5', 'Rate each': '500' });
    await app.tap('Save and add another');
    await app.see('People are counted in whole numbers');
    await app.type('How many', '6');
    await app.tap('Save and add another');
    await app.see('1 saved');
    await app.tap('Mistri');
    await app.fill({ 'How many': '2', 'Rate each': '900' });
    await app.tap('Save');
    await app.see('8 hired', 'Day labour ₹4,800');

    await app.taps(/^2 mistris/, 'Owed to a gang');
    await app.type('Gang name', 'Shuttering gang');
    await app.tap('Save');
    await app.see('Added to their khata');
    await app.tap('Save');
    await app.see('Owed to Shuttering gang');
    await app.taps(/^6 helpers/, 'Delete day labour', 'Delete', 'Dashboard');
    await app.figures({ 'Workforce cost': '₹1,800' });
    await app.tap('Suppliers');
    await app.see('₹1,800 due');
  },
);

flow(
  'a row that was reused in a scroll marks the worker that it shows, also after the lock',
  async (app) => {
    const { page } = app;
    const inSight = () =>
      app.control(/^Absent, /).evaluateAll((letters) =>
        letters
          .map((letter) => ({ name: letter.ariaLabel, y: letter.getBoundingClientRect().y }))
          .filter(({ y }) => y > 170 && y < 440)
          .sort((a, b) => a.y - b.y)
          .map(({ name }) => name),
      );
    async function scroll(distance) {
      await page.mouse.move(100, 300);
      const ended = page.evaluate(
        () => new Promise((resolve) => addEventListener('scrollend', () => resolve(), true)),
      );
      await page.mouse.wheel(0, distance);
      await ended;
      await page.clock.runFor(1000);
    }
    await app.taps('More', 'Settings', 'App lock', 'Back', 'Attendance');
    await app.see('Not marked');
    const atTop = await inSight();
    await scroll(5000);
    const last = (await inSight()).at(-1);
    await app.tap(last);
    await app.see('0 half · 1 absent');

    await app.standIn('unlock', 'cancelled');
    await app.setShown(false);
    await page.clock.fastForward('10:00');
    await app.setShown(true);
    await app.see('Sahul is locked.');
    await app.standIn('unlock', 'passed');
    await app.tap('Unlock');
    await app.marked(last);
    assert.equal(await app.control(atTop[0]).count(), 0, 'Only the rows in reach are drawn');
    await scroll(-5000);
    assert.deepEqual(await inSight(), atTop);
    for (const name of atTop) await app.marked(name, false);
  },
  { query: '?sample=usual&photos=0' },
);
