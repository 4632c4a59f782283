import type { ReactNode } from 'react';

import type { DomainFilter } from '../../core/content/types';
import { useContentIndex } from '../../state/hooks';
import type { Choice } from '../../ui/controls/choice';
import { ChoiceChips } from '../../ui/controls/ChoiceChips';
import { Field } from '../../ui/controls/Field';

interface DomainChipsProps {
  domainFilter: DomainFilter;
  onChange: (domainFilter: DomainFilter) => void;
}

export function DomainChips({ domainFilter, onChange }: DomainChipsProps): ReactNode {
  const { domains } = useContentIndex();
  const choices: Choice<DomainFilter>[] = [
    { value: 'all', label: 'All' },
    ...domains.map(({ id, shortName }) => ({ value: id, label: shortName, tone: id })),
  ];
  return (
    <Field label="Domain">
      <ChoiceChips
        label="Domain"
        choices={choices}
        selectedValue={domainFilter}
        onSelect={onChange}
      />
    </Field>
  );
}
