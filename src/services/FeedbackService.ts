export type HapticKind = 'success' | 'error' | 'selection';
export type ToastKind = 'success' | 'error' | 'info';

export interface FeedbackService {
  playHaptic: (kind: HapticKind) => void;
  showToast: (kind: ToastKind, title: string) => void;
  /** Speaks `message` when a screen reader is active. */
  announceMessage: (message: string) => void;
  /** Like `announceMessage`, but waits for the current speech to end. */
  queueAnnouncement: (message: string) => void;
}
