import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DrillPhrase, PartialWord } from '@/api/generated';
import { Mascot } from '@/components/Mascot';
import { ListenButtons } from '@/components/speech/ListenButtons';
import { LiveWords } from '@/components/speech/WordScores';
import { Card, Column, Entrance, FlexibleArtwork, Halo, spacing, Text } from '@/design-system';

import { PhraseTranslation } from './PhraseTranslation';

interface PhrasePromptProps {
  phrase: DrillPhrase;
  words: PartialWord[];
  isListening: boolean;
}

export function PhrasePrompt({ phrase, words, isListening }: PhrasePromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Entrance style={styles.growing}>
      <Card style={[styles.card, styles.growing]}>
        <Card fill="mint" style={styles.artwork}>
          <FlexibleArtwork minHeight={56} maxHeight={240}>
            {(size) => (
              <Halo diameter={size * 1.6}>
                <Mascot pose={isListening ? 'listening' : 'speaking'} size={size} />
              </Halo>
            )}
          </FlexibleArtwork>
        </Card>
        <Column gap="md" style={styles.phrase}>
          <Column gap="xs">
            <Text variant="label" color="brand" align="center">
              {isListening ? t('drill.listening') : t('drill.instruction')}
            </Text>
            <LiveWords words={words} />
            <PhraseTranslation phrase={phrase} />
          </Column>
          <ListenButtons autoPlay text={phrase.text} />
        </Column>
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  card: { padding: 0 },
  artwork: { flexGrow: 4, justifyContent: 'center', padding: spacing.xxs, borderRadius: 0 },
  phrase: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
});
