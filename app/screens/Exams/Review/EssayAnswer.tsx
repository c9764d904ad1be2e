import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamAssessment } from '@/api/generated';
import { EmphasizedText } from '@/components/EmphasizedText';
import { CollapsiblePassage } from '@/components/questions/CollapsiblePassage';
import { Card, Text } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';

import { LabeledBlock } from '../LabeledBlock';
import { Correction } from './Correction';

export function EssayAnswer({
  assessment: { segments, wordCount, expected },
}: {
  assessment: ExamAssessment;
}): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const [sampleAnswer] = expected;
  return (
    <>
      {segments.length > 0 && (
        <LabeledBlock
          label={`${t('questions.yourAnswer')} · ${t('exams.wordCount', { count: wordCount ?? 0 })}`}
        >
          <Text selectable>
            {segments.map(({ text, correction }, index) =>
              correction ? (
                <Correction key={index} original={text} replacement={correction.replacement} />
              ) : (
                text
              ),
            )}
          </Text>
        </LabeledBlock>
      )}
      {segments.map(
        ({ text, correction }, index) =>
          correction && (
            <Card key={index} gap="xxs">
              <Text>
                <Correction original={text} replacement={correction.replacement} />
              </Text>
              <EmphasizedText variant="bodySmall" color="secondary">
                {localizeText(correction.reason)}
              </EmphasizedText>
            </Card>
          ),
      )}
      {sampleAnswer && (
        <CollapsiblePassage title={t('exams.review.sampleAnswer')} text={sampleAnswer} />
      )}
    </>
  );
}
