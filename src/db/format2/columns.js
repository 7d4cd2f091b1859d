// The parts that format 2's tables share.

export const ID = 'id TEXT PRIMARY KEY NOT NULL';
/** `seq` numbers entries across all tables, in the order entered. Postings name their entry by it. */
export const ENTRY = 'seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE';
export const STAMPS = 'createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL';
export const SITE = 'siteId TEXT NOT NULL REFERENCES sites ON DELETE CASCADE';
export const OTHER_SITE = 'otherSiteId TEXT REFERENCES sites ON DELETE SET NULL';
export const NAME =
  'name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60), nameKey TEXT NOT NULL';
export const NOTE = 'note TEXT CHECK (length(note) <= 500)';
export const MODE = "mode TEXT CHECK (mode IN ('cash', 'upi', 'bank'))";
export const HEAD = "head TEXT CHECK (head IN ('workforce', 'material', 'other'))";
export const UNIT = `
  unit TEXT NOT NULL CHECK (unit IN
    ('bag', 'kg', 'quintal', 'tonne', 'piece', 'thousand', 'cft', 'brass', 'cum', 'truck', 'other')),
  unitName TEXT CHECK ((unit = 'other') = (unitName IS NOT NULL))`;

export const day = (column) => `${column} TEXT NOT NULL CHECK (${column} GLOB '????-??-??')`;
export const whole = (column, least = 0) =>
  `${column} INTEGER NOT NULL CHECK (${column} >= ${least})`;
export const flag = (column) => `${column} INTEGER NOT NULL DEFAULT 0 CHECK (${column} IN (0, 1))`;

/** Copies a format 1 table. `kept` columns go as they are, and `made` gives the SQL of the others. */
export const copy = (from, to, kept, made = {}) =>
  `INSERT INTO ${to} (${['createdAt, updatedAt', kept, ...Object.keys(made)]})
   SELECT ${['createdAt, updatedAt', kept, ...Object.values(made)]} FROM ${from};`;

/** Copies a table whose rows had no `seq`, and gives them the next numbers. */
export const copyAsEntries = (from, to, kept, made) => `
  ${copy(from, to, kept, { ...made, seq: `(SELECT value FROM sequence) + ${from}.rowid` })}
  UPDATE sequence SET value = value + (SELECT coalesce(max(rowid), 0) FROM ${from});`;

/** Queues every change to a table of entries for posting, a cascade's too. `columns` are those that matter. */
export const postedWhenChanged = (table, columns) =>
  Object.entries({ INSERT: 'new', UPDATE: 'new', DELETE: 'old' })
    .map(
      ([change, row]) => `
      CREATE TRIGGER ${table}_${change} AFTER ${change} ${columns && change === 'UPDATE' ? `OF ${columns}` : ''}
      ON ${table} BEGIN
        INSERT INTO unposted VALUES (${row}.seq, '${table}') ON CONFLICT DO NOTHING;
      END;`,
    )
    .join('');

/** Triggers, each given by its name as `[when, ...statements]`. */
export const triggers = (table) =>
  Object.entries(table)
    .map(
      ([name, [when, ...does]]) =>
        `CREATE TRIGGER ${name} AFTER ${when} BEGIN ${does.join('')} END;`,
    )
    .join('\n');
