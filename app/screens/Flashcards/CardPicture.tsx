import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Mascot } from '@/components/Mascot';
import { getPicture } from '@/components/pictures';
import {
  Card,
  Column,
  FlexibleArtwork,
  getDecorativeFill,
  Halo,
  Icon,
  spacing,
  Text,
} from '@/design-system';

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
  const isPictureVisible = isRevealed && picture !== null;
  const mascot = MASCOT_SIDES[isRevealed ? 'back' : 'front'];

  return (
    <Card fill={isPictureVisible ? getDecorativeFill(index) : mascot.fill} style={styles.card}>
      <Column justify="center" style={styles.artwork}>
        <FlexibleArtwork minHeight={56} maxHeight={220}>
          {(size) => (
            <Halo diameter={size * 1.45} style={{ height: size }}>
              <Halo diameter={size * 0.92}>
                {isPictureVisible ? (
                  <Icon icon={getPicture(picture)} size={size * 0.82} />
                ) : (
                  <Mascot pose={mascot.pose} size={size} />
                )}
              </Halo>
            </Halo>
          )}
        </FlexibleArtwork>
      </Column>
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
  artwork: { flexGrow: 1 },
});
