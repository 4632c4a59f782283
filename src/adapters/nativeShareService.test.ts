import { Share } from 'react-native';

import { nativeShareService } from './nativeShareService';

test('passes the message to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await nativeShareService.shareText('Problem with Q017');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Problem with Q017' });
});

test('returns closed when the share sheet is dismissed', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  expect(await nativeShareService.shareText('Message')).toBe('closed');
});

test('returns failed when the share sheet does not open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Missing activity'));

  expect(await nativeShareService.shareText('Message')).toBe('failed');
});
