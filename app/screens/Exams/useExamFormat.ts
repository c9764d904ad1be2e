import { isThisYear } from 'date-fns/isThisYear';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { ExamRead, ExamSectionSummary } from '@/api/generated';
import { type ExamQuestion, formatQuestionNumber } from '@/domain/examQuestions';
import { useLocalization } from '@/hooks/useLocalization';

interface ExamFormat {
  formatTitle: (exam: Pick<ExamRead, 'type' | 'title'>) => string;
  /** Returns a dash for a band that could not be estimated. */
  formatBand: (band: number | null) => string;
  formatDay: (time: string) => string;
  formatMinutes: (minutes: number) => string;
  /** Returns "Question 7" or "Questions 21–22". */
  formatQuestionTitle: (question: ExamQuestion) => string;
  /** Returns "4 sections · 2 h 43 min". */
  formatLength: (sections: ExamSectionSummary[]) => string;
}

export function useExamFormat(): ExamFormat {
  const { t } = useTranslation();
  const { localizeText, formatNumber, formatDate } = useLocalization();

  function formatMinutes(minutes: number): string {
    return minutes > 60
      ? t('exams.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 })
      : t('exams.minutes', { minutes });
  }

  return {
    formatTitle: ({ type, title }) => `${type} · ${localizeText(title)}`,
    formatBand: (band) =>
      band === null
        ? '–'
        : formatNumber(band, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    formatDay: (time) =>
      formatDate(new Date(time), {
        day: 'numeric',
        month: 'long',
        year: isThisYear(time) ? undefined : 'numeric',
      }),
    formatMinutes,
    formatQuestionTitle: (question) =>
      question.number === question.lastNumber
        ? t('exams.stage.question', { number: question.number })
        : `${t('exams.stage.questions')} ${formatQuestionNumber(question)}`,
    formatLength(sections) {
      const duration = formatMinutes(sumBy(sections, ({ minutes }) => minutes));
      return `${t('exams.sectionCount', { count: sections.length })} · ${duration}`;
    },
  };
}
