import { firstWorker, starting } from './names.js';

export async function full(stop, app) {
  await app.tap('Attendance');
  const worker = await firstWorker(app);
  await app.tap(`Present, ${worker}`);
  await stop('kharchi-to-several', ['Whole crew', 'Kharchi to several'], / due$/, 'Back');
  await stop('payday', ['Payday'], /^Pay ₹/);
  await stop('last-payday', ['Last payday'], /^Paid to \d+ workers/, 'Back');
  await stop('payday-change', [starting(worker)], 'Payable', 'Cancel');
  await stop('payday-question', [/^Pay ₹/], 'Today is not marked yet');
  await stop('payday-paid', ['Pay'], 'Tap a name');
  await stop('muster', ['Wage sheet'], 'Days worked', 'Back', 'Undo this payday', 'Undo');
  await app.see(/^Pay ₹/);
  await app.taps('Back', starting(worker));
  await stop('passbook', ['Open passbook'], 'Payments');
  await stop('day', [/, Present/], 'Show the whole crew', 'Back');
  await stop('kharchi', ['Give kharchi'], 'Balance now', 'Back');
  await stop('settlement', ['Settle wages'], 'Earned in this period', 'Back');
  await stop('move-advance', ['Bring advance here'], 'No cash changes hands', 'Back');
  await stop('passbook-menu', ['More actions'], 'Give peshgi');
  await stop('peshgi', ['Give peshgi'], 'comes off each payday', 'Back');
  const fromMenu = (name, item, words) => stop(name, ['More actions', item], words, 'Back');
  await fromMenu('extra-pay', 'Extra pay', 'Piece work');
  await fromMenu('worker-opening', 'Opening balance', 'before the first entry');
  await fromMenu('wage-statement', 'Wage statement', 'Closing balance');
  await app.taps('Back', 'More', 'Workers');
  await app.type('Search workers', 'Harpreet Oraon');
  await stop('passbook-peshgi', [/^Harpreet Oraon/], 'Apart from the peshgi');
  await stop('instalment', [/^Peshgi left/], 'Type 0 to pause', 'Back', 'Back', 'Back');
}

export async function empty(stop) {
  await stop('payday-empty', ['Attendance', 'Payday'], 'No wages are left');
  await stop('last-payday-empty', ['Last payday'], 'After your first payday', 'Back');
  await stop('muster-empty', ['Print the wage sheet'], 'Nobody was marked', 'Back', 'Back');
}
