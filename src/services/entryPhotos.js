// Which photos an entry has. Its `owner` is `{ challanId }`, `{ khataEntryId }` or `{ expenseId }`.
import { refuse } from '../utils/refusal.js';

export const MOST_PHOTOS = 4;

const ownedBy = (owner) => Object.keys(owner).map((column) => `${column} = :${column}`)[0];

export const photosOf = async (tx, owner) =>
  (await tx.all(`SELECT name FROM photos WHERE ${ownedBy(owner)} ORDER BY rowid`, owner)).map(
    ({ name }) => name,
  );

export async function setPhotos(tx, owner, names = []) {
  if (names.length > MOST_PHOTOS) refuse(`An entry takes at most ${MOST_PHOTOS} photos`, 'photos');
  if (String(names) === String(await photosOf(tx, owner))) return;
  await tx.run(`DELETE FROM photos WHERE ${ownedBy(owner)}`, owner);
  await tx.insertMany(
    'photos',
    names.map((name) => ({ ...owner, name })),
  );
}
