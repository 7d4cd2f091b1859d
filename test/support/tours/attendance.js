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
  await stop('whole-crew', ['Whole crew'], 'Kharchi to several');
  await stop('overtime-for-all', [/^Overtime for all/, '1½ hajri'], 'Their wages', 'Cancel');
  await stop('day-labour', ['Whole crew', /^Day labour/], 'Last time');
  await app.type('How many', '12');
  await stop('attendance-hired', ['Save'], /\d+ hired/);
  await stop('attendance-past', [/^Wed 11 March/], 'Not today’s sheet');
  await stop('clear-day', ['Whole crew', 'Clear all marks'], 'with wages of', 'Cancel', 'Today');
  await stop('assign', ['Add workers to this site'], 'Or assign', 'Back');
  await stop('row-menu', [starting(worker)], 'Clear mark', 'Open passbook');
  await stop('worker-form', ['Edit worker'], 'Works at');
  await app.type('Daily rate', '1,200');
  await stop('worker-rate-fix', ['A mistake'], 'marked days', 'Back', 'Discard');
  await stop('rates', ['More actions', 'Rates'], 'From the start');
  await stop('fix-rates', ['Fix a mistake'], 'Fix rates', 'Back');
  await stop('raise', ['Give a raise'], 'New raise', 'Back', 'Back');
  await stop('day-at-worker', [/^March 13 /], 'Show the whole crew', 'Back', 'Back');
  await stop('workers', ['More', 'Workers'], 'a day', 'Back');
}

export async function empty(stop) {
  await stop('attendance-empty', ['Attendance'], 'Add or assign workers');
  await stop(
    'worker-errors',
    ['Add or assign workers', 'More details', 'Save'],
    'Enter an amount',
    'Back',
  );
  await stop('day-labour-errors', ['Add day labour', 'More details', 'Save'], 'Enter a number');
  await stop('new-gang', ['Owed to a gang'], 'It gets a khata', 'Cancel', 'Back');
  await stop('workers-empty', ['More', 'Workers'], 'No workers yet', 'Back');
}
