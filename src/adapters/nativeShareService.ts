import { Share } from 'react-native';

import type { ShareService } from '../services/ShareService';

export const nativeShareService: ShareService = {
  async shareText(message) {
    try {
      await Share.share({ message });
      return 'closed';
    } catch {
      return 'failed';
    }
  },
};
