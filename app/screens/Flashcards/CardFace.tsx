import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import type { CardRecord } from '@/api/generated';
import { EmphasizedText } from '@/components/EmphasizedText';
import { SpeakButton } from '@/components/speech/SpeakButton';
import { ExampleText } from '@/components/vocabulary/ExampleText';
import { PartOfSpeechLabel } from '@/components/vocabulary/PartOfSpeechLabel';
import {
  Card,
  Column,
  Divider,
  Row,
  spacing,
  Text,
  type TextProps,
  useAnnouncement,
} from '@/design-system';
import { stripEmphasis } from '@/domain/emphasis';
import { bindPunctuation } from '@/domain/punctuation';
import { getMaxWordLength } from '@/domain/wordLength';
import { useLocalization } from '@/hooks/useLocalization';

import { CardPicture } from './CardPicture';

/** `text` is a word, or a whole sentence on a card that was saved from the tutor or a drill. */
function getWordVariant(text: string, fontScale: number): TextProps['variant'] {
  const textLength = text.length * fontScale;
  if (textLength <= 9) return 'hero';
  if (textLength <= 13) return 'title';
  return textLength <= 60 && getMaxWordLength(text) * fontScale <= 17 ? 'section' : 'cardTitle';
}

interface CardFaceProps {
  card: CardRecord;
  index: number;
  isRevealed: boolean;
  onReveal: () => void;
}

export function CardFace({ card, index, isRevealed, onReveal }: CardFaceProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText, findTranslation } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const { word, example, targetLang } = card;
  const translation = isRevealed ? localizeText(card.translation) : '';
  const exampleTranslation = isRevealed ? findTranslation(card.exampleTranslation) : undefined;
  useAnnouncement(stripEmphasis(translation));

  return (
    // Screen readers use the "Show answer" button instead.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={isRevealed ? undefined : onReveal}
      style={styles.growing}
    >
      <Card style={styles.card}>
        <CardPicture picture={card.picture} index={index} isRevealed={isRevealed} />
        <Column gap="sm" style={styles.text}>
          <Row gap="sm">
            <Column flex={1} gap="xxs">
              <PartOfSpeechLabel entry={card} />
              <Text role="heading" variant={getWordVariant(word, fontScale)} weight="extrabold">
                {bindPunctuation(word)}
              </Text>
              {translation !== '' && (
                <EmphasizedText variant="cardTitle" weight="semibold" color="brand">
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
                <ExampleText
                  text={example}
                  translation={exampleTranslation}
                  variant="cardTitle"
                  weight="medium"
                />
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
  text: { padding: spacing.lg },
  exampleButton: { marginRight: 6 },
});
