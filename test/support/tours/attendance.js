import { firstWorker, starting } from './names.js';

export async function full(stop, app) {
  await app.tap('Attendance');
  const worker = await firstWorker(app);
  await stop('attendance', [`Present, ${worker}`], '1 present');
  await stop(
    'overtime',
    [`Overtime for ${worker}: add OT`, 'Half an hour more'],
    'Wage for the day',
    'Save',
  );
  await stop('attendance-past', ['Previous week'], 'Not today’s sheet', 'Today');
  await stop('assign', ['Add workers to this site'], 'Or assign', 'Back');
  await stop('row-menu', [starting(worker)], 'Clear mark', 'Open passbook');
  await stop('worker-form', ['Edit worker'], 'Works at', 'Back');
  await stop('rates', ['More actions', 'Rates'], 'From the start', 'Back', 'Back');
  await stop('workers', ['More', 'Workers'], 'a day', 'Back');
}

export async function empty(stop) {
  await stop('attendance-empty', ['Attendance'], 'Add or assign workers');
  await stop('worker-errors', ['Add or assign workers', 'Save'], 'Enter an amount', 'Back');
  await stop('workers-empty', ['More', 'Workers'], 'No workers yet', 'Back');
}
