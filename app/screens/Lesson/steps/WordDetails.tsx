import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { TargetLanguage, VocabularyEntry } from '@/api/generated';
import { getPicture } from '@/components/pictures';
import { SpeakButton } from '@/components/speech/SpeakButton';
import { PartOfSpeechLabel } from '@/components/vocabulary/PartOfSpeechLabel';
import { Card, Column, Divider, type Fill, IconTile, Row, Text } from '@/design-system';
import { stripOuterPunctuation } from '@/domain/pronunciation';
import { getHeadword } from '@/domain/taughtWords';
import { getMaxWordLength } from '@/domain/wordLength';
import { useLocalization } from '@/hooks/useLocalization';

import { ExampleRow } from './ExampleRow';

const TILE_SIZE = 56;
const MAX_TITLE_LENGTH = 22;
const MAX_WORD_LENGTH_BESIDE_TILE = 18;

/** The word's picture, or its initial when no picture depicts it. */
function WordTile({ entry, fill }: { entry: VocabularyEntry; fill: Fill }): ReactNode {
  if (entry.picture)
    return <IconTile icon={getPicture(entry.picture)} fill={fill} size={TILE_SIZE} />;
  return (
    <Card aria-hidden fill={fill} style={styles.initialTile}>
      <Text variant="title">
        {stripOuterPunctuation(getHeadword(entry)).charAt(0).toUpperCase()}
      </Text>
    </Card>
  );
}

interface WordDetailsProps {
  entry: VocabularyEntry;
  targetLang: TargetLanguage;
  fill: Fill;
}

export function WordDetails({ entry, targetLang, fill }: WordDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const translation = localizeText(entry.translation);
  const hasTile =
    getMaxWordLength(entry.word, translation) * fontScale <= MAX_WORD_LENGTH_BESIDE_TILE;
  return (
    <Column gap="sm">
      <Row gap="sm">
        {hasTile && <WordTile entry={entry} fill={fill} />}
        <Row flex={1}>
          <Column flex={1}>
            <PartOfSpeechLabel entry={entry} />
            <Text
              variant={entry.word.length > MAX_TITLE_LENGTH ? 'body' : 'cardTitle'}
              weight="extrabold"
            >
              {entry.word}
            </Text>
            <Text weight="medium" color="brand">
              {translation}
            </Text>
          </Column>
          <SpeakButton
            source={{ text: entry.word, targetLang }}
            label={t('lesson.listenTo', { text: entry.word })}
          />
        </Row>
      </Row>
      <Divider />
      <ExampleRow example={entry.example} targetLang={targetLang} />
    </Column>
  );
}

const styles = StyleSheet.create({
  initialTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: 18,
  },
});
