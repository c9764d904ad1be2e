import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import type { CardRecord } from '@/api/generated';
import { EmphasizedText } from '@/components/EmphasizedText';
import { Mascot } from '@/components/Mascot';
import { PartOfSpeechLabel } from '@/components/PartOfSpeechLabel';
import { getPicture } from '@/components/pictures';
import { SpeakButton } from '@/components/speech/SpeakButton';
import {
  Card,
  Column,
  Divider,
  getDecorativeFill,
  Halo,
  Icon,
  Row,
  spacing,
  Text,
  type TextProps,
} from '@/design-system';
import { bindPunctuation } from '@/domain/punctuation';
import { useLocalization } from '@/hooks/useLocalization';

/** The usual height of everything on the screen except the picture. */
const CONTENT_HEIGHT = 590;

/** A card saved from the tutor holds a whole sentence. */
function getWordVariant(word: string): TextProps['variant'] {
  if (word.length <= 10) return 'hero';
  if (word.length <= 15) return 'title';
  return word.length <= 60 ? 'section' : 'cardTitle';
}

interface CardFaceProps {
  card: CardRecord;
  index: number;
  isRevealed: boolean;
  onReveal: () => void;
}

/** The picture gives the meaning away, so it appears together with the translations. */
export function CardFace({ card, index, isRevealed, onReveal }: CardFaceProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText, findTranslation } = useLocalization();
  const pictureSize = clamp(useWindowDimensions().height - CONTENT_HEIGHT, 80, 170);
  const { word, example, targetLang } = card;
  const translation = isRevealed ? localizeText(card.translation) : '';
  const exampleTranslation = isRevealed ? findTranslation(card.exampleTranslation) : undefined;

  return (
    // Screen readers use the "Show answer" button instead.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={isRevealed ? undefined : onReveal}
      style={styles.growing}
    >
      <Card style={styles.card}>
        <Card fill={isRevealed ? getDecorativeFill(index) : 'brand'} style={styles.picture}>
          <Halo diameter={pictureSize * 2.3}>
            <Halo diameter={pictureSize * 1.45}>
              {isRevealed ? (
                <Icon icon={getPicture(card.picture)} size={pictureSize * 0.9} />
              ) : (
                <Mascot pose="thinking" size={pictureSize * 1.2} />
              )}
            </Halo>
          </Halo>
        </Card>
        <Column gap="sm" style={styles.text}>
          <Row gap="sm">
            <Column flex={1} gap="xxs">
              <PartOfSpeechLabel entry={card} />
              <Text role="heading" variant={getWordVariant(word)} weight="extrabold">
                {bindPunctuation(word)}
              </Text>
              {translation !== '' && (
                <EmphasizedText
                  aria-live="polite"
                  variant="cardTitle"
                  weight="semibold"
                  color="brand"
                >
                  {translation}
                </EmphasizedText>
              )}
            </Column>
            <SpeakButton source={{ text: word, targetLang }} variant="brand" size={56} />
          </Row>
          {example !== '' && (
            <>
              <Divider />
              <Row gap="xs">
                <Column flex={1} gap="xxs">
                  <EmphasizedText
                    variant="cardTitle"
                    weight="medium"
                    emphasis={{ color: 'brand', weight: 'bold' }}
                  >
                    {bindPunctuation(example)}
                  </EmphasizedText>
                  {exampleTranslation !== undefined && (
                    <Text variant="bodySmall" color="secondary">
                      {exampleTranslation}
                    </Text>
                  )}
                </Column>
                <SpeakButton
                  source={{ text: example, targetLang }}
                  label={t('flashcards.listenToExample')}
                  style={styles.exampleButton}
                />
              </Row>
            </>
          )}
        </Column>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 0 },
  picture: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 0 },
  text: { padding: spacing.lg },
  exampleButton: { marginRight: 6 },
});
