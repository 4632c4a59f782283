import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listPracticeCaseStudies, type ContentIndex } from '../../core/content/contentIndex';
import { formatCount } from '../../core/format';
import { useContentIndex } from '../../state/hooks';
import { AppText } from '../../ui/AppText';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Stack';
import type { Tone } from '../../ui/theme/palettes';
import { SPACING } from '../../ui/theme/tokens';

interface Benefit {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

function listBenefits({ pack, practiceItemsByMode }: ContentIndex): Benefit[] {
  const practiceCaseCount = listPracticeCaseStudies(pack).length;
  return [
    {
      icon: 'format-list-checks',
      tone: 'D1',
      title: formatCount(practiceItemsByMode.mcq.length, 'explained question'),
      detail: `With ${formatCount(pack.flashcards.length, 'flashcard')} and ${formatCount(pack.drills.length, 'drill')}`,
    },
    {
      icon: 'timer-outline',
      tone: 'D2',
      title: formatCount(pack.examForms.length, 'full-length mock exam'),
      detail: `Timed, plus ${formatCount(practiceCaseCount, 'practice case study', 'practice case studies')}`,
    },
    {
      icon: 'book-open-page-variant-outline',
      tone: 'D3',
      title: 'The whole reference library',
      detail: `${formatCount(pack.terms.length, 'term')}, ${pack.metrics.length} models and metrics`,
    },
    {
      icon: 'shield-check-outline',
      tone: 'D4',
      title: 'Offline and private',
      detail: 'No account, no tracking',
    },
  ];
}

export function PremiumBenefits(): ReactNode {
  const benefits = listBenefits(useContentIndex());
  return (
    <Column gap="lg" style={styles.list}>
      {benefits.map(({ icon, tone, title, detail }) => (
        <Row key={icon} gap="md" accessible>
          <IconTile icon={icon} tone={tone} />
          <Column isFlexible>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="secondary" color="secondaryText">
              {detail}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { marginVertical: SPACING.sm } });
