import { SpeakingDrillScreen } from '@/screens/SpeakingDrill/SpeakingDrillScreen';

import { Stack } from '../Stack';

export type SpeechParamList = {
  SpeakingDrill: undefined;
};

export const speechScreens = (
  <Stack.Group>
    <Stack.Screen name="SpeakingDrill" component={SpeakingDrillScreen} />
  </Stack.Group>
);
