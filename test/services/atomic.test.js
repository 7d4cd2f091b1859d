import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SUBJECTS } from '../../src/services/books.js';
import { agreed, allRows, fullBooks } from '../support/books.js';
import { withFaults } from '../support/faults.js';
import { createPhone } from '../support/phone.js';
import { INPUTS } from '../support/saves/index.js';

const KEPT_TABLES = Object.values(SUBJECTS).flatMap((load) =>
  Object.values(load().reads).flatMap(({ table }) => table ?? []),
);

test('no trigger or cascade writes a table whose list outlasts other saves', async () => {
  assert.deepEqual(KEPT_TABLES, ['sites', 'materials', 'suppliers']);
  const { database } = await fullBooks();
  const ask = (sql, values) => database.read((tx) => tx.all(sql, values));
  const triggers = await ask("SELECT sql FROM sqlite_schema WHERE type = 'trigger'");
  for (const table of KEPT_TABLES) {
    assert.deepEqual(await ask('SELECT * FROM pragma_foreign_key_list(:table)', { table }), []);
    for (const { sql } of triggers)
      assert.doesNotMatch(sql, new RegExp(`(INTO|UPDATE|DELETE FROM)\\s+${table}\\b`));
  }
});

test('every save of the books is tried below', () => {
  const saves = Object.entries(SUBJECTS).flatMap(([subject, load]) =>
    Object.keys(load().saves).map((name) => `${subject}.${name}`),
  );
  assert.deepEqual(Object.keys(INPUTS).sort(), saves.sort());
});

for (const [save, inputs] of Object.entries(INPUTS)) {
  test(`${save} leaves the books unchanged whichever statement fails`, async () => {
    for (const makeInput of inputs) {
      const phone = createPhone();
      const { device, failing } = withFaults(phone.device);
      const start = await fullBooks(phone, device);
      const [subject, name] = save.split('.');
      const input = await makeInput(start);
      const before = await allRows(start.database);
      let written;
      start.database.onChange((tables) => (written = tables));
      for (let statement = 1; ; statement += 1) {
        const { struck, error } = await failing(statement, () =>
          agreed(start.books[subject][name], input),
        );
        assert.equal(error?.message, struck ? 'The disk is full' : undefined);
        if (!struck) break;
        assert.deepEqual(await allRows(start.database), before, `statement ${statement}`);
      }
      const after = await allRows(start.database);
      assert.notDeepEqual(after, before);
      // These are not read again unless a save says that it wrote them.
      for (const table of KEPT_TABLES.filter((kept) => !written.has(kept)))
        assert.deepEqual(after[table], before[table], table);
    }
  });
}
