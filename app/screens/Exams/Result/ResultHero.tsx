import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ExamResult } from '@/api/generated';
import { Mascot } from '@/components/Mascot';
import { Column, CountUp, Halo, Row, spacing, Text } from '@/design-system';

import { useExamFormat } from '../useExamFormat';

export function ResultHero({
  result: { total, maxBand, level, comparableTotal },
}: {
  result: ExamResult;
}): ReactNode {
  const { t } = useTranslation();
  const { formatBand } = useExamFormat();
  const { width, height } = useWindowDimensions();
  const mascotSize = Math.min(width * 0.46, height * 0.21);
  return (
    <Row style={styles.hero}>
      <Column flex={1} style={styles.text}>
        <Text variant="label">{t('exams.result.label')}</Text>
        {total === null ? (
          <Text variant="title">{t('exams.result.notScored')}</Text>
        ) : (
          <>
            <Row gap="xxs" align="baseline">
              <CountUp
                variant="display"
                style={styles.number}
                value={total * 2}
                formatValue={(halfBands) => formatBand(halfBands / 2)}
              />
              <Text
                variant="cardTitle"
                color="secondary"
                maxFontSizeMultiplier={1}
                style={styles.number}
              >
                /{maxBand}
              </Text>
            </Row>
            <Text variant="cardTitle" maxFontSizeMultiplier={1.2}>
              {level ? t('exams.result.level', { level }) : t('exams.result.belowB1')}
            </Text>
          </>
        )}
        {comparableTotal !== null && (
          <Text variant="bodySmall" weight="medium">
            {t('exams.result.comparableTotal', { comparableTotal })}
          </Text>
        )}
      </Column>
      <Halo diameter={mascotSize * 1.6}>
        <Mascot pose={(total ?? 0) > maxBand / 2 ? 'celebrating' : 'neutral'} size={mascotSize} />
      </Halo>
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingBottom: spacing.md },
  text: { zIndex: 1 },
  // On a narrow phone the band overlaps the halo instead of wrapping.
  number: { flexShrink: 0 },
});
