import memoPicture from '@iconify-icons/fluent-emoji-flat/memo';
import stopwatchPicture from '@iconify-icons/fluent-emoji-flat/stopwatch';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ExamAttemptRead,
  type ExamSection,
  type ExamStageRead,
  finishExamAttempt,
  startExamStage,
} from '@/api/generated';
import { FlowHeader } from '@/components/Headers';
import type { MascotPose } from '@/components/Mascot';
import { MascotHero } from '@/components/MascotHero';
import { StatTile } from '@/components/progress/StatTiles';
import { MicrophoneDenied } from '@/components/speech/MicrophoneDenied';
import { SpeakButton } from '@/components/speech/SpeakButton';
import { Button, HeroPage, ListGroup, ListRow, Page, Row, Text } from '@/design-system';
import { useMicrophonePermission } from '@/hooks/speech/useMicrophonePermission';

import { LabeledBlock } from '../LabeledBlock';
import { useExamFormat } from '../useExamFormat';
import { handleStageError, storeAttempt } from './attemptQuery';

// The server may first synthesize the audio, and it starts the clock even after a client timeout.
const START_TIMEOUT_MS = 120_000;
const SOUND_CHECK = {
  text: 'Adjust the volume until you can hear me clearly.',
  targetLang: 'en',
} as const;
const POSES: Record<ExamSection, MascotPose> = {
  listening: 'listening',
  reading: 'neutral',
  writing: 'thinking',
  speaking: 'speaking',
};

interface DirectionsPageProps {
  attempt: ExamAttemptRead;
  stage: ExamStageRead;
}

/** A module of timed questions has no length of its own, so only its section's is shown. */
function StageLength({ attempt, stage }: DirectionsPageProps): ReactNode {
  const { t } = useTranslation();
  const { formatMinutes } = useExamFormat();
  const length = hasAudio(stage)
    ? stage.firstNumber === 1 && attempt.sections.find(({ section }) => section === stage.section)
    : {
        questionCount: stage.lastNumber - stage.firstNumber + 1,
        minutes: Math.round(stage.answerSeconds / 60),
      };
  return (
    length && (
      <Row gap="xs" align="stretch">
        <StatTile
          picture={memoPicture}
          value={String(length.questionCount)}
          label={t('exams.directions.questions', { count: length.questionCount })}
        />
        <StatTile
          picture={stopwatchPicture}
          value={formatMinutes(length.minutes)}
          label={t('exams.directions.time')}
        />
      </Row>
    )
  );
}

function hasAudio({ section }: ExamStageRead): boolean {
  return section === 'listening' || section === 'speaking';
}

export function DirectionsPage({ attempt, stage }: DirectionsPageProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTitle } = useExamFormat();
  const permission = useMicrophonePermission();
  const request = useMutation({
    mutationFn: (sendRequest: () => Promise<{ data: ExamAttemptRead }>) => sendRequest(),
    onSuccess: ({ data }) => storeAttempt(data),
    onError: (error) => handleStageError(attempt.id, error),
  });
  const isSpeaking = stage.section === 'speaking';
  const finishedCount = attempt.finishedSections.length;
  const segmentCount = attempt.sections.length;
  const isBetweenSections = finishedCount > 0 && stage.firstNumber === 1;
  const header = (
    <FlowHeader
      title={formatTitle(attempt)}
      progress={
        segmentCount > 1 ? { fraction: finishedCount / segmentCount, segmentCount } : undefined
      }
    />
  );

  async function startStage(): Promise<void> {
    if (isSpeaking && !(await permission.requestPermission())) return;
    request.mutate(() =>
      startExamStage({ path: { stageId: stage.id }, timeout: START_TIMEOUT_MS }),
    );
  }

  if (isSpeaking && permission.status === 'denied') {
    return (
      <Page header={header}>
        {isBetweenSections ? (
          <MicrophoneDenied
            dismissLabel={t('exams.directions.skipSpeaking')}
            onDismiss={() =>
              request.mutate(() => finishExamAttempt({ path: { attemptId: attempt.id } }))
            }
          />
        ) : (
          <MicrophoneDenied onDismiss={() => navigation.goBack()} />
        )}
      </Page>
    );
  }

  const hero = (
    <MascotHero pose={POSES[stage.section]}>
      <Text variant="label">
        {segmentCount > 1
          ? t('exams.directions.position', { number: finishedCount + 1, total: segmentCount })
          : attempt.type}
      </Text>
      <Text
        role="heading"
        variant="section"
        weight="extrabold"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`exams.sections.${stage.section}`)}
      </Text>
    </MascotHero>
  );
  return (
    <HeroPage
      header={header}
      hero={hero}
      footer={
        <Button label={t('exams.start')} isLoading={request.isPending} onPress={startStage} />
      }
    >
      <StageLength attempt={attempt} stage={stage} />
      <LabeledBlock label={stage.title} color="brand">
        <Text>{stage.directions}</Text>
      </LabeledBlock>
      {hasAudio(stage) && (
        <ListGroup>
          <ListRow
            title={t('exams.directions.soundCheck')}
            subtitle={t('exams.directions.soundAdvice')}
            trailing={<SpeakButton source={SOUND_CHECK} label={t('exams.directions.soundCheck')} />}
          />
        </ListGroup>
      )}
      <Text variant="bodySmall" color="secondary">
        {isBetweenSections ? t('exams.directions.breakAdvice') : t('exams.directions.timerAdvice')}
      </Text>
    </HeroPage>
  );
}
