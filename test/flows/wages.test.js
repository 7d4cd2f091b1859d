import assert from 'node:assert/strict';
import { addCrew, anotherSite, firstSite, flow, switchSite, tapCounter } from '../support/flows.js';

const GOPAL = ['Gopal', 'Mistri', '900', '100'];

async function markPresent(app, days, count) {
  for (const day of days) {
    await app.taps(new RegExp(`^${day} `), 'Mark all present', 'Mark present');
    await app.see(`${count} present`);
  }
}

const payable = (app, name, amount) => app.control(new RegExp(`^${name} ${amount} `)).waitFor();

flow('a week runs from marks through kharchi to payday and its sheets', async (app) => {
  await firstSite(app);
  await addCrew(app, GOPAL, ['रमेश', 'Helper', '500'], ['Salim', 'Helper', '500']);
  await markPresent(app, ['Mon', 'Tue', 'Wed'], 3);

  await app.taps('Whole crew', 'Kharchi to several');
  await app.fill({ 'Kharchi, Gopal': '1000', 'Kharchi, रमेश': '2k' });
  await app.tap(/^Give ₹/);
  await app.see('रमेश: Use digits only');
  await app.type('Kharchi, रमेश', '200');
  await app.tap('Give ₹1,200 to 2 workers');
  await app.see('Kharchi ₹200');
  await app.tap('Undo');
  await app.gone('Kharchi ₹200');

  const job = tapCounter(app);
  await job.taps('Whole crew', 'Kharchi to several');
  await app.fill({ 'Kharchi, Gopal': '1000', 'Kharchi, रमेश': '2000' });
  await job.taps('Give ₹3,000 to 2 workers');
  await app.see('Wed, 11 Mar 2026', 'Kharchi ₹1,000');
  assert.equal(job.count, 3);

  await app.tap('Payday');
  await payable(app, 'Gopal', '₹1,700');
  await app.see('3 days ₹2,700 − kharchi ₹1,000', 'Carried: advance ₹500');
  await app.tap(/^Gopal/);
  await app.type('Amount paid', '1,300');
  await app.choose('Mode', 'UPI');
  await app.taps('Done', 'Include Salim', 'Pay ₹1,300 to 1 worker');
  await app.see('UPI: ₹1,300', 'Today is not marked yet');
  await app.control('Pay').dblclick();
  await app.figures({ 'Paid to 1 worker': '₹1,300' });

  await app.tap('Wage sheet');
  await app.see('₹1,900 due, advance ₹500');
  const sheet = await app.receive('Share PDF');
  assert.equal(sheet.name, 'Muster 2026-03-09 to 2026-03-14 Tower B.pdf.html');
  assert.match(String(sheet.buffer), /रमेश[^]*Total[^]*₹5,700[^]*₹4,300[^]*₹1,900[^]*₹500/);

  await app.taps(/^Gopal/, 'Payments');
  await app.see('After this, on 11 Mar 2026');
  await app.taps('Back', 'Back', 'Back', /^Gopal/, 'Open passbook', 'March 10 P, Present');
  await app.taps('Half day, Gopal', 'Change anyway');
  await app.marked('Half day, Gopal');
  await app.tap('Back');
  await app.figures({ Balance: 'advance ₹50' });
  await app.see('These days now come to ₹2,250: ₹450 less');
});

