import { toast } from 'burnt';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { nativeFeedbackService } from './nativeFeedbackService';

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['success', NotificationFeedbackType.Success],
  ['error', NotificationFeedbackType.Error],
])('plays the %s haptic', (kind, feedbackType) => {
  nativeFeedbackService.playHaptic(kind);

  expect(notificationAsync).toHaveBeenCalledWith(feedbackType);
});

test('plays the selection haptic', () => {
  nativeFeedbackService.playHaptic('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('logs a failed haptic instead of leaving its rejection unhandled', async () => {
  const error = new Error('Haptics are unavailable');
  jest.mocked(selectionAsync).mockRejectedValueOnce(error);
  const warnSpy = jest.spyOn(console, 'warn').mockReturnValueOnce(undefined);

  nativeFeedbackService.playHaptic('selection');
  await Promise.resolve();

  expect(warnSpy).toHaveBeenCalledWith('playHaptic failed for kind "selection"', error);
});

test.each([
  ['success', 'done'],
  ['error', 'error'],
  ['info', 'none'],
])('shows a toast of kind %s with the preset %s', (kind, preset) => {
  nativeFeedbackService.showToast(kind, 'Title');

  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Title', preset }));
});

test('announces a message to the screen reader', () => {
  nativeFeedbackService.announceMessage('Correct.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Correct.');
});
