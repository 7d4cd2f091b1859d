// A saved mark is known by its worker and its day.

const CHANGEABLE = ['siteId', 'status', 'otHalfHours', 'rateSnapshot', 'otRateSnapshot', 'amount'];

export async function addMarks(tx, marks) {
  if (marks.length) await tx.insertEntries('attendance', marks);
}

export async function updateMarks(tx, marks) {
  if (marks.length)
    await tx.updateMany('attendance', marks, { by: ['workerId', 'date'], set: CHANGEABLE });
}

export async function removeMarks(tx, date, workerIds) {
  if (!workerIds.length) return;
  await tx.run(
    'DELETE FROM attendance WHERE workerId IN (SELECT value FROM json_each(:workerIds)) AND date = :date',
    { workerIds, date },
  );
}
