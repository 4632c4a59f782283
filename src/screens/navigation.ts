import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { CalculationType } from '../core/calculations/types';
import type { DomainFilter, DomainId } from '../core/content/types';
import type { ExamReviewFilter } from '../core/exam/examResults';
import type { ExamRequest } from '../core/exam/types';
import type { SessionItem } from '../core/session/types';

export type BrowseMode = 'card' | 'mcq' | 'tf';
export type DocumentName = 'aboutExam' | 'terms' | 'privacy';

/** Content that a tap opens. The Paywall keeps it, and opens it after a purchase. */
export type ContentTarget =
  | { type: 'item'; sessionItem: SessionItem; selectedIndex?: number }
  | { type: 'topic'; topicCode: string }
  | { type: 'caseStudy'; caseStudyId: string }
  | { type: 'calculation'; calculationType: CalculationType }
  | { type: 'exam'; request: ExamRequest }
  | { type: 'examAttempt'; attemptId: string };

export type TabParamList = Record<
  'Home' | 'Study' | 'Reference' | 'Progress' | 'Settings',
  undefined
>;

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DomainDetail: { domainId: DomainId };
  StudyPlan: undefined;
  Browse: { mode: BrowseMode; domainFilter: DomainFilter };
  CaseStudies: undefined;
  Calculations: undefined;
  Session: undefined;
  Item: { sessionItem: SessionItem; selectedIndex?: number };
  ReferenceLookup: { domainFilter: DomainFilter };
  Bookmarks: undefined;
  MissedItems: undefined;
  MockExams: undefined;
  ExamHistory: undefined;
  ExamIntro: { request: ExamRequest };
  Exam: { attemptId: string };
  ExamReview: { attemptId: string; filter: ExamReviewFilter };
  Paywall: { target?: ContentTarget };
  Document: { documentName: DocumentName };
  Licenses: undefined;
};

export interface ScreenProps<Name extends keyof StackParamList> {
  route: RouteProp<StackParamList, Name>;
}

export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
