// How a use or a count names its work.
import { refuse } from '../../utils/refusal.js';
import { nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { findEdited } from '../records.js';

const OFFERED = 4;

/** SQL for whether a stock entry counts towards the work that it names. */
export const COUNTS_FOR_WORK = "(kind <> 'count' OR gapUsed)";

/** SQL for the name of a stock entry's work. */
export const WORK_NAME = `(SELECT name FROM works WHERE id = workId AND ${COUNTS_FOR_WORK}) AS workName`;

export const WORK_RULES = { workName: field.label };

export const workNameOf = async (tx, { workId }) =>
  (await findEdited(tx, 'works', workId))?.name ?? '';

/** The latest works whose names hold what is being typed. */
export const offeredWorks = (tx, { siteId, search }) =>
  tx.all(
    `SELECT id, name FROM works INDEXED BY worksByDay WHERE siteId = :siteId AND instr(nameKey, :key)
     ORDER BY lastActive DESC, rowid DESC LIMIT ${OFFERED}`,
    { siteId, key: nameKeyOf(search) },
  );

/** The work that was picked, or with no `workId` the one that was typed, which is added if it is new. */
export async function findOrAddWork(tx, { siteId, workId, workName, path = '' }) {
  if (workId === undefined && workName) {
    const work = { siteId, name: workName, nameKey: nameKeyOf(workName) };
    const known = await tx.value(
      `SELECT id FROM works WHERE siteId = :siteId AND nameKey = :nameKey
       ORDER BY name = :name DESC, lastActive DESC`,
      work,
    );
    return known ?? tx.insert('works', work);
  }
  const picked = await findEdited(tx, 'works', workId);
  if (picked && picked.siteId !== siteId)
    refuse(`${picked.name} is a work of another site`, `${path}workName`);
  return picked?.id ?? null;
}
