import { ONE_UNIT } from '../../../src/utils/quantity.js';
import { refuse } from '../../../src/utils/refusal.js';
import { nameKeyOf } from '../../../src/utils/text.js';
import { pick } from '../pick.js';

const NO_LINE = { used: 0, expected: null, excess: 0, value: 0, flagged: false };

/** A step names its type, where the form picks one from a list. */
async function withTypeId(books, { type, ...input }) {
  if (type === undefined) return input;
  if (!type) return { ...input, typeId: null };
  const found = (await books.workTypes.list()).find(({ nameKey }) => nameKey === nameKeyOf(type));
  return { ...input, typeId: found?.id ?? refuse('Choose one from the list') };
}

export const works = {
  records: {
    consume: { subject: 'consumption', removedBy: 'stock' },
    work: {
      subject: 'works',
      add: async (books, input) => books.works.save(await withTypeId(books, input)),
      edit: async (books, input) =>
        books.works.save({
          ...(await books.works.draft({ id: input.id })),
          ...(await withTypeId(books, input)),
        }),
    },
  },
  questions: {
    async work(books, { id, materialId }) {
      const { lines } = await books.works.figures({ id });
      const line = lines.find(({ material }) => material.id === materialId) ?? NO_LINE;
      return {
        ...pick(
          line,
          ['used', 'expected', 'excess'],
          (quantity) => quantity && quantity / ONE_UNIT,
        ),
        ...pick(line, ['value', 'flagged']),
      };
    },
  },
};
