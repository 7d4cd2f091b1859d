import sanitize from 'sanitize-filename';
import { tidy } from '../utils/text.js';
import { emptyFolder, foldersOf } from './folders.js';
import { printout } from './printout.js';

const A4 = { short: 595, long: 842 };
// A file name takes 255 bytes, and a character takes up to four.
const LONGEST_NAME = 60;

export function fileName(title, extension) {
  const safe = sanitize(title.replace(/[%#[\]^{}`]/g, ' '), { replacement: '-' });
  return `${tidy([...safe].slice(0, LONGEST_NAME).join(''))}.${extension}`;
}

const pageOf = ({ landscape }) =>
  landscape ? { width: A4.long, height: A4.short } : { width: A4.short, height: A4.long };

/** Hands documents to the printer or the share sheet. */
export function createOutbox({ files, printer, sharing, zip }, settings) {
  const { outbox } = foldersOf(files);
  const htmlOf = (document) => printout(document, settings.get(), printer);

  // The last file stays until the next is made: the app it went to may still be reading it.
  async function send(name, mimeType, make) {
    await emptyFolder(files, outbox);
    const uri = `${outbox}/${encodeURI(name)}`;
    await make(uri);
    await sharing.shareFile(uri, mimeType);
  }

  return {
    print: (document) => printer.print(htmlOf(document), pageOf(document)),
    sharePdf: (document) =>
      send(fileName(document.title, 'pdf'), 'application/pdf', async (uri) =>
        files.move(await printer.toPdf(htmlOf(document), pageOf(document)), uri),
      ),
    /** `write(append)` fills the files that go into the zip. */
    shareTables: (title, write) =>
      send(fileName(title, 'zip'), 'application/zip', async (uri) => {
        const folder = `${outbox}/tables`;
        await files.makeFolder(folder);
        await write((name, text) => files.appendText(`${folder}/${name}`, text));
        await zip.pack(folder, uri);
      }),
    shareText: (text) => sharing.shareText(text),
  };
}
