import { quantityText } from '../../utils/quantity.js';
import { choose, refuse, warn } from '../../utils/refusal.js';
import { nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { findEdited, hasEntries, mustFind, readPage } from '../records.js';
import { COUNTS_FOR_WORK, offeredWorks } from '../stock/workNames.js';
import { listWorks, workEstimate, workFigures } from './figures.js';
import { judgeWorks } from './judge.js';
import { DIMENSIONS, extentOf, refuseWrongSize, sizeRules } from './sizes.js';
import { listTypes } from './types.js';

const SIZING = ['typeId', 'unit', ...DIMENSIONS];

const inUse = (tx, id) => hasEntries(tx, 'workId', id, ['workTotals']);

export async function draft(tx, { id, siteId }) {
  const types = await listTypes(tx);
  if (!id) return { siteId, types };
  const work = await mustFind(tx, 'works', id);
  const typed = DIMENSIONS.map((name) => [name, work[name] ? quantityText(work[name]) : '']);
  return {
    ...work,
    ...Object.fromEntries(typed),
    types,
    bySides: work.length !== null,
    inUse: await inUse(tx, id),
  };
}

/** A page of what a work took of one material, newest first. */
export const entries = (tx, { id, materialId, ...page }) =>
  readPage(
    tx,
    `SELECT id, date, kind, used + lost AS quantity, cause FROM stockEntries
     WHERE workId = :id AND materialId = :materialId AND ${COUNTS_FOR_WORK}
     ORDER BY date DESC, seq DESC`,
    { id, materialId },
    page,
  );

/** Two works may share a name. Renaming one as another offers to join them, which mends a misspelling. */
async function namesakeToJoin(tx, input, work, before) {
  if (before?.nameKey === work.nameKey) return null;
  const other = await tx.get(
    'SELECT * FROM works WHERE siteId = :siteId AND nameKey = :nameKey',
    work,
  );
  if (!other) return null;
  const question = { code: 'namesake', title: 'Same name' };
  const message = `This site already has a work called ${other.name}.`;
  if (!before) return warn(input, { ...question, message, action: 'Save anyway' });
  const sizeKept = extentOf(work) && extentOf(other) ? ', with the size given here' : '';
  const answer = choose(input, {
    ...question,
    message: `${message} Joining them puts all their entries under one work${sizeKept}, and cannot be undone.`,
    choices: [
      { value: 'both', label: 'Keep both' },
      { value: 'join', label: 'Join them' },
    ],
  });
  return answer === 'join' ? other : null;
}

/** Takes over another work's entries, and its size unless `work` has one. */
async function join(tx, id, work, other) {
  await tx.run('UPDATE stockEntries SET workId = :id WHERE workId = :from', { id, from: other.id });
  await tx.remove('works', other.id);
  const source = [work, other].find(extentOf) ?? (work.typeId ? work : other);
  await tx.update('works', id, Object.fromEntries(SIZING.map((name) => [name, source[name]])));
}

async function save(tx, input) {
  const type = await findEdited(tx, 'workTypes', input.typeId);
  const typed = field.read(input, { name: field.name, ...sizeRules(input, type) });
  refuseWrongSize(typed, type);
  const { siteId } = input;
  const before = await findEdited(tx, 'works', input.id);
  if (before && before.siteId !== siteId) refuse(`${before.name} cannot move to another site`);
  const work = { ...typed, siteId, nameKey: nameKeyOf(typed.name), typeId: type?.id ?? null };
  const other = await namesakeToJoin(tx, input, work, before);
  const id = await tx.put('works', input.id, work);
  if (other) await join(tx, id, work, other);
  await judgeWorks(tx);
  return id;
}

async function remove(tx, { id }) {
  const { name } = await mustFind(tx, 'works', id);
  if (await inUse(tx, id)) refuse(`${name} has entries, and cannot be deleted.`);
  await tx.remove('works', id);
}

export const works = {
  reads: {
    draft,
    entries,
    list: listWorks,
    figures: workFigures,
    estimate: workEstimate,
    offered: offeredWorks,
  },
  saves: { save, remove },
};
