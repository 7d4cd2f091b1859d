import { adding, march, removing } from './inputs.js';

export async function addRecords({ books, on, ids, rekhaId }) {
  for (const day of [2, 3, 4]) await on(day, books.attendance.markAll);
  await on(3, books.attendance.mark, { workerId: rekhaId, status: 'half', hours: '2' });
  await on(4, books.attendance.mark, { workerId: rekhaId, status: 'absent' });
  ids.rate = await on(5, books.rates.change, {
    from: march(5),
    dailyRate: '1000',
    otHourlyRate: '120',
  });
}

const newWorker = ({ siteId, lakeId }) => ({
  name: 'Imran',
  category: 'helper',
  dailyRate: '500',
  siteIds: [siteId, lakeId],
});

export const INPUTS = {
  'workers.save': [
    newWorker,
    async ({ books, workerId }) => ({
      ...(await books.workers.draft({ id: workerId })),
      dailyRate: '950',
      from: march(3),
      correctMarked: true,
      siteIds: [],
    }),
  ],
  'workers.assign': [
    async ({ books, workerId, rekhaId }) => ({
      siteId: await books.sites.save({ name: 'New', startDate: march(1) }),
      workerIds: [workerId, rekhaId],
    }),
  ],
  'workers.remove': [async (start) => ({ id: await start.books.workers.save(newWorker(start)) })],
  'rates.change': [adding({ from: march(2), dailyRate: '950', correctMarked: true })],
  'rates.remove': removing('rate'),
  'attendance.mark': [
    adding({ status: 'full', hours: '1' }),
    ({ here, lakeId }) => ({
      ...here,
      siteId: lakeId,
      date: march(2),
      status: 'half',
      moveHere: true,
    }),
  ],
  'attendance.clear': [adding({ date: march(2) })],
  'attendance.undoClear': [
    async ({ books, here }) => {
      const day = { ...here, date: march(4) };
      return { ...day, cleared: await books.attendance.clear(day) };
    },
  ],
  'attendance.markAll': [adding()],
  'attendance.undoMarkAll': [
    async ({ books, here }) => ({ ...here, ...(await books.attendance.markAll(here)) }),
  ],
};
