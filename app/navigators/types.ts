import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ExamSection, ExamType, JoinGameMessage } from '@/api/generated';

export type TabParamList = Record<'Home' | 'Learn' | 'Practice' | 'Tutor' | 'Profile', undefined>;

/** A locked screen that the paywall opens after a purchase. */
export type Destination =
  | { name: 'Lesson'; params: RootStackParamList['Lesson'] }
  | { name: 'Scenarios' | 'ExamPrep' | 'GameLevels'; params?: undefined };

export type RootStackParamList = {
  Welcome: undefined;
  EmailEntry: undefined;
  CodeEntry: { email: string };
  LanguagePick: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Paywall: { destination?: Destination } | undefined;
  Settings: undefined;
  Placement: undefined;
  Downloads: undefined;
  Lesson: { lessonId: string };
  Quiz: undefined;
  Flashcards: undefined;
  Achievements: undefined;
  SpeakingDrill: undefined;
  Scenarios: undefined;
  Scenario: { scenarioId: string };
  ExamPrep: undefined;
  ExamSection: { examType: ExamType; section: ExamSection };
  ExamLesson: { examType: ExamType; lessonId: string };
  ExamGuides: { examType: ExamType };
  MockTest: { examId: string; section?: ExamSection };
  ExamAttempt: { attemptId: string };
  ExamReview: { attemptId: string; sections: ExamSection[]; section: ExamSection };
  GameLevels: undefined;
  GameRun: Pick<JoinGameMessage, 'level' | 'mode'>;
};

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
