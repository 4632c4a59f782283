import type { ReactNode } from 'react';

import type { ContentItem } from '../../core/content/contentItem';
import { useAppDispatch } from '../../state/hooks';
import { reportProblem } from '../../state/problemReport';
import { IconButton } from '../../ui/IconButton';
import { TextButton } from '../../ui/TextButton';
import { useGuardedHandler } from './useGuardedHandler';

export function ReportProblemButton({
  item,
  isCompact = false,
}: {
  item: ContentItem;
  isCompact?: boolean;
}): ReactNode {
  const dispatch = useAppDispatch();
  const openReport = useGuardedHandler(() => void dispatch(reportProblem(item)));
  const Control = isCompact ? IconButton : TextButton;
  return (
    <Control
      icon="message-alert-outline"
      label="Report a problem"
      color="secondaryText"
      onPress={openReport}
    />
  );
}
