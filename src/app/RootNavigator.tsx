import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { DocumentScreen } from '../screens/documents/DocumentScreen';
import { LicensesScreen } from '../screens/documents/LicensesScreen';
import { ExamHistoryScreen } from '../screens/exam/ExamHistoryScreen';
import { ExamIntroScreen } from '../screens/exam/ExamIntroScreen';
import { ExamScreen } from '../screens/exam/ExamScreen';
import { MockExamsScreen } from '../screens/exam/MockExamsScreen';
import { ExamReviewScreen } from '../screens/exam/results/ExamReviewScreen';
import { DomainDetailScreen } from '../screens/home/DomainDetailScreen';
import { ItemScreen } from '../screens/item/ItemScreen';
import type { StackParamList } from '../screens/navigation';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { StudyPlanScreen } from '../screens/plan/StudyPlanScreen';
import { BookmarksScreen } from '../screens/progress/BookmarksScreen';
import { MissedItemsScreen } from '../screens/progress/MissedItemsScreen';
import { ReferenceLookupScreen } from '../screens/reference/ReferenceLookupScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import { BrowseScreen } from '../screens/study/BrowseScreen';
import { CalculationsScreen } from '../screens/study/CalculationsScreen';
import { CaseStudiesScreen } from '../screens/study/CaseStudiesScreen';
import { useAppDispatch } from '../state/hooks';
import { refreshTime } from '../state/lifecycle';
import { useAppTheme } from '../ui/theme/theme';
import { FocusedStoreProvider } from './FocusedStoreProvider';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** iOS would take a rightward swipe from anywhere as Back. Close and Android Back still work. */
const WITHOUT_BACK_GESTURE = {
  gestureEnabled: false,
  fullScreenGestureEnabled: false,
  animation: 'slide_from_bottom',
} as const;

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <FocusedStoreProvider>{children}</FocusedStoreProvider>;
}

export function RootNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const { isDark, palette } = useAppTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };
  return (
    <NavigationContainer theme={theme} onStateChange={() => dispatch(refreshTime())}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="DomainDetail" component={DomainDetailScreen} />
        <Stack.Screen name="StudyPlan" component={StudyPlanScreen} />
        <Stack.Screen name="Browse" component={BrowseScreen} />
        <Stack.Screen name="CaseStudies" component={CaseStudiesScreen} />
        <Stack.Screen name="Calculations" component={CalculationsScreen} />
        <Stack.Screen name="Session" component={SessionScreen} options={WITHOUT_BACK_GESTURE} />
        <Stack.Screen name="Item" component={ItemScreen} />
        <Stack.Screen name="ReferenceLookup" component={ReferenceLookupScreen} />
        <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
        <Stack.Screen name="MissedItems" component={MissedItemsScreen} />
        <Stack.Screen name="MockExams" component={MockExamsScreen} />
        <Stack.Screen name="ExamHistory" component={ExamHistoryScreen} />
        <Stack.Screen name="ExamIntro" component={ExamIntroScreen} />
        <Stack.Screen name="Exam" component={ExamScreen} options={WITHOUT_BACK_GESTURE} />
        <Stack.Screen name="ExamReview" component={ExamReviewScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
