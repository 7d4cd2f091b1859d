const LAKH = 1_00_000_00;

const EXPENSES = [
  ...['Transport', 'Tools', 'Tea and food', 'Diesel', 'Water tanker'].map((category) => ({
    category,
    head: 'other',
  })),
  { category: 'Pipes and fittings', head: 'material' },
];

export const addExpenses = (tx, { dice, siteId, days, pace }) =>
  tx.insertEntries(
    'expenses',
    days.flatMap(({ date }) =>
      dice.times(pace, () => ({
        siteId,
        date,
        ...dice.pick(EXPENSES),
        amount: dice.between(4, 60) * 50_00,
        mode: 'cash',
      })),
    ),
  );

/** A contract, and a client who pays each month about what goes out in it. */
export async function addClient(tx, { id: siteId, budget, startDate }) {
  await tx.post();
  await tx.update('sites', siteId, {
    clientName: 'Lakeview Housing Society',
    contract: budget + budget / 5,
  });
  await tx.putEntry('earlierFigures', null, {
    siteId,
    workforce: LAKH,
    material: 2 * LAKH,
    other: 0,
    received: 3 * LAKH,
  });
  const months = await tx.all(
    `SELECT min(date) AS date, sum(moneyOut) AS spent FROM dayTotals
     WHERE siteId = :siteId AND moneyOut > 0 GROUP BY substr(date, 1, 7)`,
    { siteId },
  );
  const entry = (kind, date, amount, mode, note = null) => ({
    siteId,
    kind,
    date,
    amount,
    mode,
    note,
  });
  await tx.insertEntries('cashEntries', [
    entry('ownMoney', startDate, LAKH, 'cash'),
    ...months.map(({ date, spent }, index) =>
      entry('receipt', date, Math.ceil(spent / LAKH) * LAKH, 'bank', `Running bill ${index + 1}`),
    ),
    entry('takenOut', tx.today, LAKH / 2, 'bank'),
  ]);
}
