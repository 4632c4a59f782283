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
  playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
  showToast: (kind, title) =>
    void toast({ title, preset: TOAST_PRESETS[kind], duration: TOAST_DURATION_SECONDS }),
  announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
};
