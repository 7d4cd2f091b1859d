import { unzipSync, ZipPassThrough, zipSync } from 'fflate';
import { bytesOf } from './files.js';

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

/** `sources` gives each entry's address by its path in the zip. */
async function writeZip(files, sources, target) {
  const entries = {};
  for (const [path, uri] of sources)
    entries[path] = [
      await bytesOf(await files.read(uri)),
      { level: path.endsWith('.jpg') ? 0 : 1 },
    ];
  await files.write(target, new Blob([zipSync(entries)]));
}

/** Real zip files, over the files stand-in. */
export const createZip = (files) => ({
  async pack(folder, target) {
    const sources = (await files.walk(folder)).map((path) => [path, `${folder}/${path}`]);
    await writeZip(files, sources, target);
  },

  async packFiles(uris, target) {
    const sources = uris.map((uri) => [uri.split('/').at(-1), uri]);
    await writeZip(files, sources, target);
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
      const uri = [folder, ...path.split('/').map(encodeURIComponent)].join('/');
      await files.makeFolder(uri.slice(0, uri.lastIndexOf('/')));
      if (!path.endsWith('/')) await files.write(uri, new Blob([content]));
    }
  },
});
