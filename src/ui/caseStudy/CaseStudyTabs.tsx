import { useState, type ReactNode } from 'react';

import type { CaseStudy } from '../../core/content/types';
import { Button } from '../Button';
import { Layer } from '../layout/Layer';
import { ScreenControls, ScreenFooter } from '../layout/ScreenBars';
import { ScreenBody } from '../layout/ScreenBody';
import { Column } from '../Stack';
import { CaseBrief } from './CaseBrief';
import { CaseTabBar, type CaseTab } from './CaseTabBar';
import { ExhibitView } from './ExhibitView';

interface CaseStudyTabsProps {
  caseStudy: CaseStudy;
  questionId: string;
  /** The tab that shows until the user picks one for this `questionId`. */
  initialTab: 'question' | 'brief';
  /** The question. */
  children: ReactNode;
}

/** Mounts `children` when first shown and keeps them laid out, so that their scroll position survives. */
function TabPanel({ isVisible, children }: { isVisible: boolean; children: ReactNode }): ReactNode {
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible && !wasVisible) setWasVisible(true);
  if (!wasVisible) return null;
  return (
    <Layer role="tabpanel" isVisible={isVisible}>
      {children}
    </Layer>
  );
}

export function CaseStudyTabs({
  caseStudy,
  questionId,
  initialTab,
  children,
}: CaseStudyTabsProps): ReactNode {
  const [selection, setSelection] = useState<{ questionId: string; tab: CaseTab }>({
    questionId,
    tab: initialTab,
  });
  if (selection.questionId !== questionId) setSelection({ questionId, tab: initialTab });

  function selectTab(tab: CaseTab): void {
    setSelection({ questionId, tab });
  }

  return (
    <>
      <ScreenControls>
        <CaseTabBar
          exhibits={caseStudy.exhibits}
          selectedTab={selection.tab}
          onSelect={selectTab}
        />
      </ScreenControls>
      <Column isFlexible>
        <TabPanel isVisible={selection.tab === 'question'}>{children}</TabPanel>
        <TabPanel isVisible={selection.tab === 'brief'}>
          <CaseBrief caseStudy={caseStudy} onOpenExhibit={selectTab} />
          {initialTab === 'brief' && (
            <ScreenFooter>
              <Button
                variant="secondary"
                label="Go to the question"
                onPress={() => selectTab('question')}
              />
            </ScreenFooter>
          )}
        </TabPanel>
        {caseStudy.exhibits.map((exhibit, index) => (
          <TabPanel key={index} isVisible={selection.tab === index}>
            <ScreenBody>
              <ExhibitView exhibit={exhibit} />
            </ScreenBody>
          </TabPanel>
        ))}
      </Column>
    </>
  );
}
