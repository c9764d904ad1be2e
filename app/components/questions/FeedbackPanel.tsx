import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import dismissIcon from '@iconify-icons/fluent/dismiss-24-filled';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TargetLanguage } from '@/api/generated';
import {
  BottomPanel,
  Button,
  Column,
  Entrance,
  IconTile,
  Row,
  Text,
  useAnnouncement,
} from '@/design-system';
import { stripEmphasis } from '@/domain/emphasis';
import type { Answer, Question } from '@/domain/questions';
import type { Verdict } from '@/domain/typedAnswers';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLocalization } from '@/hooks/useLocalization';

import { EmphasizedText } from '../EmphasizedText';
import { Mascot } from '../Mascot';

const VERDICT_STYLES = {
  correct: { tone: 'success', icon: checkmarkIcon, pose: 'celebrating' },
  accentMismatch: { tone: 'warning', icon: checkmarkIcon, pose: 'thinking' },
  incorrect: { tone: 'danger', icon: dismissIcon, pose: 'concerned' },
} as const;

function formatSolution(question: Question): string {
  if (question.type !== 'match') return question.answer;
  return question.pairs.map((pair) => pair.join('\u00a0→ ')).join('\n');
}

interface FeedbackPanelProps {
  question: Question;
  targetLang: TargetLanguage;
  answer: Answer;
  verdict: Verdict;
  continueLabel: string;
  isLoading?: boolean;
  onContinue: () => void;
}

export function FeedbackPanel({
  question,
  targetLang,
  answer,
  verdict,
  continueLabel,
  isLoading,
  onContinue,
}: FeedbackPanelProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const isShortWindow = useIsShortWindow();
  const { tone, icon, pose } = VERDICT_STYLES[verdict];

  const title =
    verdict === 'correct'
      ? t('questions.verdicts.correct', { lng: targetLang })
      : t(`questions.verdicts.${verdict}`);
  const isSpoken = answer.kind === 'speech';
  const solution = verdict === 'correct' || isSpoken ? null : formatSolution(question);
  const reason = isSpoken
    ? t('questions.pronunciationScore', { score: answer.score })
    : localizeText(question.reason);

  useAnnouncement(stripEmphasis(compact([title, solution, reason]).join('\n')));

  const continueButton = (
    <Button variant={tone} label={continueLabel} isLoading={isLoading} onPress={onContinue} />
  );
  const explanation = (
    <>
      {solution !== null && (
        <Column>
          <Text variant="bodySmall" color="secondary">
            {t('questions.solution')}
          </Text>
          <EmphasizedText weight="bold">{solution}</EmphasizedText>
        </Column>
      )}
      <EmphasizedText>{reason}</EmphasizedText>
    </>
  );
  // At full width the explanation takes fewer lines, and the panel covers less of the question.
  const isFullWidth = isShortWindow || solution !== null;
  return (
    <Entrance>
      <BottomPanel maxHeightFraction={0.65} footer={continueButton}>
        <Column gap="xs">
          <Row gap="xs">
            <Column flex={1} gap="xs">
              <Row gap="xs">
                <IconTile icon={icon} fill={tone} size={32} />
                <Text role="heading" variant="section" weight="extrabold" color={tone}>
                  {title}
                </Text>
              </Row>
              {!isFullWidth && explanation}
            </Column>
            <Mascot pose={pose} size={isFullWidth ? 48 : 104} />
          </Row>
          {isFullWidth && explanation}
        </Column>
      </BottomPanel>
    </Entrance>
  );
}
