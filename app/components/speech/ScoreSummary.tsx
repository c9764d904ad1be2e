import retryIcon from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { SpeechAttemptRead } from '@/api/generated';
import { Badge, Column, CountUp, ProgressRing, Row, Text } from '@/design-system';
import { getScoreTone, isPassingScore, listWeakWords, MAX_SCORE } from '@/domain/pronunciation';
import { useServices } from '@/services/context';

// Larger text does not fit inside the ring.
const MAX_RING_FONT_SCALE = 1.1;

interface ScoreSummaryProps {
  attempt: SpeechAttemptRead;
  isCompact?: boolean;
}

/** An attempt's score and verdict, which are also announced and felt. */
export function ScoreSummary({ attempt, isCompact }: ScoreSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { score } = attempt;
  const tone = getScoreTone(score);
  const isPassed = isPassingScore(score);
  const weakWordCount = listWeakWords(attempt.wordScores).length;
  const verdict = t(`speech.verdicts.${tone}`);

  useEffect(() => {
    haptics.playPattern(isPassed ? 'success' : 'failure');
    AccessibilityInfo.announceForAccessibility(`${verdict} ${score} ${t('speech.scoreScale')}`);
  }, [haptics, isPassed, score, t, verdict]);

  return (
    <Row gap="md">
      <ProgressRing
        label={t('speech.score')}
        fraction={score / MAX_SCORE}
        size={isCompact ? 88 : 116}
        fill={tone}
      >
        <CountUp
          value={score}
          variant={isCompact ? 'title' : 'hero'}
          maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
        />
        {!isCompact && (
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
            {t('speech.scoreScale')}
          </Text>
        )}
      </ProgressRing>
      <Column flex={1} gap="xxs" align="flex-start">
        <Badge
          fill={tone}
          icon={isPassed ? checkmarkIcon : retryIcon}
          label={isPassed ? t('speech.passed') : t('speech.notPassed')}
        />
        <Text role="heading" variant={isCompact ? 'section' : 'title'}>
          {verdict}
        </Text>
        <Text variant="bodySmall" color="secondary">
          {weakWordCount > 0
            ? t('speech.weakWords', { count: weakWordCount })
            : t('speech.noWeakWords')}
        </Text>
      </Column>
    </Row>
  );
}
