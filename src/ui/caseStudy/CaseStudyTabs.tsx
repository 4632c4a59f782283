import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CaseStudy } from '../../core/content/types';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Segment, SegmentTrack } from '../controls/SegmentedControl';
import { ScreenControls } from '../layout/ScreenBars';
import { ScreenBody } from '../layout/ScreenBody';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { Column } from '../Stack';
import { ExhibitView } from './ExhibitView';

/** An exhibit's tab is its index. */
type CaseTab = 'question' | 'brief' | number;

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
    <View
      role="tabpanel"
      collapsable={false}
      aria-hidden={!isVisible}
      style={[styles.panel, !isVisible && styles.hiddenPanel]}
    >
      {children}
    </View>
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

  function renderTab(tab: CaseTab, label: string): ReactNode {
    return (
      <Segment
        key={tab}
        role="tab"
        label={label}
        isSelected={selection.tab === tab}
        onPress={() => selectTab(tab)}
      />
    );
  }

  return (
    <>
      <ScreenControls>
        <SegmentTrack role="tablist">
          <View>{renderTab('question', 'Question')}</View>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.documentTabs}
          >
            {renderTab('brief', 'Brief')}
            {caseStudy.exhibits.map((exhibit, index) => renderTab(index, exhibit.shortTitle))}
          </ScrollView>
        </SegmentTrack>
      </ScreenControls>
      <Column isFlexible>
        <TabPanel isVisible={selection.tab === 'question'}>{children}</TabPanel>
        <TabPanel isVisible={selection.tab === 'brief'}>
          <ScreenBody>
            <Badge label={`Case study · ${caseStudy.industry}`} />
            <AppText role="heading" variant="title">
              {caseStudy.title}
            </AppText>
            <AppText>{caseStudy.scenario}</AppText>
            <ListCard>
              {caseStudy.exhibits.map((exhibit, index) => (
                <ListRow
                  key={index}
                  icon="file-document-outline"
                  title={exhibit.shortTitle}
                  subtitle={exhibit.title}
                  onPress={() => selectTab(index)}
                />
              ))}
            </ListCard>
            <Button
              variant="secondary"
              label="Go to the question"
              onPress={() => selectTab('question')}
            />
          </ScreenBody>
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

const styles = StyleSheet.create({
  documentTabs: { flexGrow: 1 },
  panel: { position: 'absolute', inset: 0, zIndex: 1 },
  hiddenPanel: { opacity: 0, zIndex: 0, pointerEvents: 'none' },
});
