import timerIcon from '@iconify-icons/fluent/timer-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FlowHeader } from '@/components/Headers';
import { getTint, Icon, radii, Row, spacing, Text } from '@/design-system';
import { formatDuration } from '@/domain/audio';
import { getStagePhase, type RunningStage } from '@/domain/examTiming';

import type { StageProps } from './stageProps';
import { useElapsedSeconds } from './useElapsedSeconds';

const QUESTION_WARNING_SECONDS = 5;
const STAGE_WARNING_SECONDS = 60;

function Countdown({ stage }: { stage: RunningStage }): ReactNode {
  const { t } = useTranslation();
  const { remainingSeconds } = getStagePhase(stage, useElapsedSeconds(stage));
  const warningSeconds = stage.hasQuestionTimer ? QUESTION_WARNING_SECONDS : STAGE_WARNING_SECONDS;
  const tone = remainingSeconds <= warningSeconds ? 'danger' : 'brand';
  const time = formatDuration(remainingSeconds);
  return (
    <Row
      accessible
      role="timer"
      aria-label={t('exams.stage.remainingTime', { time })}
      gap="xxs"
      style={[styles.countdown, { backgroundColor: getTint(tone) }]}
    >
      <Icon icon={timerIcon} size={18} color={tone} />
      <Text weight="bold" color={tone} style={styles.time}>
        {time}
      </Text>
    </Row>
  );
}

interface StageHeaderProps extends Omit<StageProps, 'draft'> {
  /** The number of this stage's questions that have an answer. */
  answeredCount?: number;
}

export function StageHeader({ attempt, stage, answeredCount = 0 }: StageHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { section, firstNumber, lastNumber } = stage;
  const total =
    attempt.sections.find((summary) => summary.section === section)?.questionCount ?? lastNumber;
  return (
    <FlowHeader
      title={t(`exams.sections.${section}`)}
      subtitle={
        firstNumber === lastNumber
          ? t('questions.position', { number: firstNumber, total })
          : `${t('exams.stage.questions')} ${firstNumber}–${lastNumber}`
      }
      progress={{ fraction: (firstNumber - 1 + answeredCount) / total }}
      trailing={<Countdown stage={stage} />}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: 40, paddingHorizontal: spacing.sm, borderRadius: radii.panel },
  time: { fontVariant: ['tabular-nums'] },
});
