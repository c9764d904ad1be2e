import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Mascot } from '@/components/Mascot';
import { getPicture } from '@/components/pictures';
import { Card, getDecorativeFill, Halo, Icon, spacing, Text } from '@/design-system';

/** The usual height of everything on the screen except the picture. */
const CONTENT_HEIGHT = 590;
const MASCOT_SIDES = {
  front: { pose: 'thinking', fill: 'brand' },
  back: { pose: 'speaking', fill: 'mint' },
} as const;

interface CardPictureProps {
  picture: string | null;
  /** The card's position in its session. */
  index: number;
  isRevealed: boolean;
}

/** The picture shows the answer, so the mascot replaces it until the card is revealed. */
export function CardPicture({ picture, index, isRevealed }: CardPictureProps): ReactNode {
  const { t } = useTranslation();
  const size = clamp(useWindowDimensions().height - CONTENT_HEIGHT, 80, 170);
  const isPictureVisible = isRevealed && picture !== null;
  const mascot = MASCOT_SIDES[isRevealed ? 'back' : 'front'];

  return (
    <Card fill={isPictureVisible ? getDecorativeFill(index) : mascot.fill} style={styles.card}>
      <Halo diameter={size * 2.3} style={styles.halo}>
        <Halo diameter={size * 1.45}>
          {isPictureVisible ? (
            <Icon icon={getPicture(picture)} size={size} />
          ) : (
            <Mascot pose={mascot.pose} size={size * 1.2} />
          )}
        </Halo>
      </Halo>
      {isRevealed && index === 0 && (
        <Text aria-hidden variant="caption" color="secondary" align="center">
          {t('flashcards.swipeHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.sm, borderRadius: 0 },
  halo: { flexGrow: 1 },
});
