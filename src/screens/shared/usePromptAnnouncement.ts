import { useEffect } from 'react';

import { getItemPrompt, type ContentItem } from '../../core/content/contentItem';
import { queueAnnouncement } from '../../state/feedback';
import { useAppDispatch } from '../../state/hooks';

/** Has a screen reader speak the prompt of each new `item`, because its focus stays in the footer. */
export function usePromptAnnouncement(item: ContentItem | undefined): void {
  const dispatch = useAppDispatch();
  const prompt = item && getItemPrompt(item);
  useEffect(() => {
    if (prompt !== undefined) dispatch(queueAnnouncement(prompt));
  }, [dispatch, prompt]);
}
