// Each makes a save's input from books that hold one of every kind of record.
import { saveWithConsent } from '../../../src/utils/refusal.js';

/** Saves, saying yes to every warning. */
export const agreed = async (save, input) =>
  (
    await saveWithConsent(
      (confirmed) => save({ ...input, confirmed }),
      () => true,
    )
  ).result;

export const march = (day) => `2026-03-${String(day).padStart(2, '0')}`;

export const adding =
  (typed) =>
  ({ here }) => ({ ...here, ...typed });
export const editing =
  (subject, record, changes) =>
  async ({ books, ids }) => ({ ...(await books[subject].draft({ id: ids[record] })), ...changes });
export const removing = (...records) => records.map((record) => ({ ids }) => ({ id: ids[record] }));

/** A challan of one line, from the line's fields given beside its own. */
export const oneLine = ({
  materialId,
  quantity,
  unit,
  per,
  inverted,
  rate,
  amount,
  gst,
  ...challan
}) => ({
  ...challan,
  lines: [{ materialId, quantity, unit, per, inverted, rate, amount, gst }],
});
