import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SUBJECTS } from '../../src/services/books.js';
import { agreed, allRows, fullBooks } from '../support/books.js';
import { withFaults } from '../support/faults.js';
import { createPhone } from '../support/phone.js';
import { INPUTS } from '../support/saves/index.js';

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
      for (let statement = 1; ; statement += 1) {
        const { struck, error } = await failing(statement, () =>
          agreed(start.books[subject][name], input),
        );
        assert.equal(error?.message, struck ? 'The disk is full' : undefined);
        if (!struck) break;
        assert.deepEqual(await allRows(start.database), before, `statement ${statement}`);
      }
      assert.notDeepEqual(await allRows(start.database), before);
    }
  });
}
