// Everything here is worked out from the entries, and can be rebuilt from them.

const costUnder = (head) => (row) => `iif(${row}.head = '${head}', ${row}.cost, 0)`;
const ACCOUNT_SUMS = {
  owed: (row) => `coalesce(${row}.owed, 0)`,
  earned: (row) => `${row}.earned`,
  paid: (row) => `${row}.paid`,
  materialCost: costUnder('material'),
  workforceCost: costUnder('workforce'),
  otherCost: costUnder('other'),
};
const SITE_KEYS = ['head', 'item', 'mode'];
const SITE_SUMS = {
  cost: (row) => `${row}.cost`,
  moneyIn: (row) => `max(${row}.cash, 0)`,
  moneyOut: (row) => `max(-${row}.cash, 0)`,
  received: (row) => `${row}.received`,
  heads: (row) => `${row}.heads`,
  postings: () => '1',
};

const figures = (columns) => columns.map((column) => `${column} INTEGER NOT NULL DEFAULT 0`);

// A posting holds no id: ids are long, and there is a posting for every mark.
const columnOf = (row) => (key) =>
  key === 'siteId'
    ? `(SELECT siteId FROM accounts WHERE number = ${row}.account)`
    : `${row}.${key}`;

/** A table of totals, and what adds a posting to it and takes one off. */
function totalsBy(table, keys) {
  const sums = Object.entries(SITE_SUMS);
  const itsRow = keys.map((key) => `${key} = ${columnOf('old')(key)}`).join(' AND ');
  return {
    create: `CREATE TABLE ${table} (
      ${keys.map((key) => `${key} TEXT NOT NULL`)}, ${figures(Object.keys(SITE_SUMS))},
      PRIMARY KEY (${keys})
    ) STRICT, WITHOUT ROWID;`,
    add: `
      INSERT INTO ${table} VALUES (${keys.map(columnOf('new'))}, ${sums.map(([, of]) => of('new'))})
      ON CONFLICT DO UPDATE SET ${sums.map(([sum]) => `${sum} = ${sum} + excluded.${sum}`)};`,
    takeOff: `
      UPDATE ${table} SET ${sums.map(([sum, of]) => `${sum} = ${sum} - ${of('old')}`)} WHERE ${itsRow};
      DELETE FROM ${table} WHERE ${itsRow} AND postings = 0;`,
  };
}

const allTime = totalsBy('siteTotals', ['siteId', ...SITE_KEYS]);
const daily = totalsBy('dayTotals', ['siteId', 'date', ...SITE_KEYS]);

const moveAccount = (sign, row) => `
  UPDATE accounts SET postings = postings ${sign} 1,
    ${Object.entries(ACCOUNT_SUMS).map(([sum, of]) => `${sum} = ${sum} ${sign} ${of(row)}`)}
  WHERE number = ${row}.account;`;

export const postings = {
  replaces: [],
  tables: `
    CREATE TABLE unposted (seq INTEGER PRIMARY KEY, source TEXT NOT NULL) STRICT;

    CREATE TABLE accounts (
      number INTEGER PRIMARY KEY, siteId TEXT NOT NULL, workerId TEXT, supplierId TEXT,
      holderId TEXT NOT NULL, ${figures([...Object.keys(ACCOUNT_SUMS), 'postings'])},
      UNIQUE (siteId, holderId)
    ) STRICT;
    CREATE INDEX accountsByHolder ON accounts (holderId);

    CREATE TABLE postings (
      account INTEGER NOT NULL, date TEXT NOT NULL, seq INTEGER NOT NULL, part INTEGER NOT NULL,
      owed INTEGER, against INTEGER, ${figures(['earned', 'paid', 'cash', 'received', 'cost', 'heads'])},
      ${[...SITE_KEYS, 'source'].map((key) => `${key} TEXT NOT NULL`)},
      PRIMARY KEY (account, date, seq, part)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX postingsByEntry ON postings (seq);
    CREATE INDEX postingsByBill ON postings (against) WHERE against IS NOT NULL;
    CREATE INDEX cashInOrder ON postings (date, seq) WHERE cash <> 0;

    ${allTime.create}
    ${daily.create}

    CREATE TRIGGER postings_INSERT AFTER INSERT ON postings BEGIN
      ${moveAccount('+', 'new')} ${allTime.add} ${daily.add}
    END;
    CREATE TRIGGER postings_DELETE AFTER DELETE ON postings BEGIN
      ${moveAccount('-', 'old')} ${allTime.takeOff} ${daily.takeOff}
      DELETE FROM accounts WHERE number = old.account AND postings = 0;
    END;`,
};
