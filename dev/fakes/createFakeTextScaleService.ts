import type { TextScaleService } from '../../src/services/TextScaleService';

interface FakeTextScaleService extends TextScaleService {
  setTextScale: (textScale: number) => void;
}

export function createFakeTextScaleService(initialTextScale: number): FakeTextScaleService {
  const listeners = new Set<() => void>();
  let currentTextScale = initialTextScale;
  return {
    getTextScale: () => currentTextScale,
    subscribeToTextScale(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setTextScale(textScale) {
      currentTextScale = textScale;
      listeners.forEach((listener) => listener());
    },
  };
}
