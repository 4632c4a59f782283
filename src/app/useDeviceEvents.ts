import { useEffect } from 'react';

import { SECOND_MS } from '../core/time';
import { selectIsExamClockRunning } from '../state/exam/examSelectors';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { connectServices, refreshTime } from '../state/lifecycle';

/** Dispatches store results, foreground changes and, during an exam, one clock tick per second. */
export function useDeviceEvents(): void {
  const dispatch = useAppDispatch();
  const isExamClockRunning = useAppSelector(selectIsExamClockRunning);

  useEffect(() => dispatch(connectServices()), [dispatch]);

  useEffect(() => {
    if (!isExamClockRunning) return undefined;
    const timer = setInterval(() => dispatch(refreshTime()), SECOND_MS);
    return () => clearInterval(timer);
  }, [dispatch, isExamClockRunning]);
}
