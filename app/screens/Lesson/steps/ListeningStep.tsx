import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listening } from '@/api/generated';
import { CollapsiblePassage } from '@/components/questions/CollapsiblePassage';

import { ComprehensionQuestions } from './ComprehensionQuestions';
import { DialoguePlayer } from './DialoguePlayer';
import { RecordingPage } from './RecordingPage';
import type { StepProps } from './stepProps';
import { TranscriptPage } from './TranscriptPage';

/** A learner who cannot listen answers in `textQuestions`, from the transcript. */
type Phase = 'recording' | 'audioQuestions' | 'textQuestions' | 'transcript';

export function ListeningStep({ lesson, payload, controls }: StepProps<Listening>): ReactNode {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<Phase>('recording');
  const onBack = (): void => setPhase('recording');

  if (phase === 'recording') {
    return (
      <RecordingPage
        lesson={lesson}
        payload={payload}
        controls={{
          ...controls,
          nextLabel: t('lesson.next.questions'),
          onNext: () => setPhase('audioQuestions'),
        }}
        onDecline={() => setPhase('textQuestions')}
      />
    );
  }
  if (phase === 'transcript')
    return <TranscriptPage lesson={lesson} payload={payload} controls={{ ...controls, onBack }} />;

  const transcript = payload.lines.map(({ speaker, text }) => `**${speaker}:** ${text}`).join('\n');
  return (
    <ComprehensionQuestions
      lesson={lesson}
      payload={payload.questions}
      controls={{
        ...controls,
        nextLabel: t('lesson.next.transcript'),
        onNext: () => setPhase('transcript'),
        onBack,
      }}
      context={
        phase === 'audioQuestions' ? (
          <DialoguePlayer listening={payload} targetLang={lesson.targetLang} />
        ) : (
          <CollapsiblePassage title={payload.title} text={transcript} />
        )
      }
    />
  );
}
