import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  shareText: (message) => Share.share({ message }),
};
