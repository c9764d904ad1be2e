import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Level } from '@/api/generated';
import { Flag } from '@/components/Flag';
import { SectionFallback } from '@/components/states/SectionFallback';
import { Card, Column, ProgressRing, Row, Text } from '@/design-system';
import { getLevelCompletion } from '@/domain/courseProgress';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useCourseProgress } from '@/hooks/useCourseProgress';
import { useLocalization } from '@/hooks/useLocalization';

function LevelRing({ level, fraction }: { level: Level; fraction: number }): ReactNode {
  const { formatNumber } = useLocalization();
  const isStarted = fraction > 0;
  return (
    <Column gap="xxs" align="center">
      <ProgressRing label={level} fraction={fraction} size={45}>
        <Text
          variant="bodySmall"
          weight="bold"
          color={isStarted ? 'text' : 'secondary'}
          maxFontSizeMultiplier={1.3}
        >
          {level}
        </Text>
      </ProgressRing>
      <Text aria-hidden variant="caption" weight="bold" color={isStarted ? 'brand' : 'secondary'}>
        {formatNumber(fraction, { style: 'percent' })}
      </Text>
    </Column>
  );
}

export function LevelCompletionCard(): ReactNode {
  const { t } = useTranslation();
  const { targetLang } = useActiveEnrollment();
  const progressQuery = useCourseProgress();
  const progress = progressQuery.data;
  const title = t('progress.levelCompletion');

  if (!progress)
    return <SectionFallback title={title} query={progressQuery} skeletonHeight={132} />;
  return (
    <Card gap="sm">
      <Row gap="xs" justify="space-between">
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Flag language={targetLang} size={22} />
      </Row>
      <Row justify="space-between">
        {Object.values(Level).map((level) => (
          <LevelRing
            key={level}
            level={level}
            fraction={getLevelCompletion(progress, level).fraction}
          />
        ))}
      </Row>
    </Card>
  );
}
