import { behaviourOf } from './behaviour.js';

function failIfSet() {
  if (behaviourOf('output') === 'failing') throw new Error('The system did not take the document');
}

function download(blob, name) {
  failIfSet();
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: name,
  }).click();
}

export const createPrinter = (files) => ({
  repeatsHeadings: true,
  async print(html) {
    failIfSet();
    document.getElementById('printed')?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'printed',
      srcdoc: html,
      hidden: true,
    });
    frame.onload = () => frame.contentWindow.print();
    document.body.append(frame);
  },
  async toPdf(html) {
    const uri = `${files.cache}/${crypto.randomUUID()}.pdf`;
    await files.write(uri, new Blob([html], { type: 'text/html' }));
    return uri;
  },
});

/** Sharing downloads the file. A page cannot make a PDF, so it downloads the HTML that a phone would print. */
export const createSharing = (files) => ({
  shareFile: async (uri) =>
    download(
      await files.read(uri),
      decodeURI(uri.split('/').at(-1)).replace(/\.pdf$/, '.pdf.html'),
    ),
  shareText: async (text) => download(new Blob([text]), 'message.txt'),
});
