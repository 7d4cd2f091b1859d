import assert from 'node:assert/strict';
import { addCrew, firstSite, flow } from '../support/flows.js';

flow('a week runs from marks through kharchi to payday and its sheets', async (app) => {
  await firstSite(app);
  await addCrew(
    app,
    ['Gopal', 'Mistri', '900', '100'],
    ['रमेश', 'Helper', '500'],
    ['Salim', 'Helper', '500'],
  );
  for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']) {
    await app.taps(new RegExp(`^${day} `), 'Mark all present', 'Mark present');
    await app.see('3 present');
  }
  await app.taps('Today', 'Mark all present', /^Gopal/, 'Give kharchi');
  await app.see('Balance now');
  await app.page.keyboard.type('1000');
  await app.taps('Save', 'Payday');
  await app.figures({ 'Cash needed': '₹10,400', 'Less kharchi': '₹1,000', Payable: '₹4,400' });

  await app.tap(/^Change payment to Gopal/);
  await app.type('Amount', '4,000');
  await app.choose('Mode', 'UPI');
  await app.taps('Done', /^Salim/);
  await app.figures({ 'Cash needed': '₹3,000' });
  await app.tap('Pay ₹7,000 to 2 workers');
  await app.control('Pay').dblclick();
  await app.see('Paid ₹7,000 to 2 workers');

  await app.tap('Muster and wage sheet');
  await app.figures({ Earned: '₹11,400', Advances: '₹1,000', Paid: '₹7,000' });
  const sheet = await app.receive('Share PDF');
  assert.equal(sheet.name, 'Muster 2026-03-09 to 2026-03-15 Tower B.pdf.html');
  assert.match(String(sheet.buffer), /रमेश[^]*Total[^]*₹11,400[^]*₹1,000[^]*₹7,000/);

  await app.taps(
    'Back',
    'Back',
    /^Gopal/,
    'Open passbook',
    'March 10 P, Present',
    'Half day, Gopal',
    'Change anyway',
  );
  await app.see('1 half');
  await app.tap('Back');
  await app.figures({ Balance: 'advance ₹50' });
  await app.see('These days now come to ₹4,950: ₹450 less');
});

flow(
  'an advance at another site is brought here',
  async (app) => {
    await app.taps('Attendance', /^Bina Das/, 'Open passbook');
    await app.see('At Ward 9 School: advance ₹600');
    await app.tap('Bring advance here');
    await app.type('Amount', '601');
    await app.tap('Save');
    await app.see('is only ₹600');
    await app.type('Amount', '400');
    await app.tap('Save');
    await app.see('Advance brought from Ward 9 School', 'At Ward 9 School: advance ₹200');
  },
  { query: '?sample=usual&photos=0' },
);
