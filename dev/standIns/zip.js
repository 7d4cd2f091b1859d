import { AsyncZipDeflate, unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { bytesOf } from './files.js';

// The phone zips on another thread. Small pieces, and a worker for large files, come close to that.
const PIECE_BYTES = 2 ** 17;
const WORKER_FROM_BYTES = 2 ** 20;

function entryFor(path, blob) {
  if (path.endsWith('.jpg')) return new ZipPassThrough(path);
  return new (blob.size > WORKER_FROM_BYTES ? AsyncZipDeflate : ZipDeflate)(path, { level: 1 });
}

function checksumOf(bytes) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** The checksums that an archive's directory declares. The phone checks them, and fflate does not. */
function declaredChecksums(bytes) {
  const view = new DataView(bytes.buffer);
  let end = bytes.length - 22;
  while (view.getUint32(end, true) !== 0x06054b50) end -= 1;
  let at = view.getUint32(end + 16, true);
  return Array.from({ length: view.getUint16(end + 10, true) }, () => {
    const checksum = view.getUint32(at + 16, true);
    at += [28, 30, 32].reduce((length, offset) => length + view.getUint16(at + offset, true), 46);
    return checksum;
  });
}

/** Real zip files, over the files stand-in. */
export const createZip = (files) => ({
  async pack(folder, target) {
    const pieces = [];
    const archive = new Zip();
    const finished = new Promise((resolve, reject) => {
      archive.ondata = (error, piece, isLast) => {
        if (error) return reject(error);
        pieces.push(new Blob([piece]));
        if (isLast) resolve();
      };
    });
    for (const path of await files.walk(folder)) {
      const blob = await files.read(`${folder}/${path}`);
      const entry = entryFor(path, blob);
      archive.add(entry);
      for (let at = 0; at <= blob.size; at += PIECE_BYTES) {
        entry.push(await bytesOf(blob.slice(at, at + PIECE_BYTES)), at + PIECE_BYTES > blob.size);
      }
    }
    archive.end();
    await finished;
    await files.write(target, new Blob(pieces));
  },

  async list(archive) {
    const entries = [];
    const filter = ({ name, originalSize }) => !entries.push({ path: name, size: originalSize });
    unzipSync(await bytesOf(await files.read(archive)), { filter });
    return entries;
  },

  async unpack(archive, folder) {
    const bytes = await bytesOf(await files.read(archive));
    const checksums = declaredChecksums(bytes);
    for (const [path, content] of Object.entries(unzipSync(bytes))) {
      if (!checksums.includes(checksumOf(content))) throw new Error(`Wrong checksum: ${path}`);
      const uri = `${folder}/${path}`;
      await files.makeFolder(uri.slice(0, uri.lastIndexOf('/')));
      if (!path.endsWith('/')) await files.write(uri, new Blob([content]));
    }
  },
});
