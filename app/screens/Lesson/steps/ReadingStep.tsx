import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reading, VocabularyEntry } from '@/api/generated';
import { CollapsiblePassage } from '@/components/questions/CollapsiblePassage';
import { StepPage } from '@/components/StepPage';
import { Card, Entrance } from '@/design-system';

import { ComprehensionQuestions } from './ComprehensionQuestions';
import type { StepProps } from './stepProps';
import { TaughtWordPanel, TaughtWordText } from './TaughtWords';
import { Tip } from './Tip';

export function ReadingStep({ lesson, payload, controls }: StepProps<Reading>): ReactNode {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<'text' | 'questions'>('text');
  const [selectedEntry, setSelectedEntry] = useState<VocabularyEntry | null>(null);

  if (phase === 'questions') {
    return (
      <ComprehensionQuestions
        lesson={lesson}
        payload={payload.questions}
        controls={{ ...controls, onBack: () => setPhase('text') }}
        context={<CollapsiblePassage title={payload.title} text={payload.text} />}
      />
    );
  }
  return (
    <StepPage
      controls={{
        ...controls,
        nextLabel: t('lesson.next.questions'),
        onNext: () => setPhase('questions'),
        onBack: selectedEntry ? () => setSelectedEntry(null) : controls.onBack,
      }}
      pose="thinking"
      title={payload.title}
      bottomPanel={
        selectedEntry && (
          <TaughtWordPanel
            entry={selectedEntry}
            targetLang={lesson.targetLang}
            onClose={() => setSelectedEntry(null)}
          />
        )
      }
    >
      <Tip>{t('lesson.wordTip')}</Tip>
      <Entrance>
        <Card gap="sm">
          {payload.text.split(/\n+/).map((paragraph, index) => (
            <TaughtWordText
              key={index}
              lesson={lesson}
              text={paragraph}
              onWordPress={setSelectedEntry}
            />
          ))}
        </Card>
      </Entrance>
    </StepPage>
  );
}
