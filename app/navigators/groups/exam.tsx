import { ExamPrepScreen } from '@/screens/ExamPrep/ExamPrepScreen';

import { Stack } from '../Stack';

export type ExamParamList = {
  ExamPrep: undefined;
};

export const examScreens = (
  <Stack.Group>
    <Stack.Screen name="ExamPrep" component={ExamPrepScreen} />
  </Stack.Group>
);
