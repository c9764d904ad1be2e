import { AchievementsScreen } from '@/screens/Achievements/AchievementsScreen';
import { FlashcardsScreen } from '@/screens/Flashcards/FlashcardsScreen';

import { Stack } from '../Stack';

export type ProgressParamList = {
  Flashcards: undefined;
  Achievements: undefined;
};

export const progressScreens = (
  <Stack.Group>
    <Stack.Screen name="Flashcards" component={FlashcardsScreen} />
    <Stack.Screen name="Achievements" component={AchievementsScreen} />
  </Stack.Group>
);
