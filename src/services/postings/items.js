/** The item of spend for a `material` or a `supplier` by its id, or a `category` by its name. */
export const costItem = (type, key) => `${type}/${key}`;

/** The `type` of an item of spend, and its `key` if it has one. */
export function readCostItem(item) {
  const [type, ...key] = item.split('/');
  return { type, key: key.join('/') };
}

/** SQL for the name of the record that an entry's column points to. */
export const nameIn = (table, column) => `(SELECT name FROM ${table} WHERE id = entry.${column})`;
