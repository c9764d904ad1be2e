import { ScenariosScreen } from '@/screens/Scenarios/ScenariosScreen';

import { Stack } from '../Stack';

export type TutorParamList = {
  Scenarios: undefined;
};

export const tutorScreens = (
  <Stack.Group>
    <Stack.Screen name="Scenarios" component={ScenariosScreen} />
  </Stack.Group>
);
