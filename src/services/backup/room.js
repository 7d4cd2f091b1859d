import { formatBytes, sumOf } from '../../utils/numbers.js';
import { Refusal } from '../../utils/refusal.js';
import { foldersOf } from '../folders.js';
import { absentFrom, installPhotos, weigh } from './photoFiles.js';
import { leastNeededFirst } from './retention.js';

export class NoRoom extends Refusal {
  constructor(needed, free) {
    super(
      `It needs ${formatBytes(needed)} of free space, and the phone has ${formatBytes(free)}. Free some space, or delete an old backup.`,
    );
  }
}

async function lastGoodOf(zip, backups) {
  for (const backup of backups) if (await zip.list(backup.uri).catch(() => null)) return backup;
  return backups[0];
}

/**
 * Sees that `bytes` are free, and returns how many backups went for that. None goes unless that is
 * enough and `agree(backups)` says so. The last good one never goes, nor the one at `spare`.
 */
export async function makeRoom({ device, shelves, workspace }, bytes, { agree, spare } = {}) {
  const { files, zip } = device;
  if (bytes <= (await files.freeSpace())) return 0;
  await workspace.clearLeftovers();
  await files.removeFolder(foldersOf(files).sent);
  const free = await files.freeSpace();
  if (bytes <= free) return 0;

  const backups = await shelves.list('backups');
  const lastGood = await lastGoodOf(zip, backups);
  const going = [];
  const isEnough = () => bytes <= free + sumOf(going, 'size');
  for (const backup of leastNeededFirst(backups))
    if (!isEnough() && backup !== lastGood && backup.uri !== spare) going.push(backup);
  if (!isEnough() || !(await agree?.(going))) throw new NoRoom(bytes, free);
  await shelves.remove(going);
  return going.length;
}

/** `installPhotos`, refused before the first one if they would not all fit. */
export async function installIfRoom(context, photos, folder, work) {
  const { files } = context.device;
  const toCopy = [...photos].filter(([, uri]) => !uri.startsWith(`${work}/`));
  await makeRoom(context, await weigh(files, await absentFrom(files, folder, toCopy)));
  await installPhotos(files, photos, folder, work);
}
