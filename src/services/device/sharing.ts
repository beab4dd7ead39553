import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { Sharing } from '@/services/services';

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
