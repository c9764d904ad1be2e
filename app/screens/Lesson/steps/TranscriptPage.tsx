import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Listening, VocabularyEntry } from '@/api/generated';
import { StepPage } from '@/components/StepPage';
import { Card, Entrance, spacing, Text, useTheme } from '@/design-system';

import { DialoguePlayer } from './DialoguePlayer';
import type { StepProps } from './stepProps';
import { TaughtWordPanel, TaughtWordText } from './TaughtWords';

export function TranscriptPage({ lesson, payload, controls }: StepProps<Listening>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [lineIndex, setLineIndex] = useState<number | null>(null);
  const [selectedEntry, setSelectedEntry] = useState<VocabularyEntry | null>(null);
  const { targetLang } = lesson;
  const firstSpeaker = payload.lines[0]?.speaker;

  const wordPanel = selectedEntry && (
    <TaughtWordPanel
      entry={selectedEntry}
      targetLang={targetLang}
      onClose={() => setSelectedEntry(null)}
    />
  );
  return (
    <StepPage
      controls={selectedEntry ? { ...controls, onBack: () => setSelectedEntry(null) } : controls}
      pose="listening"
      title={t('lesson.transcript')}
      bottomPanel={wordPanel}
    >
      <DialoguePlayer listening={payload} targetLang={targetLang} onLineChange={setLineIndex} />
      {payload.lines.map(({ speaker, text }, index) => (
        <Entrance key={index} index={index}>
          <Card
            style={[
              styles.line,
              speaker === firstSpeaker ? styles.leftLine : styles.rightLine,
              index === lineIndex && { borderColor: colors.progress },
            ]}
          >
            <Text variant="label" color="secondary">
              {speaker}
            </Text>
            <TaughtWordText lesson={lesson} text={text} onWordPress={setSelectedEntry} />
          </Card>
        </Entrance>
      ))}
    </StepPage>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '92%',
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  leftLine: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  rightLine: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
});
