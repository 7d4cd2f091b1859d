import { schema1 } from './format1.js';
import { format2 } from './format2/index.js';

// Step n takes a database from format n − 1 to format n. Its code loads only if it is needed.
const STEPS = [() => ({ sameCounts: {}, run: (tx) => tx.exec(schema1) }), () => format2];

export const SCHEMA_VERSION = STEPS.length;

// Copying the tables takes about this much of an upgrade's time, and posting them the rest.
const COPYING_SHARE = 0.3;

class NewerDatabaseError extends Error {
  constructor(version) {
    super(`The books are in format ${version}, and this app reads up to format ${SCHEMA_VERSION}`);
    this.name = 'NewerDatabaseError';
  }
}

/** The books are still whole, in their older format. */
class UpgradeError extends Error {
  constructor(cause) {
    super(cause.message, { cause });
    this.name = 'UpgradeError';
  }
}

const countRows = async (tx, sources) =>
  JSON.parse(
    await tx.value(`SELECT json_array(${sources.map((rows) => `(SELECT count(*) FROM ${rows})`)})`),
  );

async function runStep(tx, { run, sameCounts }, onProgress) {
  const sources = Object.keys(sameCounts);
  const before = await countRows(tx, sources);
  await run(tx, onProgress);
  const after = await countRows(tx, Object.values(sameCounts));
  const changed = sources.find((_, index) => before[index] !== after[index]);
  if (changed) throw new Error(`The upgrade would not keep every row of ${changed}`);
}

async function runSteps(database, version, { rebuild, onProgress }) {
  // With foreign keys on, dropping a table deletes its children. A transaction ignores this pragma.
  await database.withDriver((driver) => driver.exec('PRAGMA foreign_keys = OFF'));
  await database.writeQuietly(async (tx) => {
    for (const step of STEPS.slice(version))
      await runStep(tx, step(), (done) => onProgress?.(done * COPYING_SHARE));
    await rebuild(tx, (done) => onProgress?.(COPYING_SHARE + done * (1 - COPYING_SHARE)));
    const orphan = await tx.get('PRAGMA foreign_key_check');
    if (orphan) throw new Error(`A row of ${orphan.table} would lose its ${orphan.parent}`);
    await tx.exec(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}

/**
 * Brings a database up to date in one transaction. A newer one is left untouched. `beforeUpgrade`
 * gets older books as they are, and `rebuild` works out all that is not a record.
 */
export async function migrate(database, { beforeUpgrade, rebuild, onProgress }) {
  const version = await database.read((tx) => tx.value('PRAGMA user_version'));
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version);
  if (version === SCHEMA_VERSION) return;
  if (version === 0) return runSteps(database, version, { rebuild });
  try {
    onProgress?.(0);
    await beforeUpgrade?.(database);
    await runSteps(database, version, { rebuild, onProgress });
  } catch (error) {
    throw new UpgradeError(error);
  }
  // Gives back the old tables' room. If the phone is too full for that, later entries will use it.
  await database.withDriver((driver) => driver.exec('VACUUM')).catch(() => {});
}
