import { totalDay } from '../../../src/services/attendance/marks.js';
import { pick } from '../pick.js';

export const attendance = {
  records: {
    worker: { subject: 'workers' },
    rates: { subject: 'rates' },
    fixRates: { subject: 'rates', madeBy: 'fix' },
    dayLabour: {
      subject: 'dayLabour',
      // A step that gives the total means it to stay.
      edit: async (books, input) =>
        books.dayLabour.save({
          ...(await books.dayLabour.draft(input)),
          ...input,
          confirmed: input.confirmed.concat('total' in input ? 'typedTotal=keep' : []),
        }),
    },
  },
  actions: {
    mark: (books, input) => books.attendance.mark(input),
    overtime: (books, input) => books.attendance.mark(input),
    clear: (books, input) => books.attendance.clear(input),
    markAll: (books, input) => books.attendance.markAll(input),
    overtimeAll: (books, input) => books.attendance.overtimeAll(input),
  },
  questions: {
    async day(books, input) {
      const hired = await books.dayLabour.list({ ...input, from: input.date, to: input.date });
      const totals = totalDay(await books.attendance.sheet(input), hired);
      return pick(totals, ['present', 'half', 'absent', 'wages', 'heads', 'dayLabour']);
    },
  },
};
