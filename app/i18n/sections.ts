import auth from './translations/auth.json';
import common from './translations/common.json';
import courses from './translations/courses.json';
import drill from './translations/drill.json';
import errors from './translations/errors.json';
import exams from './translations/exams.json';
import flashcards from './translations/flashcards.json';
import game from './translations/game.json';
import home from './translations/home.json';
import languagePick from './translations/languagePick.json';
import lesson from './translations/lesson.json';
import paywall from './translations/paywall.json';
import placement from './translations/placement.json';
import practice from './translations/practice.json';
import progress from './translations/progress.json';
import questions from './translations/questions.json';
import settings from './translations/settings.json';
import speech from './translations/speech.json';
import tutor from './translations/tutor.json';

/** Each file holds one section of the keys, in all interface languages. */
export const SECTIONS = {
  auth,
  common,
  courses,
  drill,
  errors,
  exams,
  flashcards,
  game,
  home,
  languagePick,
  lesson,
  paywall,
  placement,
  practice,
  progress,
  questions,
  settings,
  speech,
  tutor,
};
