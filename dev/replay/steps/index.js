// Which service each step of a case calls. By now its labels have become ids.
import { attendance } from './attendance.js';
import { challans } from './challans.js';
import { khata } from './khata.js';
import { money } from './money.js';
import { stock } from './stock.js';
import { wages } from './wages.js';
import { works } from './works.js';

const AREAS = [attendance, wages, challans, works, stock, khata, money];
const gathered = (part) => Object.assign({}, ...AREAS.map((area) => area[part]));

/**
 * Steps that make a record, which a later step can edit or delete. Each names its `subject`, and
 * can give its own `add`, `edit` or `remove`. Every function takes `(books, input, labels)`.
 */
export const RECORDS = gathered('records');
export const ACTIONS = gathered('actions');
export const QUESTIONS = gathered('questions');
