import { addCrew, firstSite, flow } from '../support/flows.js';

async function markPresent(app, name, ...days) {
  for (const day of days) await app.taps(new RegExp(`^${day} \\d+ March`), `Present, ${name}`);
}

flow('a raise erases no earlier rate, and can be re-dated, put ahead and deleted', async (app) => {
  await firstSite(app);
  await addCrew(app, ['Anil', 'Mistri', '700']);
  await app.taps('Present, Anil', /^Anil/, 'Open passbook', 'Edit worker');
  await app.type('Daily rate', '800');
  await app.tap('A raise');
  await app.pickDate(/^New rates apply from/, '2026-03-13');
  await app.see('1 marked day will not change');
  await app.tap('Save');
  await app.see('₹800 a day');
  await app.tap('Back');
  await markPresent(app, 'Anil', 'Fri', 'Thu');
  await app.see('Wages ₹700');

  await app.taps(/^Anil/, 'Open passbook', 'More actions', 'Rates', /^From 13 Mar/);
  await app.pickDate(/^New rates apply from/, '2026-03-16');
  await app.tap(/^Correct marked days/);
  await app.see('₹800 to ₹700', '₹100 less');
  await app.taps('Save', /^From 16 Mar/, 'Delete raise', 'Delete');
  await app.see('From the start');
  await app.gone('From 16 Mar');
  await app.tap('Back');
  await app.figures({ Earned: '₹2,100' });
});

flow('8000 typed for 800 is fixed on every day, and the overtime rate follows', async (app) => {
  await firstSite(app);
  await app.taps('Attendance', 'Add or assign workers');
  await app.fill({ Name: 'Anil', 'Daily rate': '700', Overtime: '150' });
  await app.tap('Save and add another');
  await app.see('1 saved');
  await app.fill({ Name: 'Bina', 'Daily rate': '8000' });
  await app.holds('Overtime', '1,000');
  await app.tap('Save');
  await markPresent(app, 'Bina', 'Wed', 'Thu', 'Fri');
  await app.taps(/^Bina/, 'Open passbook', 'Edit worker');
  await app.type('Daily rate', '800');
  await app.holds('Overtime', '100');
  await app.tap('Save');
  await app.see('3 marked days will earn ₹21,600 less');
  await app.taps('A mistake', /^March 13 /, 'Overtime for Bina: add OT');
  await app.type('Overtime hours', '3');
  await app.tap('Save');
  await app.see('₹1,100');
  await app.gone('Anil');
  await app.tap('Show the whole crew');
  await app.see('Anil');
  await app.tap('Back');
  await app.figures({ Balance: '₹2,700 due' });
});

flow('a worker who left is found by phone, and comes back with their advance', async (app) => {
  await firstSite(app);
  await app.taps('Attendance', 'Add or assign workers', 'More details');
  await app.fill({
    Name: 'Kalu',
    'Daily rate': '500',
    Phone: '+91 98765 43210',
    'Opening balance': '4,000',
  });
  await app.taps('They hold an advance', 'Save', /^Thu 12 March/, /^Kalu/, 'Give kharchi');
  await app.type('Amount', '300');
  await app.tap('Save');
  await app.see('Thu, 12 Mar 2026', 'Kharchi ₹300');

  await app.taps(/^Kalu/, 'Open passbook', 'Edit worker', 'Active', 'Save');
  await app.see('Inactive');
  await app.taps('Back', 'Add or assign workers');
  await app.type('Search workers', '9876543210');
  await app.see('advance ₹4,300');
  await app.taps(/^Kalu/, 'Bring back 1 worker', 'Present, Kalu', 'More', 'Workers');
  await app.see('advance ₹3,800');
});
