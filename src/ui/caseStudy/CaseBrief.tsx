import type { ReactNode } from 'react';

import type { CaseStudy } from '../../core/content/types';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ScreenBody } from '../layout/ScreenBody';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { EXHIBIT_BADGES } from './exhibitBadges';

interface CaseBriefProps {
  caseStudy: CaseStudy;
  onOpenExhibit: (exhibitIndex: number) => void;
}

export function CaseBrief({ caseStudy, onOpenExhibit }: CaseBriefProps): ReactNode {
  return (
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
            icon={EXHIBIT_BADGES[exhibit.type].icon}
            title={exhibit.shortTitle}
            subtitle={exhibit.title}
            onPress={() => onOpenExhibit(index)}
          />
        ))}
      </ListCard>
    </ScreenBody>
  );
}
