import { Dimensions } from 'react-native';

import { dimensionsTextScaleService } from './dimensionsTextScaleService';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

test('returns the font scale of the window', () => {
  setFontScale(1.5);

  expect(dimensionsTextScaleService.getTextScale()).toBe(1.5);
});

test('calls the listener for each change until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = dimensionsTextScaleService.subscribeToTextScale(listener);

  setFontScale(1.2);
  unsubscribe();
  setFontScale(1.4);

  expect(listener).toHaveBeenCalledTimes(1);
});
