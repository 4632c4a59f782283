import {
  createCalculationDraft,
  createCaseStudyDraft,
  createTopicDraft,
} from '../../core/session/sessionDrafts';
import { useAppNavigation, type ContentTarget } from '../navigation';
import { useGuardedHandler } from './useGuardedHandler';
import { useOpenSession } from './useStartSession';

const PROBLEMS_PER_CALCULATION_SESSION = 5;

/** Returns a function that opens an accessible `target`. */
export function useOpenTarget(): (target: ContentTarget) => void {
  const navigation = useAppNavigation();
  const openSession = useOpenSession();
  return (target) => {
    switch (target.type) {
      case 'item':
        navigation.push('Item', {
          sessionItem: target.sessionItem,
          selectedIndex: target.selectedIndex,
        });
        break;
      case 'topic':
        openSession((context) => createTopicDraft(context, target.topicCode));
        break;
      case 'caseStudy':
        openSession((context) => createCaseStudyDraft(context, target.caseStudyId));
        break;
      case 'calculation':
        openSession((context) =>
          createCalculationDraft(
            context,
            [target.calculationType],
            PROBLEMS_PER_CALCULATION_SESSION,
          ),
        );
        break;
      case 'exam':
        navigation.navigate('ExamIntro', { request: target.request });
        break;
      case 'examAttempt':
        navigation.navigate('Exam', { attemptId: target.attemptId });
        break;
    }
  };
}

/** Returns a tap handler that opens `target`, or the Paywall when it is locked. */
export function useOpenContent(): (target: ContentTarget, isLocked: boolean) => void {
  const navigation = useAppNavigation();
  const openTarget = useOpenTarget();
  return useGuardedHandler((target: ContentTarget, isLocked: boolean) => {
    if (isLocked) navigation.navigate('Paywall', { target });
    else openTarget(target);
  });
}
