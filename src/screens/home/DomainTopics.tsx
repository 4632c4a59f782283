import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DomainId } from '../../core/content/types';
import { useContentSelector } from '../../state/hooks';
import { selectTopicStats } from '../../state/progressSelectors';
import { ProgressBar } from '../../ui/indicators/ProgressBar';
import { SectionHeading } from '../../ui/layout/Headings';
import { ListCard } from '../../ui/lists/ListCard';
import { TopicRow } from '../progress/TopicRow';

export function DomainTopics({ domainId }: { domainId: DomainId }): ReactNode {
  const topicStats = useContentSelector(selectTopicStats).filter(
    ({ topic }) => topic.domainId === domainId,
  );
  return (
    <>
      <SectionHeading title="Topics" caption="Items seen and accuracy" />
      <ListCard>
        {topicStats.map((stats) => {
          const seenCount = stats.masteredCount + stats.learningCount;
          return (
            <TopicRow
              key={stats.topic.code}
              stats={stats}
              caption={`${seenCount} of ${stats.itemCount} seen`}
            >
              <View style={styles.coverageBar}>
                <ProgressBar part={seenCount} total={stats.itemCount} tone={domainId} />
              </View>
            </TopicRow>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ coverageBar: { width: 88 } });
