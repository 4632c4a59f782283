import type { HapticKind, ToastKind } from '../services/FeedbackService';
import { selectSettings } from './settings';
import type { AppThunk } from './types';

/** Plays the haptic, unless the user turned haptics off, and announces `message` to a screen reader. */
export function giveFeedback(hapticKind: HapticKind, message: string): AppThunk {
  return (_dispatch, getState, { feedback }) => {
    if (selectSettings(getState()).areHapticsEnabled) feedback.playHaptic(hapticKind);
    feedback.announceMessage(message);
  };
}

export function showToast(kind: ToastKind, title: string): AppThunk {
  return (_dispatch, _getState, { feedback }) => {
    feedback.showToast(kind, title);
    feedback.announceMessage(title);
  };
}

export function queueAnnouncement(message: string): AppThunk {
  return (_dispatch, _getState, { feedback }) => feedback.queueAnnouncement(message);
}
