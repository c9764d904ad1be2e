import type { ReactNode } from 'react';

import { LanguagePickScreen } from '@/screens/LanguagePick/LanguagePickScreen';
import { AccountLoadingScreen } from '@/screens/SignIn/AccountLoadingScreen';
import { useAccountStore } from '@/stores/account';

import { accountScreens } from './groups/account';
import { courseScreens } from './groups/course';
import { examScreens } from './groups/exam';
import { gameScreens } from './groups/game';
import { lessonScreens } from './groups/lesson';
import { progressScreens } from './groups/progress';
import { speechScreens } from './groups/speech';
import { tutorScreens } from './groups/tutor';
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
      {accountScreens}
      {courseScreens}
      {examScreens}
      {gameScreens}
      {lessonScreens}
      {progressScreens}
      {speechScreens}
      {tutorScreens}
    </Stack.Navigator>
  );
}
