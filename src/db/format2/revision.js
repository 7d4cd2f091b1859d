// A backup gives the books' present state an id, and every save deletes it. So while an id is
// here, the books are the same as each backup that carries it.
export const revision = {
  replaces: [],
  tables: 'CREATE TABLE revision (id TEXT NOT NULL) STRICT;',
};
