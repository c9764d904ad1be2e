import type { JoinGameMessage } from '@/api/generated';
import { GameLevelsScreen } from '@/screens/Game/GameLevelsScreen';
import { GameRunScreen } from '@/screens/Game/GameRunScreen';

import { Stack } from '../Stack';

export type GameParamList = {
  GameLevels: undefined;
  GameRun: Pick<JoinGameMessage, 'level' | 'mode'>;
};

export const gameScreens = (
  <Stack.Group>
    <Stack.Screen name="GameLevels" component={GameLevelsScreen} />
    <Stack.Screen name="GameRun" component={GameRunScreen} options={{ gestureEnabled: false }} />
  </Stack.Group>
);
