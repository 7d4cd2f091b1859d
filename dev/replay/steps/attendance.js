import { totalDay } from '../../../src/services/attendance/marks.js';
import { pick } from '../pick.js';

export const attendance = {
  records: {
    worker: { subject: 'workers' },
    rates: { subject: 'rates', madeBy: 'change' },
  },
  actions: {
    mark: (books, input) => books.attendance.mark(input),
    overtime: (books, input) => books.attendance.mark(input),
    clear: (books, input) => books.attendance.clear(input),
    markAll: (books, input) => books.attendance.markAll(input),
  },
  questions: {
    day: async (books, input) =>
      pick(totalDay(await books.attendance.sheet(input)), ['present', 'half', 'absent', 'wages']),
  },
};
