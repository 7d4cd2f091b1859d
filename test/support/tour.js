// Every screen and dialog. Each area's tour starts and ends on the tabs.
import * as attendance from './tours/attendance.js';
import * as backup from './tours/backup.js';
import * as challans from './tours/challans.js';
import * as dashboard from './tours/dashboard.js';
import * as khata from './tours/khata.js';
import * as money from './tours/money.js';
import * as more from './tours/more.js';
import * as stock from './tours/stock.js';
import * as wages from './tours/wages.js';
import * as works from './tours/works.js';

// The backup's tour of empty books ends with the app shut, so it goes last.
const TOURS = { dashboard, attendance, wages, challans, stock, works, khata, money, more, backup };

/** Taps in, waits for the words, calls `visit(name)`, and taps out. */
const stopsOn = (app, visit) =>
  async function stop(name, wayIn, words, ...wayOut) {
    await app.taps(...wayIn);
    await app.see(words);
    await visit(name);
    await app.taps(...wayOut);
  };

/** A walk through books that hold the sample's names. */
export async function tourFullBooks(app, visit, areas = Object.keys(TOURS)) {
  for (const area of areas) await TOURS[area].full(stopsOn(app, visit), app);
}

export async function tourEmptyBooks(app, visit, areas = Object.keys(TOURS)) {
  const stop = stopsOn(app, visit);
  await stop('first-run', [], 'Create your first site');
  await stop('restore-empty', ['Restore…'], 'No backups here', 'Back');
  await stop('site-errors', ['Create your first site', 'Save'], 'Enter a name');
  await app.type('Site name', 'Tower B');
  await stop('sites-one', ['Save'], 'No budget set', /^Tower B/);
  for (const area of areas) await TOURS[area].empty(stop, app);
}
