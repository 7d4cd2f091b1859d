/**
 * The ways of a record that has a half at each of two sites. Its label holds the `column` that the
 * halves share, so that it finds whichever is left once a site has been deleted.
 */
export function throughEitherHalf({ add, edit, remove, halves: { table, column } }) {
  const lookUp = (books, wanted, by, key) =>
    books.read((tx) => tx.value(`SELECT ${wanted} FROM ${table} WHERE ${by} = :key`, { key }));
  const onAHalf = (change) => async (books, input) =>
    change(books, { ...input, id: (await lookUp(books, 'id', column, input.id)) ?? input.id });
  return {
    add: async (books, input) => lookUp(books, column, 'id', await add(books, input)),
    edit: onAHalf(edit),
    remove: onAHalf(remove),
  };
}
