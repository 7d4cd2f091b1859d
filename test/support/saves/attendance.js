import { adding, editing, march, removing } from './inputs.js';

export async function addRecords({ books, on, ids, rekhaId }) {
  for (const day of [2, 3, 4]) await on(day, books.attendance.markAll);
  await on(3, books.attendance.mark, { workerId: rekhaId, status: 'half', hours: '2' });
  await on(4, books.attendance.mark, { workerId: rekhaId, status: 'absent' });
  ids.rate = await on(5, books.rates.save, {
    from: march(5),
    dailyRate: '1000',
    otHourlyRate: '120',
  });
  ids.dayLabour = await on(4, books.dayLabour.save, { heads: '6' });
}

const newWorker = ({ siteId, lakeId }) => ({
  name: 'Imran',
  category: 'helper',
  dailyRate: '500',
  siteIds: [siteId, lakeId],
});

const undoing =
  (save, day) =>
  async ({ books, here }) => {
    const input = { ...here, date: march(day) };
    return {
      ...input,
      changes: await books.attendance[save]({ ...input, confirmed: ['settled'] }),
    };
  };

export const INPUTS = {
  'workers.save': [
    (start) => ({
      ...newWorker(start),
      siteId: start.siteId,
      opening: '4,000',
      isAdvance: true,
      instalment: '500',
    }),
    async ({ books, workerId }) => ({
      ...(await books.workers.draft({ id: workerId })),
      dailyRate: '950',
      reason: 'raise',
      from: march(3),
      correctMarked: true,
      siteIds: [],
    }),
  ],
  'workers.assign': [
    async (start) => {
      const { books, workerId } = start;
      const former = { ...newWorker(start), name: 'Kalu', active: false };
      return {
        siteId: await books.sites.save({ name: 'New', startDate: march(1) }),
        workerIds: [workerId, await books.workers.save(former)],
      };
    },
  ],
  'workers.remove': [async (start) => ({ id: await start.books.workers.save(newWorker(start)) })],
  'rates.save': [
    adding({ from: march(2), dailyRate: '950', correctMarked: true }),
    editing('rates', 'rate', { from: march(4), correctMarked: true }),
  ],
  'rates.fix': [adding({ on: march(2), dailyRate: '850' })],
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
  'attendance.redate': [adding({ date: march(3), toDate: march(12) })],
  'attendance.markAll': [adding({ status: 'half' })],
  'attendance.overtimeAll': [adding({ date: march(2), hours: '4' })],
  'attendance.halveDay': [adding({ date: march(2) })],
  'attendance.clearAll': [adding({ date: march(3) })],
  'attendance.undo': [undoing('clear', 4), undoing('markAll', 14), undoing('halveDay', 3)],
  'dayLabour.save': [
    adding({ heads: '22', rate: '700', supplierId: null }),
    editing('dayLabour', 'dayLabour', { heads: '5', rate: '650' }),
  ],
  'dayLabour.remove': removing('dayLabour'),
};
