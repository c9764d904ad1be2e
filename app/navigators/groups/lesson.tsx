import { LessonScreen } from '@/screens/Lesson/LessonScreen';
import { QuizScreen } from '@/screens/Quiz/QuizScreen';

import { Stack } from '../Stack';

export type LessonParamList = {
  Lesson: { lessonId: string };
  Quiz: undefined;
};

export const lessonScreens = (
  <Stack.Group>
    <Stack.Screen name="Lesson" component={LessonScreen} />
    <Stack.Screen name="Quiz" component={QuizScreen} />
  </Stack.Group>
);
