import type { ReactNode } from 'react';

import { PageTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { BackHeader } from './BackHeader';

interface PageProps {
  title: string;
  description?: string;
  children: ReactNode;
  footer?: ReactNode;
}

/** A pushed screen with Back, a large title, scrolling content and an optional fixed footer. */
export function Page({ title, description, children, footer }: PageProps): ReactNode {
  return (
    <Screen>
      <BackHeader />
      <ScreenBody>
        <PageTitle title={title} description={description} />
        {children}
      </ScreenBody>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}
