import type { ExamSection, ExamType } from '@/api/generated';
import { ExamAttemptScreen } from '@/screens/Exams/Attempt/ExamAttemptScreen';
import { ExamGuidesScreen } from '@/screens/Exams/Course/ExamGuidesScreen';
import { ExamLessonScreen } from '@/screens/Exams/Course/ExamLessonScreen';
import { ExamSectionScreen } from '@/screens/Exams/Course/ExamSectionScreen';
import { ExamPrepScreen } from '@/screens/Exams/Prep/ExamPrepScreen';
import { MockTestScreen } from '@/screens/Exams/Prep/MockTestScreen';
import { ExamReviewScreen } from '@/screens/Exams/Review/ExamReviewScreen';

import { Stack } from '../Stack';

export type ExamParamList = {
  ExamPrep: undefined;
  ExamSection: { examType: ExamType; section: ExamSection };
  ExamLesson: { examType: ExamType; lessonId: string };
  ExamGuides: { examType: ExamType };
  MockTest: { examId: string; section?: ExamSection };
  ExamAttempt: { attemptId: string };
  ExamReview: { attemptId: string; sections: ExamSection[]; section: ExamSection };
};

export const examScreens = (
  <Stack.Group>
    <Stack.Screen name="ExamPrep" component={ExamPrepScreen} />
    <Stack.Screen name="ExamSection" component={ExamSectionScreen} />
    <Stack.Screen name="ExamLesson" component={ExamLessonScreen} />
    <Stack.Screen name="ExamGuides" component={ExamGuidesScreen} />
    <Stack.Screen name="MockTest" component={MockTestScreen} />
    <Stack.Screen name="ExamAttempt" component={ExamAttemptScreen} />
    <Stack.Screen name="ExamReview" component={ExamReviewScreen} />
  </Stack.Group>
);
