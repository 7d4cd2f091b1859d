// Stock's kept totals, and the day from which each register must be worked out again.
import { triggers } from './columns.js';

const SUMS = ['quantity', 'amount', 'gap', 'used', 'lost', 'loss'];
const TOTALLED = 'siteId, materialId, kind, supplierId, quantity, amount, gap, gapUsed, loss';
const WORKED_FROM =
  'siteId, materialId, date, place, kind, supplierId, quantity, valueTyped, gapUsed';

const keyOf = (row) =>
  `${row}.siteId, ${row}.materialId, ${row}.entryKind, coalesce(${row}.supplierId, '')`;
const KEY = 'siteId, materialId, entryKind, supplierId';

const total = (sign, row) => `
  INSERT INTO stockTotals
  VALUES (${keyOf(row)}, ${sign}1, ${SUMS.map((sum) => `${sign}coalesce(${row}.${sum}, 0)`)})
  ON CONFLICT DO UPDATE SET ${['entries', ...SUMS].map((sum) => `${sum} = ${sum} + excluded.${sum}`)};`;
const ADD = total('+', 'new');
const TAKE_OFF = `${total('-', 'old')}
  DELETE FROM stockTotals WHERE (${KEY}) = (${keyOf('old')}) AND entries = 0;`;

const noteDay = (select) => `
  INSERT INTO unworkedStock ${select} ON CONFLICT DO UPDATE SET since = min(since, excluded.since);`;
const noteEntry = (row) => noteDay(`VALUES (${row}.siteId, ${row}.materialId, ${row}.date)`);
const NOTE_LINE = noteDay('SELECT siteId, materialId, date FROM stockEntries WHERE id = new.id');

const TRIGGERS = {
  stockAdded: ['INSERT ON stockEntries', ADD, noteEntry('new')],
  stockRemoved: ['DELETE ON stockEntries', TAKE_OFF, noteEntry('old')],
  stockRetotalled: [`UPDATE OF ${TOTALLED} ON stockEntries`, ADD, TAKE_OFF],
  stockEdited: [`UPDATE OF ${WORKED_FROM} ON stockEntries`, noteEntry('old'), noteEntry('new')],
  receiptRevalued: [
    `UPDATE OF amount ON stockEntries
     WHEN new.amount <> old.amount AND new.kind NOT IN ('return', 'transferOut')`,
    noteEntry('new'),
  ],
  lineAdded: ['INSERT ON challanLines', NOTE_LINE],
  lineRepriced: ['UPDATE OF price, position ON challanLines', NOTE_LINE],
};

export const stockWorkings = `
  CREATE TABLE stockTotals (
    ${KEY.split(',').map((column) => `${column} TEXT NOT NULL`)},
    ${['entries', ...SUMS].map((sum) => `${sum} INTEGER NOT NULL`)},
    PRIMARY KEY (${KEY})
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE unworkedStock (
    siteId TEXT NOT NULL, materialId TEXT NOT NULL, since TEXT NOT NULL,
    PRIMARY KEY (siteId, materialId)
  ) STRICT, WITHOUT ROWID;

  ${triggers(TRIGGERS)}`;
