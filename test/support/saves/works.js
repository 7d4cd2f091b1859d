import { adding, editing } from './inputs.js';

export async function addRecords({ books, on, ids }) {
  ids.use = await on(4, books.consumption.save, { quantity: '40', purpose: 'Slab' });
  ids.waste = await on(4, books.consumption.save, { quantity: '3', wasted: true });
}

export const INPUTS = {
  'consumption.save': [
    adding({ quantity: '1' }),
    editing('consumption', 'use', { quantity: '41' }),
  ],
};
