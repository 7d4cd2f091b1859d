import assert from 'node:assert/strict';
import {
  addCrew,
  anotherSite,
  fillDelivery,
  firstSite,
  flow,
  switchSite,
} from '../support/flows.js';
import { SATURDAY } from '../support/preview.js';

flow('a running site is brought in, and its cash book follows a corrected receipt', async (app) => {
  await firstSite(app);
  await app.taps(/^Already running/, /^Starting figures/);
  await app.fill({
    Workforce: '4,00,000',
    Material: '9,5',
    'Received before Sahul': '15,00,000',
    'Contract value': '42,00,000',
  });
  await app.tap('Save');
  await app.see('comma is out of place');
  await app.type('Material', '9,50,000');
  await app.tap('Save');
  await app.figures({
    'Total spend': '₹13,50,000',
    Received: '₹15,00,000',
    'To collect': '₹27,00,000',
  });

  await app.taps('More', 'Expenses', 'Add expense', 'More details');
  await app.fill({ Amount: '3,160', Category: 'Pipes' });
  await app.choose('Counts as', 'Material');
  await app.taps('Save', 'Add expense', 'Pipes');
  await app.type('Amount', '840');
  await app.tap('Save');
  await app.figures({ 'Total expenses': '₹4,000' });
  await app.taps('Back', 'Cash book');
  await app.see('to see a balance');

  await app.tap('Add money in or out');
  await app.type('Amount', '30,000');
  await app.taps('Save', /^From the client ₹30,000 in/);
  await app.type('Amount', '3,00,000');
  await app.tap('Save');
  await app.see('₹2,96,000 left');
  await app.tap('Search and filter');
  await app.type('Search entries', '840');
  await app.gone('₹3,160 out');
  await app.see('₹840 out');

  await app.taps(
    'Back',
    'Dashboard',
    'Material cost: ₹9,54,000',
    'Pipes ₹4,000',
    /₹840/,
    'Delete expense',
    'Delete',
  );
  await app.figures({ Cost: '₹3,160' });
  await app.taps('Back', 'Back', 'To collect: ₹24,00,000');
  const statement = String((await app.receive('Share PDF')).buffer);
  assert.deepEqual([statement.includes('₹24,00,000'), statement.includes('Pipes')], [true, false]);
});

flow('the day is reported in two taps, and dues at a completed site open in two', async (app) => {
  await firstSite(app);
  await addCrew(app, ['Gopal', 'Mistri', '900']);
  await app.taps('Dashboard', 'Today is not marked', 'Present, Gopal');
  await fillDelivery(app);
  await app.taps('Save', 'Dashboard', 'Day report');
  await app.see('At work: 1');
  const message = String((await app.receive('Share')).buffer);
  assert.deepEqual([message.includes('Cement: 100 bags'), message.includes('₹')], [true, false]);

  await app.taps('Back', /^Budget remaining/, 'Delete site', 'Mark completed');
  await anotherSite(app, 'Tower C');
  await app.taps('More', 'Dues');
  await app.figures({ 'Total due': '₹38,900' });
  await app.taps(/^Supplier S/, 'Add payment');
  await app.type('Amount', '38,000');
  await app.tap('Save');
  await app.control('Add payment').waitFor();
  await app.taps('Back', /^Gopal/, 'Settle wages', 'Save');
  await app.control('Settle wages').waitFor();
  await app.tap('Back');
  await app.see('You owe nobody');
});

flow('entries made under a wrong clock are found from the dashboard and mended', async (app) => {
  await firstSite(app);
  await addCrew(app, ['Gopal', 'Mistri', '900']);
  await app.page.clock.setSystemTime('2027-03-14T10:00+05:30');
  await app.see('14 Mar 2027');
  await app.taps('Present, Gopal', 'Payday', /^Pay ₹900/, 'Pay');
  await app.see('Wages paid');
  await app.taps('Back', 'More', 'Expenses', 'Add expense', 'Tools');
  await app.type('Amount', '100');
  await app.tap('Save');
  await app.figures({ 'Total expenses': '₹100' });
  await app.taps('Back', 'Dashboard');
  await app.page.clock.setSystemTime(SATURDAY);
  await app.taps('Entries are dated after today', /^Attendance/, 'Move to today', 'Change anyway');
  await app.tap(/^Wages paid/);
  for (const field of [/^From/, /^To/, /^Paid on/]) await app.pickDate(field, '2026-03-14');
  await app.taps('Save', /^Expense/);
  await app.pickDate(/^Date/, '2026-03-13');
  await app.tap('Save');
  await app.see('Nothing is dated after today');
  await app.taps('Back', 'This month');
  await app.figures({ 'Total spend': '₹1,000' });
  await app.taps('More', 'Dues');
  await app.see('You owe nobody');
});

flow(
  'a chart is drawn as it comes into view, and again for another site',
  async (app) => {
    const donut = app.page.getByRole('figure', { name: 'A chart of the amounts below' });
    const slice = donut.locator('path').first();
    await donut.scrollIntoViewIfNeeded();
    const shape = await slice.getAttribute('d');
    await switchSite(app, 'Neem Villa');
    await app.page.clock.runFor(1000);
    assert.notEqual(await slice.getAttribute('d'), shape);
  },
  { query: '?sample=usual&photos=0' },
);
