import type { ReactNode } from 'react';

import { TabTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenControls } from '../../ui/layout/ScreenBars';
import { ReferenceBrowser } from './ReferenceBrowser';

export function ReferenceScreen(): ReactNode {
  return (
    <Screen hasTabBar>
      <ScreenControls>
        <TabTitle title="Reference" />
      </ScreenControls>
      <ReferenceBrowser domainFilter="all" />
    </Screen>
  );
}
