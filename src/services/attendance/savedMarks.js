// A saved mark is known by its worker and its day.

const CHANGEABLE = ['siteId', 'status', 'otHalfHours', 'rateSnapshot', 'otRateSnapshot', 'amount'];

export const addMarks = (tx, marks) => tx.insertEntries('attendance', marks);

export const updateMarks = (tx, marks) =>
  tx.updateMany('attendance', marks, { by: ['workerId', 'date'], set: CHANGEABLE });
