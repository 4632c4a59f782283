import { toast } from 'burnt';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { FeedbackService } from '../services/FeedbackService';

const HAPTIC_PLAYERS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};
const TOAST_PRESETS = { success: 'done', error: 'error', info: 'none' } as const;
const TOAST_DURATION_SECONDS = 3;

export const nativeFeedbackService: FeedbackService = {
  playHaptic(kind) {
    HAPTIC_PLAYERS[kind]().catch((error: unknown) => {
      console.warn(`playHaptic failed for kind "${kind}"`, error);
    });
  },
  showToast: (kind, title) =>
    void toast({ title, preset: TOAST_PRESETS[kind], duration: TOAST_DURATION_SECONDS }),
  announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
  queueAnnouncement: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
