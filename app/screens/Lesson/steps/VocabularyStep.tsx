import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VocabularyEntry } from '@/api/generated';
import { StepPage } from '@/components/StepPage';
import { getDecorativeFill } from '@/design-system';

import { ItemCard } from './ItemCard';
import type { StepProps } from './stepProps';
import { WordDetails } from './WordDetails';

export function VocabularyStep({
  lesson,
  payload,
  controls,
}: StepProps<VocabularyEntry[]>): ReactNode {
  const { t } = useTranslation();
  return (
    <StepPage
      controls={controls}
      pose="neutral"
      title={t('lesson.newWords', { count: payload.length })}
    >
      {payload.map((entry, index) => (
        <ItemCard key={entry.word} index={index}>
          <WordDetails
            entry={entry}
            targetLang={lesson.targetLang}
            fill={getDecorativeFill(index)}
          />
        </ItemCard>
      ))}
    </StepPage>
  );
}
