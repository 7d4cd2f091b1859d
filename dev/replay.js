// Runs a worked case through the services and prints one line of JSON for each step.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { openNodeDriver } from './node/sqlite.js';
import { createPlayer, parseSteps } from './replay/player.js';

const { values, positionals } = parseArgs({
  options: { db: { type: 'string' } },
  allowPositionals: true,
});
if (positionals.length !== 1) {
  console.error('Usage: node dev/replay.js FILE [--db PATH]');
  process.exit(2);
}

const steps = parseSteps(readFileSync(positionals[0], 'utf8'));
const driver = openNodeDriver(values.db);
const { play } = await createPlayer(driver);
try {
  for (const step of steps) {
    const start = performance.now();
    const answer = await play(step);
    console.log(JSON.stringify({ ...answer, ms: Number((performance.now() - start).toFixed(3)) }));
  }
} finally {
  await driver.close();
}
