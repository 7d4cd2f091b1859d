import { firstWorker, starting } from './names.js';

export async function full(stop, app) {
  await app.tap('Attendance');
  const worker = await firstWorker(app);
  await app.tap(`Present, ${worker}`);
  await stop('payday', ['Payday'], 'Cash needed');
  await stop('payday-change', [/^Change payment/], 'is payable', 'Cancel');
  await stop('muster', ['Muster and wage sheet'], 'Days worked', 'Back', 'Back');
  await app.tap(starting(worker));
  await stop('passbook', ['Open passbook'], 'Payments');
  await stop('day', [/, Present/], 'Mark all present', 'Back');
  await stop('kharchi', ['Give kharchi'], 'Balance now', 'Back');
  await stop('settlement', ['Settle wages'], 'Earned in this period', 'Back');
  await stop('move-advance', ['Bring advance here'], 'No cash changes hands', 'Back');
  await stop(
    'wage-statement',
    ['More actions', 'Wage statement'],
    'Closing balance',
    'Back',
    'Back',
  );
}

export async function empty(stop) {
  await stop('payday-empty', ['Attendance', 'Payday'], 'No wages are left');
  await stop('muster-empty', ['Print the wage sheet'], 'Nobody was marked', 'Back', 'Back');
}
