import { adding, editing, removing } from './inputs.js';

export async function addRecords({ books, on, ids, steelId }) {
  const [concrete] = await books.workTypes.list();
  ids.concrete = concrete.id;
  ids.work = await on(4, books.works.save, { name: 'Slab', typeId: concrete.id, size: '4' });
  ids.plannedWork = await on(4, books.works.save, { name: 'Parapet' });
  ids.misspeltWork = await on(4, books.works.save, { name: 'Lintle' });
  await on(4, books.works.save, { name: 'Lintel' });
  ids.workType = await books.workTypes.save({
    name: 'Grill',
    unit: 'sqft',
    lines: { [steelId]: { quantity: '2' } },
  });
  ids.use = await on(4, books.consumption.save, { quantity: '40', workId: ids.work });
  ids.waste = await on(4, books.consumption.save, { quantity: '3', wasted: true });
}

export const INPUTS = {
  'consumption.save': [
    adding({ quantity: '1', workName: 'Stairs' }),
    editing('consumption', 'use', { quantity: '41' }),
  ],
  'consumption.saveAll': [
    ({ here }) => ({ ...here, workName: 'slab', lines: { [here.materialId]: { quantity: '1' } } }),
  ],
  'works.save': [
    adding({ name: 'Porch', unit: 'sqft', bySides: true, length: '10', breadth: '12' }),
    editing('works', 'work', { size: '3' }),
    editing('works', 'misspeltWork', { name: 'Lintel' }),
  ],
  'works.remove': removing('plannedWork'),
  'workTypes.save': [
    adding({ name: 'Flooring', unit: 'sqm' }),
    async ({ books, ids, here, steelId }) => ({
      ...(await books.workTypes.draft({ id: ids.concrete })),
      lines: { [here.materialId]: { quantity: '7.5' }, [steelId]: { quantity: '80' } },
    }),
  ],
  'workTypes.remove': removing('workType'),
};
