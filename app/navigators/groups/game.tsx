import { GameLevelsScreen } from '@/screens/GameLevels/GameLevelsScreen';

import { Stack } from '../Stack';

export type GameParamList = {
  GameLevels: undefined;
};

export const gameScreens = (
  <Stack.Group>
    <Stack.Screen name="GameLevels" component={GameLevelsScreen} />
  </Stack.Group>
);
