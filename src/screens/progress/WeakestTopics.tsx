import type { ReactNode } from 'react';

import { useContentIndex, useContentSelector } from '../../state/hooks';
import { selectWeakestTopics } from '../../state/progressSelectors';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { SectionHeading } from '../../ui/layout/Headings';
import { ListCard } from '../../ui/lists/ListCard';
import { DOMAIN_ICONS } from '../../ui/theme/domainIcons';
import { useAppTheme } from '../../ui/theme/theme';
import { TopicRow } from './TopicRow';

export function WeakestTopics(): ReactNode {
  const { domainById } = useContentIndex();
  const weakestTopics = useContentSelector(selectWeakestTopics);
  const isIconVisible = useAppTheme().textScale <= 1;
  return (
    <>
      <SectionHeading title="Weakest topics" />
      {weakestTopics.length === 0 && (
        <Card>
          <AppText variant="secondary" color="secondaryText">
            None yet. A topic can show here once you have answered a few of its items and missed
            one. Full mock exams have their own topic scores.
          </AppText>
        </Card>
      )}
      <ListCard>
        {weakestTopics.map((stats) => {
          const { code, domainId } = stats.topic;
          return (
            <TopicRow
              key={code}
              stats={stats}
              leading={isIconVisible && <IconTile icon={DOMAIN_ICONS[domainId]} tone={domainId} />}
              caption={`${domainById[domainId].shortName} · ${stats.correctCount} of ${stats.answerCount} right`}
            />
          );
        })}
      </ListCard>
    </>
  );
}
