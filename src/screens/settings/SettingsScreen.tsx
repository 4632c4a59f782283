import type { ReactNode } from 'react';

import { TabTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { PremiumSection } from './PremiumSection';
import { StudyPlanSection } from './StudyPlanSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen hasTabBar>
      <ScreenBody>
        <TabTitle title="Settings" />
        <PremiumSection />
        <StudyPlanSection />
        <AppearanceSection />
        <DataSection />
        <AboutSection />
      </ScreenBody>
    </Screen>
  );
}
