/** Runs one try at a backup or an upload, and writes its BackupLog row. `work` returns the copy. */
export async function logged({ database, device }, kind, fileName, work) {
  // A log that cannot be written must not hide how the try itself went.
  const log = (outcome) =>
    database()
      ?.writeQuietly((tx) =>
        tx.insert('backupLog', { kind, at: device.now().toISOString(), ...outcome }),
      )
      .catch(() => {});
  try {
    const copy = await work();
    await log({ fileName: copy.name, sizeBytes: copy.size, result: 'ok', error: null });
    return copy;
  } catch (error) {
    await log({ fileName, sizeBytes: 0, result: 'failed', error: error.message });
    throw error;
  }
}

const COLUMNS = [
  'id',
  'kind',
  'at',
  'fileName',
  'sizeBytes',
  'result',
  'error',
  'createdAt',
  'updatedAt',
];

export const readLog = (tx) => tx.all(`SELECT ${COLUMNS} FROM backupLog ORDER BY rowid`);

/** The log belongs to the phone, so restored books get the phone's in place of their own. */
export async function replaceLog(tx, rows) {
  await tx.run('DELETE FROM backupLog');
  await tx.run(
    `INSERT INTO backupLog (${COLUMNS})
     SELECT ${COLUMNS.map((column) => `value ->> '${column}'`)} FROM json_each(:rows)`,
    { rows },
  );
}
