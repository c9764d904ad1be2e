import type { ReactNode } from 'react';

import { AchievementsScreen } from '@/screens/Achievements/AchievementsScreen';
import { DownloadsScreen } from '@/screens/Downloads/DownloadsScreen';
import { ExamAttemptScreen } from '@/screens/Exams/Attempt/ExamAttemptScreen';
import { ExamGuidesScreen } from '@/screens/Exams/Course/ExamGuidesScreen';
import { ExamLessonScreen } from '@/screens/Exams/Course/ExamLessonScreen';
import { ExamSectionScreen } from '@/screens/Exams/Course/ExamSectionScreen';
import { ExamPrepScreen } from '@/screens/Exams/Prep/ExamPrepScreen';
import { MockTestScreen } from '@/screens/Exams/Prep/MockTestScreen';
import { ExamReviewScreen } from '@/screens/Exams/Review/ExamReviewScreen';
import { FlashcardsScreen } from '@/screens/Flashcards/FlashcardsScreen';
import { GameLevelsScreen } from '@/screens/Game/GameLevelsScreen';
import { GameRunScreen } from '@/screens/Game/GameRunScreen';
import { LanguagePickScreen } from '@/screens/LanguagePick/LanguagePickScreen';
import { LessonScreen } from '@/screens/Lesson/LessonScreen';
import { PaywallScreen } from '@/screens/Paywall/PaywallScreen';
import { PlacementScreen } from '@/screens/Placement/PlacementScreen';
import { QuizScreen } from '@/screens/Quiz/QuizScreen';
import { ScenarioScreen } from '@/screens/Scenarios/ScenarioScreen';
import { ScenariosScreen } from '@/screens/Scenarios/ScenariosScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { AccountLoadingScreen } from '@/screens/SignIn/AccountLoadingScreen';
import { SpeakingDrillScreen } from '@/screens/SpeakingDrill/SpeakingDrillScreen';
import { useAccountStore } from '@/stores/account';

import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactNode {
  const isAccountLoaded = useAccountStore((state) => state.entitlement !== null);
  const hasEnrollment = useAccountStore((state) => state.enrollments.length > 0);

  if (!isAccountLoaded) return <AccountLoadingScreen />;
  return (
    <Stack.Navigator
      initialRouteName={hasEnrollment ? 'Tabs' : 'LanguagePick'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="LanguagePick" component={LanguagePickScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Placement" component={PlacementScreen} />
      <Stack.Screen name="Downloads" component={DownloadsScreen} />
      <Stack.Screen name="Lesson" component={LessonScreen} />
      <Stack.Screen name="Quiz" component={QuizScreen} />
      <Stack.Screen name="Flashcards" component={FlashcardsScreen} />
      <Stack.Screen name="Achievements" component={AchievementsScreen} />
      <Stack.Screen name="SpeakingDrill" component={SpeakingDrillScreen} />
      <Stack.Screen name="Scenarios" component={ScenariosScreen} />
      <Stack.Screen name="Scenario" component={ScenarioScreen} />
      <Stack.Screen name="ExamPrep" component={ExamPrepScreen} />
      <Stack.Screen name="ExamSection" component={ExamSectionScreen} />
      <Stack.Screen name="ExamLesson" component={ExamLessonScreen} />
      <Stack.Screen name="ExamGuides" component={ExamGuidesScreen} />
      <Stack.Screen name="MockTest" component={MockTestScreen} />
      <Stack.Screen name="ExamAttempt" component={ExamAttemptScreen} />
      <Stack.Screen name="ExamReview" component={ExamReviewScreen} />
      <Stack.Screen name="GameLevels" component={GameLevelsScreen} />
      <Stack.Screen name="GameRun" component={GameRunScreen} options={{ gestureEnabled: false }} />
    </Stack.Navigator>
  );
}
