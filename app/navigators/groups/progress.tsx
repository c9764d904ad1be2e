import { FlashcardsScreen } from '@/screens/Flashcards/FlashcardsScreen';

import { Stack } from '../Stack';

export type ProgressParamList = {
  Flashcards: undefined;
};

export const progressScreens = (
  <Stack.Group>
    <Stack.Screen name="Flashcards" component={FlashcardsScreen} />
  </Stack.Group>
);
