import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DrillPhrase, PartialWord } from '@/api/generated';
import { Mascot } from '@/components/Mascot';
import { SpeakButton } from '@/components/speech/SpeakButton';
import { LiveWords } from '@/components/speech/WordScores';
import {
  Card,
  Column,
  Entrance,
  fills,
  Halo,
  Row,
  spacing,
  Text,
  ThemeProvider,
} from '@/design-system';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { PhraseTranslation } from './PhraseTranslation';

interface PhrasePromptProps {
  phrase: DrillPhrase;
  words: PartialWord[];
  isListening: boolean;
}

export function PhrasePrompt({ phrase, words, isListening }: PhrasePromptProps): ReactNode {
  const { t } = useTranslation();
  const mascotSize = useIsShortWindow() ? 120 : 200;
  const { text } = phrase;

  return (
    <Entrance style={styles.growing}>
      <Card style={[styles.card, styles.growing]}>
        <ThemeProvider surface="mint">
          <Halo diameter={mascotSize * 1.7} style={[styles.artwork, styles.growing]}>
            <Mascot pose={isListening ? 'listening' : 'speaking'} size={mascotSize} />
          </Halo>
        </ThemeProvider>
        <Column gap="xs" justify="center" style={[styles.phrase, styles.growing]}>
          <Text variant="label" color="brand" align="center">
            {isListening ? t('drill.listening') : t('drill.instruction')}
          </Text>
          <LiveWords words={words} />
          <PhraseTranslation phrase={phrase} />
          <Row gap="sm" justify="center" style={styles.buttons}>
            <SpeakButton source={{ text }} variant="inverse" size={56} autoPlay />
            <SpeakButton source={{ text, speed: 'slow' }} variant="secondary" size={56} />
          </Row>
        </Column>
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  card: { padding: 0 },
  artwork: { overflow: 'hidden', backgroundColor: fills.mint },
  phrase: { padding: spacing.md },
  buttons: { paddingTop: spacing.xs },
});
