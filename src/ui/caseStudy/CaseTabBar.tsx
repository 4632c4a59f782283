import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exhibit } from '../../core/content/types';
import { Segment, SegmentTrack } from '../controls/SegmentedControl';
import { useAppTheme } from '../theme/theme';
import { ScrollingTabs } from './ScrollingTabs';

/** An exhibit's tab is its index. */
export type CaseTab = 'question' | 'brief' | number;

interface LabeledTab {
  tab: CaseTab;
  label: string;
}

interface CaseTabBarProps {
  exhibits: Exhibit[];
  selectedTab: CaseTab;
  onSelect: (tab: CaseTab) => void;
}

/** The Question tab is fixed, and the document tabs scroll beside it. */
export function CaseTabBar({ exhibits, selectedTab, onSelect }: CaseTabBarProps): ReactNode {
  const { palette } = useAppTheme();
  const documentTabs: LabeledTab[] = [
    { tab: 'brief', label: 'Brief' },
    ...exhibits.map(({ shortTitle }, index) => ({ tab: index, label: shortTitle })),
  ];

  function renderTab({ tab, label }: LabeledTab): ReactNode {
    return (
      <Segment
        role="tab"
        label={label}
        isSelected={tab === selectedTab}
        onPress={() => onSelect(tab)}
      />
    );
  }

  return (
    <SegmentTrack role="tablist">
      <View style={[styles.fixedTab, { borderColor: palette.background }]}>
        {renderTab({ tab: 'question', label: 'Question' })}
      </View>
      <ScrollingTabs
        tabs={documentTabs.map(renderTab)}
        selectedIndex={documentTabs.findIndex(({ tab }) => tab === selectedTab)}
      />
    </SegmentTrack>
  );
}

const styles = StyleSheet.create({
  fixedTab: { borderRightWidth: 2 },
});
