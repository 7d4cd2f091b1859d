import * as attendance from './attendance.js';
import * as challans from './challans.js';
import * as khata from './khata.js';
import * as money from './money.js';
import * as stock from './stock.js';
import * as wages from './wages.js';
import * as works from './works.js';

/** Each adds one of each of its kinds of record, and notes their ids in `ids`. */
export const AREAS = [attendance, wages, challans, works, stock, khata, money];

/** For each save, the inputs that between them reach all of its statements. */
export const INPUTS = Object.assign({}, ...AREAS.map((area) => area.INPUTS));
