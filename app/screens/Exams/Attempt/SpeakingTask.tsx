import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamRecordingQuestion } from '@/api/generated';
import { Card, Row, Text } from '@/design-system';

import { LabeledBlock } from '../LabeledBlock';

export function SpeakingTask({ question }: { question: ExamRecordingQuestion }): ReactNode {
  const { t } = useTranslation();
  const { prompt, cuePoints } = question;
  return (
    <>
      <Text role="heading" variant={cuePoints.length > 0 ? 'cardTitle' : 'section'}>
        {prompt ?? t('exams.speaking.repeat')}
      </Text>
      {cuePoints.length > 0 && (
        <Card>
          <LabeledBlock label={t('exams.speaking.cuePoints')}>
            {cuePoints.map((cuePoint) => (
              <Row key={cuePoint} gap="xs" align="flex-start">
                <Text aria-hidden color="brand">
                  •
                </Text>
                <Text style={{ flex: 1 }}>{cuePoint}</Text>
              </Row>
            ))}
          </LabeledBlock>
        </Card>
      )}
    </>
  );
}
