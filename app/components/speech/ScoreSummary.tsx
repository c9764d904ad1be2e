import retryIcon from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpeechAttemptRead } from '@/api/generated';
import { Badge, Column, CountUp, ProgressRing, Row, Text } from '@/design-system';
import { getScoreTone, isPassingScore, listWeakWords, MAX_SCORE } from '@/domain/pronunciation';
import { useScoreAnnouncement } from '@/hooks/speech/useScoreAnnouncement';

// Larger text does not fit inside the ring.
const MAX_RING_FONT_SCALE = 1.1;

interface ScoreSummaryProps {
  attempt: SpeechAttemptRead;
  isCompact?: boolean;
}

/** An attempt's score and verdict, which are also announced and felt. */
export function ScoreSummary({ attempt, isCompact }: ScoreSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { score } = attempt;
  const tone = getScoreTone(score);
  const isPassed = isPassingScore(score);
  const weakWordCount = listWeakWords(attempt.wordScores).length;
  useScoreAnnouncement(score);

  return (
    <Row gap="md">
      <ProgressRing
        label={t('speech.score')}
        fraction={score / MAX_SCORE}
        size={isCompact ? 88 : 116}
        fill={tone}
      >
        <CountUp value={score} variant={isCompact ? 'title' : 'hero'} />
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
          {t(`speech.verdicts.${tone}`)}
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
