import { ScenarioScreen } from '@/screens/Scenarios/ScenarioScreen';
import { ScenariosScreen } from '@/screens/Scenarios/ScenariosScreen';

import { Stack } from '../Stack';

export type TutorParamList = {
  Scenarios: undefined;
  Scenario: { scenarioId: string };
};

export const tutorScreens = (
  <Stack.Group>
    <Stack.Screen name="Scenarios" component={ScenariosScreen} />
    <Stack.Screen name="Scenario" component={ScenarioScreen} />
  </Stack.Group>
);
