import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openNodeDriver } from '../../dev/node/sqlite.js';
import { createPlayer, parseSteps } from '../../dev/replay/player.js';

const folder = new URL('../cases/', import.meta.url);

for (const file of readdirSync(folder).filter((name) => name.endsWith('.jsonl'))) {
  test(`the worked case ${file}`, async () => {
    const { play } = await createPlayer(openNodeDriver());
    for (const [index, step] of parseSteps(readFileSync(new URL(file, folder), 'utf8')).entries()) {
      const answer = await play(step);
      const where = `${file}:${index + 1} ${JSON.stringify(step)} gave ${JSON.stringify(answer)}`;
      if ('refused' in step) assert.ok(answer.refused?.includes(step.refused), where);
      else assert.equal(answer.refused, undefined, where);
      for (const [key, value] of Object.entries(step.expect ?? {}))
        assert.deepEqual(answer[key], value, where);
    }
  });
}
