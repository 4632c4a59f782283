import { Dimensions } from 'react-native';

import type { TextScaleService } from '../services/TextScaleService';

export const dimensionsTextScaleService: TextScaleService = {
  getTextScale: () => Dimensions.get('window').fontScale,
  subscribeToTextScale(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
