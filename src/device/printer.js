import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

const SETUP = {
  // iOS takes margins here. Android takes them from the page's CSS.
  margins: { top: 32, right: 32, bottom: 32, left: 32 },
  // Without this, Android prints at the phone's own text size.
  textZoom: 100,
};

const toPdf = async (html, page) => (await printToFileAsync({ html, ...page, ...SETUP })).uri;

export const printer = {
  // WebKit prints a table's headings once, however many pages it fills.
  repeatsHeadings: Platform.OS === 'android',
  toPdf,
  async print(html, page) {
    const orientation = page.width > page.height ? 'landscape' : 'portrait';
    try {
      await printAsync({ html, ...page, ...SETUP, orientation });
    } catch (error) {
      // This is how iOS reports a closed print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
