// Types of work and their norms, which every site shares.
import { isArea, WORK_UNITS } from '../../constants/works.js';
import { quantityText } from '../../utils/quantity.js';
import { refuse } from '../../utils/refusal.js';
import { nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { findEdited, hasEntries, mustFind, refuseNamesake } from '../records.js';
import { listMaterials } from '../stock/materials.js';
import { readSheet } from '../stock/sheets.js';
import { judgeWorks } from './judge.js';

const inUse = (tx, id) => hasEntries(tx, 'typeId', id, ['works']);

const normsOf = (tx, id) => tx.all('SELECT * FROM norms WHERE typeId = :id', { id });

export const listTypes = (tx) => tx.all('SELECT * FROM workTypes ORDER BY rowid');

/** Every type, with its `norms` in the order of their materials. */
export async function list(tx) {
  const materials = await listMaterials(tx);
  const norms = await tx.all('SELECT * FROM norms');
  return (await listTypes(tx)).map((type) => ({
    ...type,
    norms: materials.flatMap(({ id, name, unitName }) =>
      norms
        .filter(({ typeId, materialId }) => typeId === type.id && materialId === id)
        .map((norm) => ({ ...norm, name, unitName })),
    ),
  }));
}

export async function draft(tx, { id }) {
  if (!id) return { unit: 'cum', lines: {} };
  const norms = await normsOf(tx, id);
  const lines = norms.map((norm) => [
    norm.materialId,
    { ...norm, quantity: quantityText(norm.quantity) },
  ]);
  return {
    ...(await mustFind(tx, 'workTypes', id)),
    lines: Object.fromEntries(lines),
    inUse: await inUse(tx, id),
    // A preset's source speaks of one unit.
    isUnitFixed: norms.some(({ presetSource }) => presetSource),
  };
}

async function refuseOtherKindOfUnit(tx, before, { unit }) {
  if (!before || isArea(before.unit) === isArea(unit)) return;
  const sized = await tx.value(
    'SELECT name FROM works WHERE typeId = :id AND coalesce(size, length) LIMIT 1',
    before,
  );
  const kind = isArea(before.unit) ? 'area' : 'volume';
  if (sized) refuse(`${sized} is sized by ${kind}, so this type must go by ${kind}`, 'unit');
}

/** Writes only the norms that differ, since each has every work of its type judged again. */
async function putNorms(tx, typeId, lines) {
  const saved = await normsOf(tx, typeId);
  for (const { id: materialId, unit } of await listMaterials(tx)) {
    const isIts = (row) => row.materialId === materialId;
    const norm = saved.find(isIts);
    const quantity = lines.find(isIts)?.quantity;
    if (quantity && quantity !== norm?.quantity)
      await tx.put('norms', norm?.id, { typeId, materialId, quantity, unit: norm?.unit ?? unit });
    else if (norm && !quantity) await tx.remove('norms', norm.id);
  }
}

async function save(tx, input) {
  const { shared: type, lines } = readSheet(
    input,
    { name: field.name, unit: field.oneOf(WORK_UNITS), source: field.label },
    { quantity: field.optional(field.quantity) },
  );
  await refuseNamesake(tx, 'workTypes', type.name, input.id);
  await refuseOtherKindOfUnit(tx, await findEdited(tx, 'workTypes', input.id), type);
  const id = await tx.put('workTypes', input.id, { ...type, nameKey: nameKeyOf(type.name) });
  await putNorms(tx, id, lines);
  await judgeWorks(tx);
  return id;
}

async function remove(tx, { id }) {
  const { name } = await mustFind(tx, 'workTypes', id);
  if (await inUse(tx, id))
    refuse(`${name} is the type of a work, here or at another site, and cannot be deleted.`);
  await tx.remove('workTypes', id);
}

export const workTypes = { reads: { list, draft }, saves: { save, remove } };
