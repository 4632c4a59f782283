import { useEffect, useRef } from 'react';

import { queueAnnouncement } from '../../state/feedback';
import { useAppDispatch } from '../../state/hooks';

/** Has a screen reader speak each `text` after the first. iOS ignores `aria-live`. */
export function useChangeAnnouncement(text: string): void {
  const dispatch = useAppDispatch();
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== previousTextRef.current) dispatch(queueAnnouncement(text));
    previousTextRef.current = text;
  }, [dispatch, text]);
}
