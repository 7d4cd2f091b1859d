// Invented books. They are written straight into the tables: tapping in a year would take minutes.
import { booksBegan } from '../../src/services/backup/format.js';
import { dayOf, daysIn, momentOf, shiftDay } from '../../src/utils/dates.js';
import { nameKeyOf } from '../../src/utils/text.js';
import { addDayLabour, addGang } from './attendance.js';
import { addChallans } from './challans.js';
import { createDice } from './dice.js';
import { addKhatas } from './khata.js';
import { addLabour } from './labour.js';
import { addMaterials, addSuppliers } from './materials.js';
import { addClient, addExpenses } from './money.js';
import { addShuttering } from './shuttering.js';
import { addWorks } from './works.js';

const site = (name, location, crew, budgetLakh, pace) => ({
  name,
  location,
  crew,
  budgetLakh,
  pace,
});

/** `pace` is how many uses of each material a working day sees. */
export const SAMPLES = {
  usual: {
    days: 365,
    sites: [
      site('Lakeview Flats', 'Ring Road', 22, 190, 0.5),
      site('Neem Villa', 'Sector 14', 15, 110, 0.35),
      site('Ward 9 School', 'Station Road', 8, 90, 0.25),
    ],
  },
  large: {
    days: 730,
    sites: [
      site('Lakeview Flats', 'Ring Road', 150, 2800, 4),
      site('Neem Villa', 'Sector 14', 45, 700, 1),
      site('Ward 9 School', 'Station Road', 30, 520, 0.6),
    ],
  },
};

/** The first worker took an advance at the last site, which "Bring advance here" can fetch. */
async function addStrandedAdvance(tx, date) {
  const account = await tx.get(
    `SELECT (SELECT workerId FROM siteWorkers JOIN workers worker ON worker.id = workerId
         JOIN sites site ON site.id = siteId WHERE category = 'mistri'
         ORDER BY site.rowid, worker.nameKey LIMIT 1) AS workerId,
       (SELECT id FROM sites ORDER BY rowid DESC LIMIT 1) AS siteId`,
  );
  await tx.putEntry('wageEntries', null, {
    ...account,
    date,
    kind: 'advance',
    amount: 600_00,
    mode: 'cash',
  });
}

/** Fills empty books, and says whether it did. One with any data is left alone. */
export async function fillWithSample({ store, device }, sample, seed = 1) {
  const today = dayOf(device.now());
  const startDate = shiftDay(today, -sample.days);
  const days = daysIn({ from: startDate, to: today }).map((date) => ({
    date,
    weekday: momentOf(date).getDay(),
  }));
  const dice = createDice(seed);

  return store.getState().books?.save(async (tx) => {
    if (await booksBegan(tx)) return false;
    const suppliers = await addSuppliers(tx);
    const gangId = await addGang(tx);
    let firstWorker = 0;
    for (const { name, location, crew, budgetLakh, pace } of sample.sites) {
      const budget = budgetLakh * 1_00_000_00;
      const siteId = await tx.insert('sites', {
        name,
        nameKey: nameKeyOf(name),
        location,
        budget,
        startDate,
        status: 'active',
      });
      const plan = { dice, siteId, days, today, pace, newId: device.newId };
      await addLabour(tx, { ...plan, crew, firstWorker });
      await addMaterials(tx, { ...plan, suppliers });
      await addExpenses(tx, plan);
      await addDayLabour(tx, { ...plan, gangId });
      firstWorker += crew;
    }
    await addStrandedAdvance(tx, today);
    await addChallans(tx, today);
    await addKhatas(tx, { dice, days, suppliers, newId: device.newId });
    await addClient(tx, await tx.get('SELECT * FROM sites ORDER BY rowid LIMIT 1'));
    await addShuttering(tx, { dice, days, newId: device.newId });
    await addWorks(tx, dice);
    return true;
  });
}
