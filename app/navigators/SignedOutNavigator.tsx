import type { ReactNode } from 'react';

import { CodeEntryScreen } from '@/screens/SignIn/CodeEntryScreen';
import { EmailEntryScreen } from '@/screens/SignIn/EmailEntryScreen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';

import { Stack } from './Stack';

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
