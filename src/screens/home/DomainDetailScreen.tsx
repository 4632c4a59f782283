import type { ReactNode } from 'react';

import { filterAccessible } from '../../core/access';
import { filterByDomain } from '../../core/content/contentIndex';
import { formatCount, formatPercent } from '../../core/format';
import { listStudyPool, type StudyMode } from '../../core/selection/studyPool';
import { useContentSelector } from '../../state/hooks';
import { selectDomainStats, selectStudyContext } from '../../state/study/studySelectors';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { ProgressRing } from '../../ui/indicators/ProgressRing';
import { StatsCard } from '../../ui/indicators/StatsCard';
import { SectionHeading } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { Column, Row } from '../../ui/Stack';
import { DOMAIN_ICONS } from '../../ui/theme/domainIcons';
import { useAppTheme } from '../../ui/theme/theme';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { BackHeader } from '../shared/BackHeader';
import { STUDY_MODE_DETAILS } from '../shared/studyModes';
import { StudyModeList } from '../study/StudyModeList';
import { DomainTopics } from './DomainTopics';

/** A longer name would take more than two lines of display type beside the ring. */
const MAX_DISPLAY_NAME_LENGTH = 30;

export function DomainDetailScreen({ route }: ScreenProps<'DomainDetail'>): ReactNode {
  const { domainId } = route.params;
  const navigation = useAppNavigation();
  const { hasLargeText } = useAppTheme();
  const context = useContentSelector(selectStudyContext);
  const stats = useContentSelector(selectDomainStats).find(({ domain }) => domain.id === domainId);
  if (!stats) return null;

  function describeMode(mode: StudyMode): string {
    const pool = listStudyPool(context, mode, domainId);
    const freeCount = filterAccessible(pool, context.isPremium).length;
    const countText = formatCount(pool.length, STUDY_MODE_DETAILS[mode].itemNoun);
    return freeCount < pool.length ? `${countText} · ${freeCount} free` : countText;
  }

  const { domain, itemCount, masteredCount, learningCount, answerCount, correctCount } = stats;
  const { terms, metrics } = context.contentIndex;
  const entryCount = filterByDomain([...terms, ...metrics], domainId).length;
  const HeaderLayout = hasLargeText ? Column : Row;
  return (
    <Screen>
      <BackHeader />
      <ScreenBody>
        <HeaderLayout gap="md">
          <Column isFlexible={!hasLargeText} gap="sm">
            <Badge
              tone={domainId}
              icon={DOMAIN_ICONS[domainId]}
              label={`${formatPercent(domain.weight, 1)} of exam`}
            />
            <AppText
              role="heading"
              variant={domain.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
            >
              {domain.name}
            </AppText>
          </Column>
          <ProgressRing
            size="small"
            tone={domainId}
            part={masteredCount}
            total={itemCount}
            value={formatPercent(masteredCount, itemCount)}
            caption="mastered"
          />
        </HeaderLayout>
        <StatsCard
          stats={[
            { label: 'Mastered', value: masteredCount },
            { label: 'Learning', value: learningCount },
            { label: 'New', value: itemCount - masteredCount - learningCount },
            { label: 'Accuracy', value: formatPercent(correctCount, answerCount) },
          ]}
        />
        <SectionHeading title="Study this domain" />
        <StudyModeList domainFilter={domainId} describeMode={describeMode} />
        <ListCard>
          <ListRow
            icon="book-open-page-variant-outline"
            tone={domainId}
            title="Reference"
            subtitle={formatCount(entryCount, 'entry', 'entries')}
            onPress={() => navigation.navigate('ReferenceLookup', { domainFilter: domainId })}
          />
        </ListCard>
        <DomainTopics domainId={domainId} />
      </ScreenBody>
    </Screen>
  );
}
