import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, type Fill, Row, spacing, Text } from '@/design-system';
import { type Grade, GRADES } from '@/domain/scheduling';

const BUTTON_HEIGHT = 64;

export const GRADE_FILLS: Record<Grade, Fill> = {
  again: 'danger',
  hard: 'warning',
  good: 'success',
  easy: 'brand',
};

interface ReviewControlsProps {
  isRevealed: boolean;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

export function ReviewControls({ isRevealed, onReveal, onGrade }: ReviewControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text weight="semibold" align="center">
        {isRevealed ? t('flashcards.gradePrompt') : t('flashcards.recallPrompt')}
      </Text>
      {isRevealed ? (
        <Row gap="xs" align="stretch">
          {GRADES.map((grade) => (
            <Card
              key={grade}
              fill={GRADE_FILLS[grade]}
              onPress={() => onGrade(grade)}
              style={styles.grade}
            >
              <Text weight="bold" numberOfLines={1} adjustsFontSizeToFit>
                {t(`flashcards.grades.${grade}`)}
              </Text>
              <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
                {t(`flashcards.gradeCaptions.${grade}`)}
              </Text>
            </Card>
          ))}
        </Row>
      ) : (
        <Button label={t('flashcards.showAnswer')} onPress={onReveal} style={styles.reveal} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reveal: { minHeight: BUTTON_HEIGHT },
  grade: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
  },
});
