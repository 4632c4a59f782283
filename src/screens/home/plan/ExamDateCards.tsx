import type { ReactNode } from 'react';

import { createModeDraft, type SessionSetup } from '../../../core/session/sessionDrafts';
import { useAppDispatch } from '../../../state/hooks';
import { settingsChanged } from '../../../state/settings';
import { Button } from '../../../ui/Button';
import { FeaturedCard } from '../../../ui/FeaturedCard';
import { TextButton } from '../../../ui/TextButton';
import { useAppNavigation } from '../../navigation';
import { useStartSession } from '../../shared/useStartSession';

const WARM_UP_SETUP: SessionSetup = { mode: 'card', domainFilter: 'all', length: 5 };

export function ExamDayCard(): ReactNode {
  const navigation = useAppNavigation();
  const startSession = useStartSession();
  return (
    <FeaturedCard
      overline="Exam day"
      title="Good luck today"
      description="No plan today. Save your energy for the exam."
      icon="flag-checkered"
    >
      <Button
        variant="featured"
        icon="play"
        label={`Warm up · ${WARM_UP_SETUP.length} cards`}
        onPress={() => startSession((context) => createModeDraft(context, WARM_UP_SETUP))}
      />
      <TextButton
        color="featuredAccent"
        label="About the exam"
        onPress={() => navigation.navigate('Document', { documentName: 'aboutExam' })}
      />
    </FeaturedCard>
  );
}

export function ExamDatePassedCard(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (
    <FeaturedCard
      overline="Study plan"
      title="Your exam date has passed"
      description="We hope it went well. Your progress is still here."
      icon="calendar-check-outline"
    >
      <Button
        variant="featured"
        label="Set a new date"
        onPress={() => navigation.navigate('StudyPlan')}
      />
      <TextButton
        color="featuredAccent"
        label="Study without a date"
        onPress={() => dispatch(settingsChanged({ examDate: null }))}
      />
    </FeaturedCard>
  );
}
