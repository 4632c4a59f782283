import { getItemPrompt, type ContentItem } from '../core/content/contentItem';
import { showToast } from './feedback';
import type { AppThunk } from './types';

/** Opens the share sheet with a report about `item`. The user decides whether and where to send it. */
export function reportProblem(item: ContentItem): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { share, contentIndex }) => {
    const message = [
      'Problem report for Quality Auditor Exam Study',
      "Send this to the support contact on the app's store page.",
      `Item: ${item.id}`,
      `Content version: ${contentIndex.pack.version}`,
      `Prompt: ${getItemPrompt(item)}`,
      '',
      'What is wrong:',
    ].join('\n');
    if ((await share.shareText(message)) === 'failed')
      dispatch(showToast('error', 'Could not open sharing'));
  };
}
