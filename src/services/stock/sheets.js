// A form of several materials keeps each one's fields under `lines`, by its id.
import * as field from '../fields.js';

export const sheetDraft = (tx, { siteId }) => ({ siteId, date: tx.today, lines: {} });

/** Checks a sheet's own fields and those of all its lines at once. A line's fields are at its `path`. */
export function readSheet(input, sharedRules, lineRules) {
  const rules = Object.entries(lineRules);
  const lines = Object.entries(input.lines ?? {}).map(([materialId, line]) => ({
    materialId,
    line,
    path: `lines.${materialId}.`,
  }));
  const typed = field.read(input, {
    ...sharedRules,
    ...Object.fromEntries(
      lines.flatMap(({ line, path }) =>
        rules.map(([name, rule]) => [path + name, () => rule(line[name])]),
      ),
    ),
  });
  const valuesAt = (path, names) =>
    Object.fromEntries(Object.keys(names).map((name) => [name, typed[path + name]]));
  return {
    shared: valuesAt('', sharedRules),
    lines: lines.map(({ materialId, path }) => ({
      ...valuesAt(path, lineRules),
      materialId,
      path,
    })),
  };
}
