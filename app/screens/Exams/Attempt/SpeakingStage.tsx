import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type ExamRecordingQuestion, submitExamStage } from '@/api/generated';
import { MascotHero } from '@/components/MascotHero';
import { MicrophoneDenied } from '@/components/speech/MicrophoneDenied';
import { RecorderMeter } from '@/components/speech/RecorderMeter';
import {
  Button,
  Column,
  fills,
  HeroPage,
  Page,
  ProgressRing,
  radii,
  Row,
  spacing,
  Text,
} from '@/design-system';
import { formatDuration } from '@/domain/audio';
import { canFinishQuestion, getStagePhase } from '@/domain/examTiming';
import { useMicrophonePermission } from '@/hooks/speech/useMicrophonePermission';
import type { Recorder } from '@/hooks/speech/useRecorder';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { SpeakingTask } from './SpeakingTask';
import { StageHeader } from './StageHeader';
import type { StageProps } from './stageProps';
import { StatusBanner } from './StatusBanner';
import { SubmissionFailure } from './SubmissionFailure';
import { useAnswerRecording } from './useAnswerRecording';
import { useElapsedSeconds } from './useElapsedSeconds';
import { useScheduledAudio } from './useScheduledAudio';
import { useStageSubmission } from './useStageSubmission';

// The mascot plays the examiner.
const POSES = {
  audio: 'speaking',
  preparation: 'thinking',
  answer: 'listening',
  expired: 'neutral',
} as const;

/** The recorder is idle during an answer only after the microphone has failed. */
function RecorderStatus({ recorder }: { recorder: Recorder }): ReactNode {
  const { t } = useTranslation();
  return recorder.status === 'idle' ? (
    <Button
      variant="secondary"
      icon={microphoneIcon}
      label={t('exams.speaking.record')}
      onPress={recorder.startRecording}
    />
  ) : (
    <Row style={styles.meter}>
      <RecorderMeter recorder={recorder} />
    </Row>
  );
}

export function SpeakingStage({
  question,
  ...props
}: StageProps & { question: ExamRecordingQuestion }): ReactNode {
  const { stage } = props;
  const { t } = useTranslation();
  const isAppActive = useIsAppActive();
  const isShortWindow = useIsShortWindow();
  const isMicrophoneDenied = useMicrophonePermission().status === 'denied';
  const { recorder, uploadRecording } = useAnswerRecording(props);
  const submission = useStageSubmission(stage, async () => {
    await uploadRecording();
    return submitExamStage({ path: { stageId: stage.id }, body: { answers: [] } });
  });
  const elapsedSeconds = useElapsedSeconds(stage);
  // Starting the recorder would cut off a question that is playing behind schedule.
  const isAudioPlaying = useScheduledAudio(stage, elapsedSeconds);
  const { name, remainingSeconds } = getStagePhase(stage, elapsedSeconds);
  const phase = isAudioPlaying ? 'audio' : name;
  const phaseSeconds = name === 'preparation' ? question.preparationSeconds : stage.answerSeconds;

  const { startRecording, stopRecording } = recorder;
  const shouldRecord =
    phase === 'answer' && isAppActive && !isMicrophoneDenied && !submission.hasStarted;
  useEffect(() => {
    if (!shouldRecord) return;
    startRecording();
    return stopRecording;
  }, [shouldRecord, startRecording, stopRecording]);

  const header = <StageHeader {...props} />;
  if (submission.error) return <SubmissionFailure header={header} submission={submission} />;
  if (isMicrophoneDenied) {
    return (
      <Page header={header}>
        <MicrophoneDenied dismissLabel={t('exams.stage.skip')} onDismiss={submission.submitStage} />
      </Page>
    );
  }

  const hero = (
    <MascotHero pose={POSES[phase]}>
      <Text aria-live="polite" variant="section" weight="extrabold">
        {t(`exams.phases.${phase}`)}
      </Text>
    </MascotHero>
  );
  const footer =
    phase === 'audio' || phase === 'preparation' ? (
      <StatusBanner
        icon={microphoneIcon}
        tone="brand"
        message={t('exams.speaking.automaticStart')}
      />
    ) : (
      <>
        {shouldRecord && <RecorderStatus recorder={recorder} />}
        <Button
          size="medium"
          label={t('exams.speaking.finish')}
          trailingIcon={arrowRightIcon}
          disabled={!canFinishQuestion(stage, elapsedSeconds)}
          isLoading={submission.hasStarted}
          onPress={submission.submitStage}
        />
      </>
    );
  return (
    <HeroPage header={header} hero={hero} footer={footer} gap="sm">
      <SpeakingTask question={question} />
      <Text color="secondary">{stage.parts[0]?.groups[0]?.instructions}</Text>
      {!isShortWindow && (
        <Column aria-hidden align="center" justify="center" style={styles.countdown}>
          <ProgressRing
            label={t('exams.directions.time')}
            fraction={remainingSeconds / phaseSeconds}
            size={148}
          >
            <Text variant="title" style={styles.time}>
              {formatDuration(remainingSeconds)}
            </Text>
          </ProgressRing>
        </Column>
      )}
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1 },
  time: { fontVariant: ['tabular-nums'] },
  meter: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.panel,
    borderColor: fills.danger,
  },
});
