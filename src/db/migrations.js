import { schema1 } from './format1.js';

// Step n takes a database from version n − 1 to version n.
const STEPS = [schema1];

export const SCHEMA_VERSION = STEPS.length;

class NewerDatabaseError extends Error {
  constructor(version) {
    super(`The books are in format ${version}, and this app reads up to format ${SCHEMA_VERSION}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Brings a database up to date in one transaction. A newer one is left untouched. */
export async function migrate(database) {
  const version = await database.read((tx) => tx.value('PRAGMA user_version'));
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version);
  if (version === SCHEMA_VERSION) return;
  await database.write(async (tx) => {
    for (const step of STEPS.slice(version)) await tx.exec(step);
    await tx.exec(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
