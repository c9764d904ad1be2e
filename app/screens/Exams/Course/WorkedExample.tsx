import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamWorkedExample } from '@/api/generated';
import { EmphasizedText } from '@/components/EmphasizedText';
import { ClipPlayer } from '@/components/speech/ClipPlayer';
import { Button, Card, Row, Text } from '@/design-system';

import { Avatar } from '../Avatar';
import { Figure } from '../figures/Figure';
import { LabeledBlock } from '../LabeledBlock';

function Solution({
  example: { steps, answer, audioText },
}: {
  example: ExamWorkedExample;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      {steps.map((step, index) => (
        <Row key={step} gap="sm" align="flex-start">
          <Avatar size={28} tone="brand" content={String(index + 1)} />
          <EmphasizedText>{step}</EmphasizedText>
        </Row>
      ))}
      <LabeledBlock label={t('exams.lessons.answer')} color="success">
        <EmphasizedText weight="semibold">{answer}</EmphasizedText>
      </LabeledBlock>
      {audioText && (
        <LabeledBlock label={t('exams.review.transcript')}>
          <Text>{audioText}</Text>
        </LabeledBlock>
      )}
    </Card>
  );
}

/** The solution starts hidden, so that the learner can try the question first. */
export function WorkedExample({ example }: { example: ExamWorkedExample }): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const { text, audioText, figure, question } = example;
  return (
    <>
      {audioText && <ClipPlayer source={{ text: audioText, targetLang: 'en' }} />}
      {text && (
        <Card>
          <EmphasizedText>{text}</EmphasizedText>
        </Card>
      )}
      <Figure figure={figure} />
      <EmphasizedText variant="cardTitle">{question}</EmphasizedText>
      {isRevealed ? (
        <Solution example={example} />
      ) : (
        <Button
          variant="secondary"
          size="medium"
          label={t('exams.lessons.showSolution')}
          onPress={() => setIsRevealed(true)}
        />
      )}
    </>
  );
}