flow(
  'wages entered late keep later kharchi, and a moved advance holds its kharchi',
  async (app) => {
    await firstSite(app);
    await anotherSite(app, 'Lakeview');
    await switchSite(app, 'Tower B');
    await addCrew(app, GOPAL);
    await markPresent(app, ['Mon', 'Tue'], 1);
    await app.taps(/^Thu /, /^Gopal/, 'Give kharchi');
    await app.type('Amount', '2,500');
    await app.taps('Save', 'Payday');
    await payable(app, 'Gopal', '₹0');
    await app.pickDate(/^Paid on/, '2026-03-10');
    await app.taps('Pay ₹1,800 to 1 worker', 'Pay');
    await app.see('Wages paid');
    await app.taps('Back', 'Today', 'Present, Gopal', 'Payday');
    await app.see('1 day ₹900 − kharchi ₹2,500');

    await app.taps('Back', /^Gopal/, 'Open passbook', 'More actions', 'Move the advance');
    await app.holds('Amount', '1,600');
    await app.pickDate(/^Date/, '2026-03-11');
    await app.tap('Save');
    await app.see('There is no advance at Tower B on 11 Mar 2026');
    await app.pickDate(/^Date/, '2026-03-14');
    await app.tap('Save');
    await app.see('At Lakeview: advance ₹1,600');

    await app.tap(/^Kharchi ₹2,500/);
    await app.type('Amount', '1,000');
    await app.tap('Save');
    await app.see('would be ₹1,500 more than the advance');
    await app.tap('Open moved advance');
    await app.holds('Amount', '1,600');
    await app.type('Amount', '100');
    await app.tap('Save');
    await app.holds('Amount', '1,000');
    await app.tap('Save');
    await app.figures({ Balance: 'Nothing due' });
    await app.taps('Bring advance here', 'Save');
    await app.figures({ Balance: 'advance ₹100' });
  },
);

flow('a peshgi comes off by instalments, and odd rupees are settled', async (app) => {
  await firstSite(app);
  await addCrew(app, GOPAL);
  await app.taps('Present, Gopal', /^Gopal/, 'Open passbook', 'More actions', 'Give peshgi');
  await app.fill({ Amount: '25,000', Instalment: '1,000' });
  await app.taps('Save', 'More actions', 'Extra pay', 'Piece work');
  await app.type('Amount', '4,537');
  await app.taps('Save', 'Settle wages');
  await app.holds('Amount paid', '4,437');
  await app.type('Against the peshgi', '500');
  await app.holds('Amount paid', '4,937');
  await app.type('Amount paid', '4,900');
  await app.taps('Save', 'Settle it');
  await app.figures({ Balance: 'advance ₹24,500', Earned: '₹5,400' });

  await app.taps('More actions', 'Give peshgi');
  await app.holds('Instalment', '1,000');
  await app.see('For the whole peshgi, with the ₹24,500 already outstanding');
  await app.taps('Back', /^Wages paid/, 'Delete settlement', 'Delete');
  await app.control(/^Peshgi left ₹25,000/).waitFor();
  await app.tap('Back');

  const job = tapCounter(app);
  await job.taps('Payday', 'Pay ₹4,437 to 1 worker', 'Pay');
  await app.see('Peshgi left ₹24,000');
  assert.equal(job.count, 3);
  await app.taps('Back', 'Payday', 'Last payday', 'Undo this payday', 'Undo');
  await app.see('Work up to');
  await app.taps(/^Gopal/, 'Open passbook');
  await app.figures({ Earned: '₹5,437' });
  await app.taps('Back', /^Gopal/);
  await app.type('Amount paid', '3,000');
  await app.taps('Done', 'Against the peshgi', 'Pay ₹3,000 to 1 worker', 'Pay');
  const slip = await app.receive('Share slip, Gopal');
  assert.match(String(slip.buffer), /Less peshgi: ₹2,437\n.*₹3,000 · Cash\nPeshgi left: ₹22,563/);

  await app.taps('Wage sheet', /^Gopal/, 'Payments', /^Wages paid ₹3,000/);
  await app.fill({ 'Against the peshgi': '1,937', 'Amount paid': '3,500' });
  await app.tap('Save');
  await app.see('Closing balance');
  await app.taps('Back', 'Back');
  await app.figures({ 'Paid to 1 worker': '₹3,500' });
  assert.match(String((await app.receive('Share slip, Gopal')).buffer), /₹3,500 · Cash/);
});

flow(
  'payday shows six workers on a small phone',
  async (app) => {
    await app.taps('Attendance', 'Payday');
    const pay = await app.control(/^Pay ₹/).boundingBox();
    const rows = app.page.getByRole('group').filter({ has: app.control(/^Include /) });
    const sixth = await rows.nth(5).boundingBox();
    assert.ok(sixth.y + sixth.height <= pay.y);
  },
  { query: '?sample=usual&photos=0' },
);
