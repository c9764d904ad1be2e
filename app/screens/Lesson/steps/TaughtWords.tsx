import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LessonRead, TargetLanguage, VocabularyEntry } from '@/api/generated';
import { BottomPanel, Button, Entrance, Span, Text } from '@/design-system';
import { getVocabulary } from '@/domain/lessons';
import { bindPunctuation } from '@/domain/punctuation';
import { splitAtTaughtWords } from '@/domain/taughtWords';

import { WordDetails } from './WordDetails';

interface TaughtWordTextProps {
  lesson: LessonRead;
  text: string;
  onWordPress: (entry: VocabularyEntry) => void;
}

/** A paragraph in which the lesson's words can be tapped. */
export function TaughtWordText({ lesson, text, onWordPress }: TaughtWordTextProps): ReactNode {
  const segments = splitAtTaughtWords(bindPunctuation(text), getVocabulary(lesson));
  return (
    <Text style={styles.paragraph}>
      {segments.map(({ text: segmentText, entry }, index) =>
        entry ? (
          <Span
            key={index}
            role="link"
            color="brand"
            weight="semibold"
            style={styles.taughtWord}
            onPress={() => onWordPress(entry)}
          >
            {segmentText}
          </Span>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

interface TaughtWordPanelProps {
  entry: VocabularyEntry;
  targetLang: TargetLanguage;
  onClose: () => void;
}

/** A tapped word's meaning. The text stays in view, and another word can be tapped. */
export function TaughtWordPanel({ onClose, ...wordProps }: TaughtWordPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Entrance>
      <BottomPanel
        footer={<Button variant="secondary" label={t('lesson.closeWord')} onPress={onClose} />}
      >
        <WordDetails fill="violet" {...wordProps} />
      </BottomPanel>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  paragraph: { fontSize: 17, lineHeight: 28 },
  taughtWord: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
