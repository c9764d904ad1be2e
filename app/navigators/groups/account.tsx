import { PaywallScreen } from '@/screens/Paywall/PaywallScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';

import { Stack } from '../Stack';
import type { Destination } from '../types';

export type AccountParamList = {
  Paywall: { destination?: Destination } | undefined;
  Settings: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Paywall" component={PaywallScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </Stack.Group>
);
