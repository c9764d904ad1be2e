import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamSectionScore } from '@/api/generated';
import { Column, ProgressBar, Row, Text, Touchable } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';

import { SectionTile } from '../sections';
import { useExamFormat } from '../useExamFormat';

interface SectionScoreRowProps {
  score: ExamSectionScore;
  maxBand: number;
  onPress: () => void;
}

export function SectionScoreRow({ score, maxBand, onPress }: SectionScoreRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  const { formatBand } = useExamFormat();
  const { section, band, rawScore, maxRawScore, hasUnscoredAnswers } = score;
  const name = t(`exams.sections.${section}`);
  return (
    <Touchable onPress={onPress}>
      <Row gap="sm">
        <SectionTile section={section} />
        <Column flex={1} gap="xxs">
          <Row gap="sm">
            <Text weight="semibold" style={{ flex: 1 }}>
              {name}
            </Text>
            {rawScore !== null && (
              <Text variant="caption" color="secondary">
                {formatNumber(rawScore, { maximumFractionDigits: 1 })} / {maxRawScore}
              </Text>
            )}
            <Text variant="section" weight="extrabold">
              {formatBand(band)}
            </Text>
          </Row>
          {band !== null && <ProgressBar label={name} fraction={band / maxBand} height={8} />}
          {(band === null || hasUnscoredAnswers) && (
            <Text variant="caption" color="secondary">
              {band === null
                ? t('exams.result.unscoredSection')
                : t('exams.result.unscoredAnswers')}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
