/** Turns each `:name` into a position, so that a driver only ever binds a list. */
function bind(sql, values) {
  const list = [];
  const text = sql.replace(/:([a-z]\w*)/gi, (_, name) => {
    const value = values[name];
    if (value === undefined) throw new TypeError(`No value for :${name}`);
    if (Array.isArray(value)) list.push(JSON.stringify(value));
    else list.push(typeof value === 'boolean' ? Number(value) : value);
    return '?';
  });
  return [text, list];
}

const WRITTEN_TABLE = /\b(?:INTO|UPDATE|DELETE\s+FROM)\s+(\w+)/g;

/** A driver that adds to `tables` each one that its SQL writes by name, so not by a trigger or a cascade. */
export function notingWrites(driver, tables) {
  const noting = (send) => (sql, values) => {
    for (const [, table] of sql.matchAll(WRITTEN_TABLE)) tables.add(table);
    return send(sql, values);
  };
  return { exec: noting(driver.exec), run: noting(driver.run), all: noting(driver.all) };
}

/** What a service can say to the database. Table and column names come from code, never from users. */
export function createStatements(driver, { now, newId }) {
  const all = (sql, values) => driver.all(...bind(sql, values));
  const run = (sql, values) => driver.run(...bind(sql, values));
  const get = async (sql, values) => (await all(sql, values))[0] ?? null;
  const value = async (sql, values) => Object.values((await get(sql, values)) ?? {})[0] ?? null;

  /** Rows of one shape go in as one statement, however many there are. `worked` is SQL for more columns. */
  async function insertMany(table, rows, worked = {}) {
    if (!rows.length) return [];
    const ids = rows.map((row) => row.id ?? newId());
    const columns = Object.keys(rows[0]).filter((column) => column !== 'id' && !(column in worked));
    const sources = {
      ...Object.fromEntries(['id', ...columns].map((column, at) => [column, `value ->> ${at}`])),
      createdAt: ':at',
      updatedAt: ':at',
      ...worked,
    };
    await run(
      `INSERT INTO ${table} (${Object.keys(sources)}) SELECT ${Object.values(sources)} FROM json_each(:rows)`,
      {
        at: now().toISOString(),
        rows: rows.map((row, index) => [ids[index], ...columns.map((column) => row[column])]),
      },
    );
    return ids;
  }

  const insert = async (table, row) => (await insertMany(table, [row]))[0];

  async function update(table, id, changes) {
    const row = { ...changes, updatedAt: now().toISOString() };
    const settings = Object.keys(row).map((column) => `${column} = :${column}`);
    await run(`UPDATE ${table} SET ${settings} WHERE id = :id`, { ...row, id });
    return id;
  }

  /** Finds each row `by` some columns and `set`s others, in one statement. */
  function updateMany(table, rows, { by, set }) {
    const columns = [...by, ...set];
    const given = (column) => `${column} = given.value ->> ${columns.indexOf(column)}`;
    return run(
      `UPDATE ${table} SET updatedAt = :at, ${set.map(given)} FROM json_each(:rows) given
       WHERE ${by.map((column) => `${table}.${given(column)}`).join(' AND ')}`,
      { at: now().toISOString(), rows: rows.map((row) => columns.map((column) => row[column])) },
    );
  }

  /** Entries take the next sequence numbers, which keep their order within a day. */
  async function insertEntries(table, rows) {
    const ids = await insertMany(table, rows, { seq: '(SELECT value FROM sequence) + key + 1' });
    await run('UPDATE sequence SET value = value + :count', { count: rows.length });
    return ids;
  }

  return {
    exec: (sql) => driver.exec(sql),
    all,
    run,
    get,
    value,
    insert,
    insertMany,
    insertEntries,
    update,
    updateMany,
    put: (table, id, row) => (id ? update(table, id, row) : insert(table, row)),
    putEntry: async (table, id, row) =>
      id ? update(table, id, row) : (await insertEntries(table, [row]))[0],
    remove: (table, id) => run(`DELETE FROM ${table} WHERE id = :id`, { id }),
  };
}
