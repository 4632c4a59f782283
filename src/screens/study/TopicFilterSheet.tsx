import type { ReactNode } from 'react';

import { filterByDomain } from '../../core/content/contentIndex';
import type { Topic } from '../../core/content/types';
import { useContentIndex } from '../../state/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import type { Choice } from '../../ui/controls/choice';
import { ChoiceChips } from '../../ui/controls/ChoiceChips';
import { Field } from '../../ui/controls/Field';
import { BottomSheet } from '../../ui/overlays/BottomSheet';
import { DomainChips } from '../shared/DomainChips';
import type { TopicFilter } from './topicFilter';

interface TopicFilterSheetProps {
  filter: TopicFilter;
  onChange: (filter: TopicFilter) => void;
  onDismiss: () => void;
}

export function TopicFilterSheet({
  filter,
  onChange,
  onDismiss,
}: TopicFilterSheetProps): ReactNode {
  const topics = filterByDomain(useContentIndex().pack.topics, filter.domainFilter);
  const choices: Choice<Topic | null>[] = [
    { value: null, label: 'Every topic' },
    ...topics.map((topic) => ({ value: topic, label: topic.title })),
  ];
  return (
    <BottomSheet
      title="Filter by topic"
      footer={<Button label="Done" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <DomainChips
        domainFilter={filter.domainFilter}
        onChange={(domainFilter) => onChange({ domainFilter, topic: null })}
      />
      <Field label="Topic">
        {filter.domainFilter === 'all' ? (
          <AppText variant="secondary" color="secondaryText">
            Choose a domain to see its topics.
          </AppText>
        ) : (
          <ChoiceChips
            label="Topic"
            choices={choices}
            selectedValue={filter.topic}
            onSelect={(topic) => onChange({ ...filter, topic })}
          />
        )}
      </Field>
    </BottomSheet>
  );
}
