import type { ReactNode } from 'react';

import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/layout/ScreenBars';
import { Column } from '../../ui/Stack';
import { useAppNavigation } from '../navigation';

interface BackHeaderProps {
  title?: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  /** The trailing controls. */
  children?: ReactNode;
}

export function BackHeader({ title, isModal = false, children }: BackHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Column isFlexible>
        {title !== undefined && (
          <AppText role="heading" variant="button">
            {title}
          </AppText>
        )}
      </Column>
      {children}
    </ScreenHeader>
  );
}
