// What works took, against what they should have.
import { SMALL_UNITS } from '../../constants/units.js';
import { ATTENTION_DAYS } from '../../constants/works.js';
import { shiftDay } from '../../utils/dates.js';
import { MOST_THOUSANDTHS, ONE_UNIT } from '../../utils/quantity.js';
import { nameKeyOf } from '../../utils/text.js';
import { together } from '../../utils/together.js';
import * as field from '../fields.js';
import { findEdited, mustFind, readPage } from '../records.js';
import { levelsBefore } from '../stock/available.js';
import { listMaterials } from '../stock/materials.js';
import { excessOf, expectedOf, extentOf, sizeRules } from './sizes.js';

const UNUSED = { used: 0, wasted: 0, value: 0, lastUsed: null };

/** Gives each work its `extent`, and a line for each material that it took or should take. */
async function withLines(tx, works) {
  if (!works.length) return [];
  const { materials, totals, norms } = await together({
    materials: listMaterials(tx),
    totals: tx.all('SELECT * FROM workTotals WHERE workId IN (SELECT value FROM json_each(:ids))', {
      ids: works.map(({ id }) => id),
    }),
    norms: tx.all(
      `SELECT type.id, name, type.unit AS typeUnit, materialId, quantity AS norm, norms.unit AS normUnit
     FROM workTypes type LEFT JOIN norms ON typeId = type.id
     WHERE type.id IN (SELECT value FROM json_each(:ids))`,
      { ids: works.map(({ typeId }) => typeId) },
    ),
  });
  return works.map((work) => {
    const ownTotals = totals.filter(({ workId }) => workId === work.id);
    const ownNorms = norms.filter(({ id }) => id === work.typeId);
    const lines = materials.map((material) => {
      const isIts = ({ materialId }) => materialId === material.id;
      const total = ownTotals.find(isIts) ?? UNUSED;
      const expected = expectedOf(work, { ...ownNorms.find(isIts), stockUnit: material.unit });
      return { ...total, ...excessOf(total.used, expected), material, expected };
    });
    return {
      ...work,
      typeName: ownNorms[0]?.name ?? null,
      extent: extentOf(work),
      hasEstimate: lines.some(({ expected }) => expected !== null),
      lines: lines.filter(({ used, wasted, expected }) => used || wasted || expected !== null),
    };
  });
}

const SOLD_WHOLE = ['bag', ...SMALL_UNITS];

function orderFor(lack, { unit }) {
  const step = SOLD_WHOLE.includes(unit) ? ONE_UNIT : 1;
  return Math.ceil(Math.max(0, lack) / step) * step;
}

/** One work, each line with what it has `toGo`, what is `onHand`, and what is left `toOrder`. */
async function besideStock(tx, sized) {
  const [[work], levels] = await together([
    withLines(tx, [sized]),
    levelsBefore(tx, { siteId: sized.siteId, date: shiftDay(tx.today, 1) }),
  ]);
  const lines = work.lines.map((line) => {
    const onHand = levels.find(({ material }) => material.id === line.material.id).level;
    const toGo = Math.max(0, (line.expected ?? 0) - line.used);
    return { ...line, onHand, toGo, toOrder: orderFor(toGo - onHand, line.material) };
  });
  return { ...work, lines };
}

export const workFigures = async (tx, { id }) => besideStock(tx, await mustFind(tx, 'works', id));

/** What a work should take, by the size that is being typed. */
export async function workEstimate(tx, input) {
  const { id = null, siteId } = input;
  const type = await findEdited(tx, 'workTypes', input.typeId);
  const size = field.peek(input, sizeRules(input, type));
  const { extent, lines } = await besideStock(tx, {
    ...size,
    id,
    siteId,
    typeId: type?.id ?? null,
  });
  if (extent?.quantity > MOST_THOUSANDTHS) return { extent: null, lines: [] };
  return { extent, lines: lines.filter(({ expected }) => expected !== null) };
}

const ORDERS = {
  worst: 'flagged DESC, excessValue DESC, lastActive DESC, rowid DESC',
  latest: 'lastActive DESC, rowid DESC',
};

export async function listWorks(tx, { siteId, order = 'worst', search, ...page }) {
  const { rows, next } = await readPage(
    tx,
    `SELECT * FROM works WHERE siteId = :siteId AND instr(nameKey, :key) ORDER BY ${ORDERS[order]}`,
    { siteId, key: nameKeyOf(search) },
    page,
  );
  return { rows: await withLines(tx, rows), next };
}

/** The flagged works that are still going on, worst first. */
export const flaggedLately = (tx, { siteId }) =>
  tx.all(
    `SELECT id, name FROM works INDEXED BY flaggedWorks
     WHERE siteId = :siteId AND flaggedOn BETWEEN :from AND :to ORDER BY excessValue DESC`,
    { siteId, from: shiftDay(tx.today, -ATTENTION_DAYS), to: tx.today },
  );

/** A row for each material of each work at a site, and one for a work that has none. */
export async function workRows(tx, { siteId }) {
  const works = await tx.all('SELECT * FROM works WHERE siteId = :siteId ORDER BY rowid', {
    siteId,
  });
  return (await withLines(tx, works)).flatMap((work) =>
    work.lines.length ? work.lines.map((line) => ({ ...line, work })) : { work },
  );
}
