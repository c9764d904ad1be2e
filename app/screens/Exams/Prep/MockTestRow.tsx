import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import timerIcon from '@iconify-icons/fluent/timer-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamAttemptSummary, ExamRead } from '@/api/generated';
import { Button, IconButton, ListRow } from '@/design-system';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLocalization } from '@/hooks/useLocalization';

import { Avatar } from '../Avatar';
import { useExamFormat } from '../useExamFormat';
import { AttemptRow } from './AttemptRow';

function RowButton(props: { label: string; onPress: () => void }): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  return isNarrowWindow ? (
    <IconButton variant="brand" icon={arrowRightIcon} {...props} />
  ) : (
    <Button size="small" {...props} />
  );
}

interface MockTestRowProps {
  exam: ExamRead;
  /** The attempts at `exam`, newest first. */
  attempts: ExamAttemptSummary[];
  isRecommended: boolean;
}

export function MockTestRow({ exam, attempts, isRecommended }: MockTestRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLength } = useExamFormat();
  const title = useLocalization().localizeText(exam.title);
  const openTest = (): void => navigation.navigate('MockTest', { examId: exam.id });
  const attempt = attempts.find(({ state }) => state === 'inProgress') ?? attempts[0];

  if (!attempt) {
    return (
      <ListRow
        leading={<Avatar content={timerIcon} tone={isRecommended ? 'brand' : undefined} />}
        title={title}
        subtitle={formatLength(exam.sections)}
        trailing={
          isRecommended ? <RowButton label={t('exams.start')} onPress={openTest} /> : undefined
        }
        onPress={openTest}
      />
    );
  }

  const resumeButton = (
    <RowButton
      label={t('exams.resume')}
      onPress={() => navigation.navigate('ExamAttempt', { attemptId: attempt.id })}
    />
  );
  return (
    <AttemptRow
      attempt={attempt}
      title={title}
      trailing={attempt.state === 'inProgress' ? resumeButton : undefined}
      onPress={openTest}
    />
  );
}
