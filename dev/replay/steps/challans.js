import { paidNowOf } from '../../../src/services/khata/paidNow.js';
import { pick } from '../pick.js';

const LINE_FIELDS = ['materialId', 'quantity', 'unit', 'unitName', 'per', 'rate', 'amount', 'gst'];

const given = (input, ...names) => names.filter((name) => name in input);
const hasAny = (input, ...names) => given(input, ...names).length > 0;
const lineIn = (input) => pick(input, given(input, ...LINE_FIELDS));

/** In a `deliver` step, `total` is the amount of its one line. */
const totalAsAmount = ({ total, ...input }) =>
  total === undefined ? input : { ...input, amount: total };

// A step lists its lines anew, with no ids. These say which saved line each one is, surest first.
const LIKENESSES = [
  (line, saved) =>
    line.materialId === saved.materialId && line.at === saved.at && line.of === saved.of,
  (line, saved) => line.materialId === saved.materialId && line.quantity === saved.quantity,
  (line, saved) => line.materialId === saved.materialId,
  (line, saved) => line.at === saved.at,
];

function withSavedIds(lines, savedLines) {
  const traitsOf = ({ id, materialId, quantity }, at, { length }) => ({
    id,
    materialId,
    quantity: String(quantity).replaceAll(',', ''),
    at,
    of: length,
  });
  const wanted = lines.map(traitsOf);
  const free = new Set(savedLines.map(traitsOf));
  for (const isLike of LIKENESSES) {
    for (const line of wanted.filter(({ id }) => !id)) {
      const match = [...free].find((saved) => isLike(line, saved));
      free.delete(match);
      line.id = match?.id;
    }
  }
  return lines.map((line, at) => ({ ...line, id: wanted[at].id }));
}

function withFirstLineChanged([first, ...others], input) {
  const emptied = {
    ...(hasAny(input, 'quantity', 'rate') && { amount: '' }),
    ...(hasAny(input, 'per') && { inverted: false }),
  };
  return [{ ...first, ...emptied, ...lineIn(input) }, ...others];
}

async function save(books, input, labels) {
  const challanId = await books.challans.save(input);
  const payment = input.paidAs && (await books.read(paidNowOf, { challanId }));
  if (payment) labels.set(input.paidAs, payment.id, 'payment');
  return challanId;
}

const changed = (draft, input) => ({
  ...draft,
  ...(hasAny(input, 'quantity', 'rate', 'lines', 'charges') && { total: '' }),
  ...(input.supplierId && { source: 'supplier' }),
  ...input,
  lines: input.lines
    ? withSavedIds(input.lines, draft.lines)
    : withFirstLineChanged(draft.lines, input),
});

export const challans = {
  records: {
    challan: {
      subject: 'challans',
      add: save,
      edit: async (books, input, labels) =>
        save(books, changed(await books.challans.draft(input), input), labels),
    },
    deliver: {
      subject: 'challans',
      add(books, step, labels) {
        const input = totalAsAmount(step);
        return save(books, { ...input, lines: [lineIn(input)] }, labels);
      },
      async edit(books, step, labels) {
        const draft = await books.challans.draft(step);
        const hasOneLine = !step.lines && draft.lines.length === 1;
        return save(books, changed(draft, hasOneLine ? totalAsAmount(step) : step), labels);
      },
    },
  },
  questions: { challan: (books, input) => books.challans.figures(input) },
};
