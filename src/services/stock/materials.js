import { UNIT_FAMILIES, UNITS } from '../../constants/units.js';
import { unitWord } from '../../utils/quantity.js';
import { refuse, warn } from '../../utils/refusal.js';
import { counted, nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { findEdited, hasEntries, listOfNames, mustFind, refuseNamesake } from '../records.js';

/** Only the unit "other" takes a name. */
export const unitRules = ({ unit }) => ({
  unit: field.oneOf(UNITS),
  unitName: unit === 'other' ? field.named('Name the unit, such as litre or drum') : () => null,
});

export const sameUnit = (a, b) =>
  a.unit === b.unit && (a.unit !== 'other' || nameKeyOf(a.unitName) === nameKeyOf(b.unitName));

/** The sizes of two things' units against each other, if they convert by themselves. */
export function knownRatio(a, b) {
  if (sameUnit(a, b)) return [1, 1];
  const family = UNIT_FAMILIES.find((sizes) => sizes[a.unit] && sizes[b.unit]);
  return family && [family[a.unit], family[b.unit]];
}

const inUse = (tx, id) => hasEntries(tx, 'materialId', id, ['stockTotals']);

export const MATERIAL_ORDER = 'isPreset DESC, iif(isPreset, id, nameKey)';

export const listMaterials = listOfNames('materials', 'id, name, unit, unitName', MATERIAL_ORDER);

export async function draft(tx, { id }) {
  if (!id) return { unit: 'bag' };
  return { ...(await mustFind(tx, 'materials', id)), inUse: await inUse(tx, id) };
}

/** A unit is fixed once it has entries, but the name of a custom one may have been mistyped. */
function allowOnlyRespelling(input, before, { unit, unitName }) {
  if (before.unit !== unit) refuse(`${before.name} has entries, so its unit cannot change`, 'unit');
  warn(input, {
    code: 'unitName',
    title: 'Correct the unit’s spelling?',
    message: `Every quantity of ${before.name} stays as it is, and reads “${unitName}” in place of “${before.unitName}”.`,
    action: 'Correct it',
  });
}

/** A material's norms follow it to a unit that converts. For any other, they would be wrong. */
async function dropStrandedNorms(tx, input, before, material) {
  if (knownRatio(before, material)) return;
  const dropped = await tx.all('DELETE FROM norms WHERE materialId = :id RETURNING id', before);
  if (!dropped.length) return;
  warn(input, {
    code: 'norms',
    title: `Remove the norms for ${before.name}?`,
    message: `It has a norm in ${counted(dropped.length, 'type')} of work, and Sahul cannot turn ${unitWord(before)} into ${unitWord(material)}. You can enter new figures under Works, Norms.`,
    action: 'Change the unit',
  });
}

async function save(tx, input) {
  const material = field.read(input, { name: field.name, ...unitRules(input) });
  const before = await findEdited(tx, 'materials', input.id);
  await refuseNamesake(tx, 'materials', material.name, input.id);
  if (before && !sameUnit(before, material)) {
    if (await inUse(tx, before.id)) allowOnlyRespelling(input, before, material);
    else await dropStrandedNorms(tx, input, before, material);
  }
  return tx.put('materials', input.id, { ...material, nameKey: nameKeyOf(material.name) });
}

async function remove(tx, { id }) {
  const { name } = await mustFind(tx, 'materials', id);
  if (await inUse(tx, id))
    refuse(`${name} has entries, here or at another site, and cannot be deleted.`);
  await tx.remove('materials', id);
}

export const materials = { reads: { list: listMaterials, draft }, saves: { save, remove } };
