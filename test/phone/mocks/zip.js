// react-native-zip-archive, making real zips in the mock file system. It takes only plain paths.
function mockZipArchive() {
  const { File, Paths } = require('expo-file-system');
  const { readDirectoryAsync } = require('expo-file-system/legacy');
  const { unzipSync, zipSync } = require('fflate');

  function uriOf(path) {
    if (!path.startsWith('/')) throw new Error(`File or folder does not exist: ${path}`);
    return `file://${encodeURI(path)}`;
  }
  const read = (path) => new File(uriOf(path)).bytesSync();

  async function entriesAt(path, name) {
    if (!Paths.info(uriOf(path)).isDirectory) return [[name, read(path)]];
    const children = await readDirectoryAsync(uriOf(path));
    const below = children.map((child) => entriesAt(`${path}/${child}`, `${name}/${child}`));
    return [[`${name}/`, new Uint8Array()], ...(await Promise.all(below)).flat()];
  }

  return {
    BEST_SPEED: 1,
    zip: jest.fn(async (source, target) => {
      const paths = Array.isArray(source)
        ? source
        : (await readDirectoryAsync(uriOf(source))).map((name) => `${source}/${name}`);
      const entries = await Promise.all(
        paths.map((path) => entriesAt(path, path.split('/').at(-1))),
      );
      new File(uriOf(target)).write(zipSync(Object.fromEntries(entries.flat()), { level: 1 }));
    }),
    listContents: async (archive) =>
      Object.entries(unzipSync(read(archive))).map(([path, { length }]) => ({
        path,
        size: length,
      })),
    unzip: jest.fn(async (archive, folder) => {
      for (const [path, bytes] of Object.entries(unzipSync(read(archive)))) {
        if (path.endsWith('/')) continue;
        const file = new File(uriOf(`${folder}/${path}`));
        file.create({ intermediates: true });
        file.write(bytes);
      }
    }),
  };
}

jest.mock('react-native-zip-archive', () => mockZipArchive());
