import { nameKeyOf } from '../../utils/text.js';
import { ID, NAME, SITE, STAMPS, whole } from './columns.js';
import { renewKeys } from './names.js';
import { workTotals } from './workTotals.js';

// A preset material's number, its first unit, and where its norms come from.
const NORMED = [
  [1, 'bag', 'cpwd'],
  [4, 'cft', 'usual'],
  [5, 'cft', 'usual'],
  [3, 'piece', 'regional'],
];
const CONVERTS_TO = { bag: ['bag'], cft: ['cft', 'cum', 'brass'], piece: ['piece', 'thousand'] };

// Cement, sand, gravel and bricks, in thousandths.
const TYPES = [
  ['Concrete 1:1.5:3', 'cum', [8000, 15_200, 30_000]],
  ['Concrete 1:2:4', 'cum', [6400, 15_900, 31_800]],
  ['Concrete 1:4:8', 'cum', [3400, 17_000, 33_900]],
  ['Brickwork 1:4', 'cum', [1900, 8800, null, 500_000]],
  ['Brickwork 1:6', 'cum', [1250, 8800, null, 500_000]],
  ['Plaster 12 mm 1:4', 'sqm', [109, 510]],
  ['Plaster 12 mm 1:6', 'sqm', [72, 510]],
];

const presetId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const typeIdAt = (index) => presetId(101 + index);

/** A preset material that was deleted, or is kept in trucks, gets no norm. */
async function addPresets(tx) {
  await tx.insertMany(
    'workTypes',
    TYPES.map(([name, unit], row) => ({ id: typeIdAt(row), name, nameKey: nameKeyOf(name), unit })),
  );
  const materials = await tx.all('SELECT id, unit FROM materials');
  const fits = (norm) =>
    materials.some(
      ({ id, unit }) => id === norm.materialId && CONVERTS_TO[norm.unit].includes(unit),
    );
  const norms = TYPES.flatMap(([, , quantities], row) =>
    NORMED.map(([number, unit, presetSource], column) => ({
      typeId: typeIdAt(row),
      materialId: presetId(number),
      quantity: quantities[column],
      unit,
      presetQuantity: quantities[column],
      presetSource,
    })),
  );
  await tx.insertMany(
    'norms',
    norms.filter((norm) => norm.quantity && fits(norm)),
  );
}

/** A use's purpose is a work. A waste's is that work if there is one, and otherwise its cause. */
async function makeWorksOfPurposes(tx) {
  const purposes = await tx.all(
    `SELECT siteId, min(purpose) AS name, coalesce(purposeKey, purpose) AS nameKey
     FROM old_stockEntries WHERE kind = 'use' AND purpose <> '' GROUP BY 1, 3 ORDER BY min(seq)`,
  );
  await tx.insertMany('works', purposes);
  await tx.exec(`
    UPDATE stockEntries SET workId = works.id, cause = iif(works.id IS NULL, purpose, NULL)
    FROM old_stockEntries was LEFT JOIN works
      ON works.siteId = was.siteId AND nameKey = coalesce(purposeKey, purpose)
    WHERE purpose <> '' AND stockEntries.seq = was.seq`);
  await renewKeys(tx, 'works');
}

const measured = (column) => `${column} INTEGER CHECK (${column} > 0)`;
const WORK_UNIT = "unit TEXT CHECK (unit IN ('cum', 'cft', 'sqm', 'sqft'))";

// A norm keeps the unit that it was given in, so that it stays exact if its material's unit changes.
// A work's `lastUsed`, `excessValue` and `flaggedOn` are worked out from its totals.
export const works = {
  replaces: [],
  tables: `
    CREATE TABLE workTypes (${ID}, ${NAME}, ${WORK_UNIT} NOT NULL, source TEXT, ${STAMPS}) STRICT;

    CREATE TABLE norms (
      ${ID}, typeId TEXT NOT NULL REFERENCES workTypes ON DELETE CASCADE,
      materialId TEXT NOT NULL REFERENCES materials ON DELETE CASCADE,
      ${whole('quantity', 1)}, unit TEXT NOT NULL, ${measured('presetQuantity')},
      presetSource TEXT CHECK (presetSource IN ('cpwd', 'usual', 'regional')), ${STAMPS},
      UNIQUE (typeId, materialId)
    ) STRICT;

    CREATE TABLE works (
      ${ID}, ${SITE}, ${NAME}, typeId TEXT REFERENCES workTypes, ${WORK_UNIT},
      ${['size', 'length', 'breadth', 'thickness'].map(measured)}, ${STAMPS},
      lastUsed TEXT, excessValue INTEGER NOT NULL DEFAULT 0, flaggedOn TEXT,
      flagged INTEGER AS (flaggedOn IS NOT NULL),
      lastActive TEXT AS (coalesce(lastUsed, substr(createdAt, 1, 10))),
      CHECK ((length IS NULL) = (breadth IS NULL)),
      CHECK (size IS NULL OR length IS NULL),
      CHECK (unit IS NOT NULL OR coalesce(size, length) IS NULL)
    ) STRICT;
    CREATE INDEX worksByName ON works (siteId, nameKey);
    CREATE INDEX worksByExcess ON works (siteId, flagged, excessValue, lastActive);
    CREATE INDEX worksByDay ON works (siteId, lastActive);
    CREATE INDEX flaggedWorks ON works (siteId, flaggedOn) WHERE flaggedOn IS NOT NULL;
    CREATE INDEX worksByType ON works (typeId) WHERE typeId IS NOT NULL;
    CREATE INDEX stockByWork ON stockEntries (workId, materialId, date) WHERE workId IS NOT NULL;
    ${workTotals}`,
  async fill(tx) {
    await addPresets(tx);
    await makeWorksOfPurposes(tx);
  },
};
