// Gathers each month's uses into works, and sizes most of them near what they took.
import { formatDay } from '../../src/utils/dates.js';
import { ONE_UNIT } from '../../src/utils/quantity.js';
import { nameKeyOf } from '../../src/utils/text.js';

// `takes` is roughly what one square foot takes, in stock units.
const KINDS = [
  {
    name: 'Slab',
    type: 'Concrete 1:1.5:3',
    thickness: 5 * ONE_UNIT,
    takes: { Cement: 0.0944, Sand: 0.1793, Gravel: 0.354 },
  },
  {
    name: 'Walls',
    type: 'Brickwork 1:6',
    thickness: 9 * ONE_UNIT,
    takes: { Cement: 0.0265, Sand: 0.1869, Bricks: 10.62 },
  },
  { name: 'Plaster', type: 'Plaster 12 mm 1:4', takes: { Cement: 0.0101, Sand: 0.0474 } },
  { name: 'Lintels' },
];
const [SLAB, WALLS, PLASTER, LINTELS] = KINDS;

// A material's uses go to these in turn.
const TURNS = {
  Cement: [SLAB, SLAB, WALLS, SLAB, SLAB, PLASTER, SLAB, SLAB, SLAB, SLAB],
  Sand: [SLAB, PLASTER, SLAB, WALLS, null, SLAB, null, null],
  Gravel: [SLAB],
  Bricks: [WALLS],
  Steel: [SLAB, SLAB, LINTELS],
};

function gather(uses) {
  const works = new Map();
  const turns = {};
  for (const { seq, siteId, date, name, quantity } of uses) {
    turns[name] = (turns[name] ?? -1) + 1;
    const kind = TURNS[name]?.[turns[name] % TURNS[name].length];
    if (!kind) continue;
    const key = siteId + kind.name + date.slice(0, 7);
    if (!works.has(key)) works.set(key, { siteId, date, kind, used: {}, seqs: [] });
    const { used, seqs } = works.get(key);
    used[name] = (used[name] ?? 0) + quantity / ONE_UNIT;
    seqs.push(seq);
  }
  return [...works.values()];
}

/** One work in six took well over what its size needs. */
function squareFeetOf({ kind, used }, dice) {
  const needed = Object.entries(kind.takes).map(([name, rate]) => (used[name] ?? 0) / rate);
  const percent = dice.chance(1 / 6) ? dice.between(78, 92) : dice.between(98, 104);
  return Math.ceil((Math.max(1, ...needed) * percent) / 100);
}

export async function addWorks(tx, dice) {
  const types = await tx.all('SELECT id, name FROM workTypes');
  const works = gather(
    await tx.all(
      `SELECT seq, siteId, date, name, quantity FROM stockEntries
       JOIN materials ON materials.id = materialId WHERE kind = 'use' ORDER BY seq`,
    ),
  );
  const ids = await tx.insertMany(
    'works',
    works.map((work) => {
      const { siteId, date, kind } = work;
      const name = `${kind.name}, ${formatDay(date, 'MMM yyyy')}`;
      return {
        siteId,
        name,
        nameKey: nameKeyOf(name),
        typeId: types.find((type) => type.name === kind.type)?.id,
        unit: 'sqft',
        size: kind.takes && squareFeetOf(work, dice) * ONE_UNIT,
        thickness: kind.thickness,
      };
    }),
  );
  await tx.updateMany(
    'stockEntries',
    works.flatMap(({ seqs }, index) => seqs.map((seq) => ({ seq, workId: ids[index] }))),
    { by: ['seq'], set: ['workId'] },
  );
}
