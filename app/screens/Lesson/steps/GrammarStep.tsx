import type { ReactNode } from 'react';

import type { GrammarNote } from '@/api/generated';
import { EmphasizedText } from '@/components/EmphasizedText';
import { getPicture } from '@/components/pictures';
import { StepPage } from '@/components/StepPage';
import { getDecorativeFill, IconTile } from '@/design-system';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLocalization } from '@/hooks/useLocalization';

import { ExampleRow } from './ExampleRow';
import { FormTable } from './FormTable';
import { ItemCard } from './ItemCard';
import type { StepProps } from './stepProps';

export function GrammarStep({ lesson, payload, controls }: StepProps<GrammarNote>): ReactNode {
  const { localizeText } = useLocalization();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <StepPage controls={controls} pose="speaking" title={localizeText(payload.heading)}>
      <EmphasizedText>{localizeText(payload.explanation)}</EmphasizedText>
      {payload.table.length > 0 && <FormTable table={payload.table} />}
      {payload.examples.map((example, index) => (
        <ItemCard key={example.text} index={index}>
          <ExampleRow
            example={example}
            targetLang={lesson.targetLang}
            weight="semibold"
            leading={
              !isNarrowWindow && (
                <IconTile
                  icon={getPicture(example.picture)}
                  fill={getDecorativeFill(index)}
                  size={52}
                />
              )
            }
          />
        </ItemCard>
      ))}
    </StepPage>
  );
}
