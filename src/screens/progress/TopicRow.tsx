import type { ReactNode } from 'react';

import type { TopicStats } from '../../core/progress/topicStats';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { AccuracyText, describeAccuracy } from '../../ui/indicators/AccuracyText';
import { RowFrame } from '../../ui/lists/RowFrame';
import { Row } from '../../ui/Stack';
import { useOpenContent } from '../shared/useOpenContent';

interface TopicRowProps {
  stats: TopicStats;
  caption: string;
  leading?: ReactNode;
  /** Shown before `caption`. */
  children?: ReactNode;
}

/** A topic and its accuracy. A tap starts a session on it, or opens the Paywall when it is locked. */
export function TopicRow({ stats, caption, leading, children }: TopicRowProps): ReactNode {
  const openContent = useOpenContent();
  const { topic, isLocked } = stats;
  const accuracy = (
    <Row>
      <AccuracyText stats={stats} />
      {isLocked ? (
        <Icon name="lock-outline" color="secondaryText" />
      ) : (
        <Icon name="play-circle-outline" color="primary" />
      )}
    </Row>
  );
  return (
    <RowFrame
      label={`Practice ${topic.title}, ${caption}, ${describeAccuracy(stats)}`}
      leading={leading}
      trailing={accuracy}
      isLocked={isLocked}
      onPress={() => openContent({ type: 'topic', topicCode: topic.code }, isLocked)}
    >
      <AppText variant="label">{topic.title}</AppText>
      <Row canWrap>
        {children}
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </Row>
    </RowFrame>
  );
}
