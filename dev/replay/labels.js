import { nameKeyOf } from '../../src/utils/text.js';

const NAMED = { site: 'sites', worker: 'workers', supplier: 'suppliers', material: 'materials' };

/** The records that a case refers to: by the label of an earlier step, or else by name. */
export async function createLabels(books) {
  const labelled = new Map();
  const set = (label, id, kind) => void (label && labelled.set(label, { id, kind }));

  const presets = await books.read((tx) =>
    tx.all('SELECT id FROM materials WHERE isPreset ORDER BY id'),
  );
  for (const { id } of presets)
    set(['cement', 'steel', 'bricks', 'sand', 'gravel'][id.at(-1) - 1], id, 'material');

  const named = (where, values) =>
    books.read((tx) =>
      tx.all(
        Object.entries(NAMED)
          .map(([kind, table]) => `SELECT id, name, '${kind}' AS kind FROM ${table} WHERE ${where}`)
          .join(' UNION ALL '),
        values,
      ),
    );

  return {
    set,
    /** `field` is the step's field that holds the label. */
    async find(label, field) {
      if (labelled.has(label)) return labelled.get(label);
      const alike = (await named('nameKey = :key', { key: nameKeyOf(label) })).filter(
        ({ kind }) => field === 'record' || field.toLowerCase().endsWith(kind),
      );
      const found = alike.length > 1 ? alike.filter(({ name }) => name === label) : alike;
      if (found.length !== 1) throw new Error(`${alike.length} records go by "${label}"`);
      return found[0];
    },
    labelOf: async (id) =>
      [...labelled].find(([, record]) => record.id === id)?.[0] ??
      (await named('id = :id', { id }))[0].name,
  };
}
