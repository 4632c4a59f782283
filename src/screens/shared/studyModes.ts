import type { StudyMode } from '../../core/selection/studyPool';
import type { Session } from '../../core/session/types';
import type { IconName } from '../../ui/Icon';

interface StudyModeDetails {
  title: string;
  description: string;
  itemNoun: string;
  icon: IconName;
}

export const STUDY_MODE_DETAILS: Record<StudyMode, StudyModeDetails> = {
  card: {
    title: 'Flashcards',
    description: 'Recall it, then flip',
    itemNoun: 'card',
    icon: 'cards-outline',
  },
  mcq: {
    title: 'Practice questions',
    description: 'Every option explained',
    itemNoun: 'question',
    icon: 'format-list-checks',
  },
  tf: {
    title: 'True or false',
    description: 'Clear up common misconceptions',
    itemNoun: 'drill',
    icon: 'checkbox-multiple-marked-outline',
  },
  match: {
    title: 'Term matching',
    description: 'Rounds of five',
    itemNoun: 'term',
    icon: 'puzzle-outline',
  },
  review: {
    title: 'Review',
    description: 'Missed, due and bookmarked items',
    itemNoun: 'item',
    icon: 'refresh',
  },
};

const SOURCE_TITLES: Record<Session['source'], string> = {
  mode: 'Practice',
  review: 'Review',
  quick: 'Quick session',
  topic: 'Topic practice',
  caseStudy: 'Case study',
  calculation: 'Calculations',
  plan: "Today's plan",
  readiness: 'Readiness questions',
};

export function getSessionTitle({ source, mode }: Session): string {
  return source === 'mode' && mode !== 'mixed'
    ? STUDY_MODE_DETAILS[mode].title
    : SOURCE_TITLES[source];
}
