import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './groups/account';
import type { CourseParamList } from './groups/course';
import type { ExamParamList } from './groups/exam';
import type { GameParamList } from './groups/game';
import type { LessonParamList } from './groups/lesson';
import type { ProgressParamList } from './groups/progress';
import type { SpeechParamList } from './groups/speech';
import type { TutorParamList } from './groups/tutor';

export type TabParamList = Record<'Home' | 'Learn' | 'Practice' | 'Tutor' | 'Profile', undefined>;

/** A locked screen that the paywall opens after a purchase. */
export type Destination =
  | { name: 'Lesson'; params: LessonParamList['Lesson'] }
  | { name: 'Scenarios' | 'ExamPrep' | 'GameLevels'; params?: undefined };

export type RootStackParamList = {
  Welcome: undefined;
  EmailEntry: undefined;
  CodeEntry: { email: string };
  LanguagePick: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  CourseParamList &
  ExamParamList &
  GameParamList &
  LessonParamList &
  ProgressParamList &
  SpeechParamList &
  TutorParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
