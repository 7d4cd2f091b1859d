// Holds each work's use against its norms again, wherever triggers have noted a change.
import { MOST_PAISE } from '../../utils/money.js';
import { COUNTS_FOR_WORK } from '../stock/workNames.js';
import { lossWorth } from '../stock/worth.js';
import { DIMENSIONS, excessOf, expectedOf } from './sizes.js';

/** SQL that adds up the totals afresh, and leaves every one of them to be judged. */
export const RESTART_WORKS = `
  DELETE FROM workTotals;
  UPDATE works SET lastUsed = NULL, excessValue = 0, flaggedOn = NULL;
  INSERT INTO workTotals (workId, materialId, siteId, entries, used, wasted)
  SELECT workId, materialId, siteId, count(*), sum(used), sum(lost) FROM stockEntries
  WHERE workId IS NOT NULL AND ${COUNTS_FOR_WORK} GROUP BY 1, 2;
  REPLACE INTO unjudgedWorks SELECT workId, materialId FROM workTotals;`;

const UNJUDGED = `
  SELECT noted.workId, noted.materialId, work.siteId, work.unit, ${DIMENSIONS},
    coalesce(total.used, 0) AS used, norm.quantity AS norm, norm.unit AS normUnit,
    (SELECT unit FROM workTypes WHERE id = work.typeId) AS typeUnit,
    (SELECT unit FROM materials WHERE id = noted.materialId) AS stockUnit,
    (SELECT date FROM stockEntries entry
     WHERE workId = noted.workId AND materialId = noted.materialId AND entry.used > 0
     ORDER BY date DESC LIMIT 1) AS date
  FROM unjudgedWorks noted LEFT JOIN workTotals total USING (workId, materialId)
  LEFT JOIN works work ON work.id = noted.workId
  LEFT JOIN norms norm ON norm.typeId = work.typeId AND norm.materialId = noted.materialId`;

const JUDGED = ['lastUsed', 'excess', 'value', 'flagged'];

export async function judgeWorks(tx) {
  const rows = [];
  for (const use of await tx.all(UNJUDGED)) {
    const { excess, flagged } = excessOf(use.used, expectedOf(use, use));
    const worth = excess && (await lossWorth(tx, { ...use, quantity: excess }));
    // An estimate holds up no save, so it stops at the limit of one amount.
    const value = Math.min(worth, MOST_PAISE);
    rows.push([use.workId, use.materialId, use.date, excess, value, Number(flagged)]);
  }
  if (!rows.length) return;
  await tx.run(
    `UPDATE workTotals SET ${JUDGED.map((column, index) => `${column} = given.value ->> ${index + 2}`)}
     FROM json_each(:rows) given WHERE workId = given.value ->> 0 AND materialId = given.value ->> 1`,
    { rows },
  );
  await tx.exec(`
    UPDATE works SET (lastUsed, excessValue, flaggedOn) = (
      SELECT max(total.lastUsed), coalesce(sum(value), 0), max(iif(total.flagged, total.lastUsed, NULL))
      FROM workTotals total WHERE workId = works.id)
    WHERE id IN (SELECT workId FROM unjudgedWorks);
    DELETE FROM unjudgedWorks;`);
}

export async function workOutWorks(tx, { tables }) {
  if (tables.has('stockEntries') || tables.has('challans')) await judgeWorks(tx);
}
