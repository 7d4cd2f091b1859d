// What each work has taken of each material, and which of those must be judged again.
import { triggers } from './columns.js';

const SUMS = { entries: () => 1, used: (row) => `${row}.used`, wasted: (row) => `${row}.lost` };
const TOTALLED = 'workId, materialId, date, kind, quantity, gap, gapUsed';

// A count remembers its work while "The gap was used" is unticked, but is no entry of that work.
const isOfWork = (row) =>
  `${row}.workId IS NOT NULL AND (${row}.kind <> 'count' OR ${row}.gapUsed)`;

const queue = (select) => `INSERT INTO unjudgedWorks ${select} ON CONFLICT DO NOTHING;`;

const total = (sign, row) => `
  INSERT INTO workTotals (workId, materialId, siteId, ${Object.keys(SUMS)})
  VALUES (${row}.workId, ${row}.materialId, ${row}.siteId,
    ${Object.values(SUMS).map((part) => sign + part(row))})
  ON CONFLICT DO UPDATE SET ${Object.keys(SUMS).map((sum) => `${sum} = ${sum} + excluded.${sum}`)};
  ${queue(`VALUES (${row}.workId, ${row}.materialId)`)}`;
const ADD = total('+', 'new');
const TAKE_OFF = `${total('-', 'old')}
  DELETE FROM workTotals WHERE workId = old.workId AND materialId = old.materialId AND entries = 0;`;

// With no valued receipt before the changed day, a later one prices all that went before.
const REVALUE = queue(`
  SELECT workId, materialId FROM workTotals
  WHERE siteId = old.siteId AND materialId = old.materialId AND excess > 0 AND lastUsed >= iif(
    EXISTS (SELECT 1 FROM stockEntries INDEXED BY valuedReceipts
      WHERE siteId = old.siteId AND materialId = old.materialId AND date < old.since
        AND kind IN ('opening', 'delivery', 'transferIn') AND amount > 0), old.since, '')`);

const queueNorm = (row) =>
  queue(`SELECT workId, materialId FROM works CROSS JOIN workTotals ON workId = works.id
         WHERE typeId = ${row}.typeId AND materialId = ${row}.materialId`);

const TRIGGERS = {
  workUseAdded: [`INSERT ON stockEntries WHEN ${isOfWork('new')}`, ADD],
  workUseRemoved: [`DELETE ON stockEntries WHEN ${isOfWork('old')}`, TAKE_OFF],
  workUseEditedFrom: [`UPDATE OF ${TOTALLED} ON stockEntries WHEN ${isOfWork('old')}`, TAKE_OFF],
  workUseEditedTo: [`UPDATE OF ${TOTALLED} ON stockEntries WHEN ${isOfWork('new')}`, ADD],
  workStockReworked: ['DELETE ON unworkedStock', REVALUE],
  workResized: [
    'UPDATE OF typeId, unit, size, length, breadth, thickness ON works',
    queue('SELECT workId, materialId FROM workTotals WHERE workId = new.id'),
  ],
  normAdded: ['INSERT ON norms', queueNorm('new')],
  normEdited: ['UPDATE ON norms', queueNorm('new')],
  normRemoved: ['DELETE ON norms', queueNorm('old')],
};

export const workTotals = `
  CREATE TABLE workTotals (
    workId TEXT NOT NULL, materialId TEXT NOT NULL, siteId TEXT NOT NULL, lastUsed TEXT,
    ${[...Object.keys(SUMS), 'excess', 'value', 'flagged'].map((column) => `${column} INTEGER NOT NULL DEFAULT 0`)},
    PRIMARY KEY (workId, materialId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX workTotalsByRegister ON workTotals (siteId, materialId, lastUsed);

  CREATE TABLE unjudgedWorks (
    workId TEXT NOT NULL, materialId TEXT NOT NULL, PRIMARY KEY (workId, materialId)
  ) STRICT, WITHOUT ROWID;

  ${triggers(TRIGGERS)}`;
