import { unitWord } from '../../utils/quantity.js';
import { warn } from '../../utils/refusal.js';
import { counted } from '../../utils/text.js';
import { scalesOf } from './sizes.js';

/** A material's norms follow it to a unit that converts. For any other, they would be wrong. */
export async function dropStrandedNorms(tx, input, before, material) {
  if (material.unit !== 'other' && scalesOf(before.unit, material.unit)) return;
  const dropped = await tx.all('DELETE FROM norms WHERE materialId = :id RETURNING id', before);
  if (!dropped.length) return;
  warn(input, {
    code: 'norms',
    title: `Remove the norms for ${before.name}?`,
    message: `It has a norm in ${counted(dropped.length, 'type')} of work, and Sahul cannot turn ${unitWord(before)} into ${unitWord(material)}. You can enter new figures under Works, Norms.`,
    action: 'Change the unit',
  });
}
