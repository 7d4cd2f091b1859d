import { printAsync, printToFileAsync } from 'expo-print';

// iOS takes margins here. Android takes them from the page's CSS.
const MARGINS = { top: 32, right: 32, bottom: 32, left: 32 };

const toPdf = async (html, page) =>
  (await printToFileAsync({ html, ...page, margins: MARGINS })).uri;

export const printer = {
  toPdf,
  async print(html, page) {
    const orientation = page.width > page.height ? 'landscape' : 'portrait';
    try {
      await printAsync({ html, ...page, margins: MARGINS, orientation });
    } catch (error) {
      // This is how iOS reports a closed print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
