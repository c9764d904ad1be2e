import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DrillPhrase, SpeechAttemptRead, WordScore } from '@/api/generated';
import { ClipPlayer } from '@/components/speech/ClipPlayer';
import { ScoreSummary } from '@/components/speech/ScoreSummary';
import { WordScores } from '@/components/speech/WordScores';
import { Card, Column, Divider, spacing } from '@/design-system';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { PhraseTranslation } from './PhraseTranslation';
import { WeakestWordTip } from './WeakestWordTip';
import { WordHelpSheet } from './WordHelpSheet';

interface PhraseResultProps {
  phrase: DrillPhrase;
  attempt: SpeechAttemptRead;
}

/** Shows the scores, and plays the model phrase and then the learner's recording for comparison. */
export function PhraseResult({ phrase, attempt }: PhraseResultProps): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  // The word outlasts `isHelpOpen`, so that the sheet keeps its content while it slides out.
  const [selectedWord, setSelectedWord] = useState<WordScore>();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const [hasModelClipEnded, setHasModelClipEnded] = useState(false);

  function openWordHelp(index: number): void {
    setSelectedWord(attempt.wordScores[index]);
    setIsHelpOpen(true);
  }

  return (
    <>
      <ScoreSummary attempt={attempt} isCompact={isShortWindow} />
      <Card gap="sm" style={styles.growing}>
        <Column gap="xs" justify="center" style={styles.growing}>
          <WordScores wordScores={attempt.wordScores} onWordPress={openWordHelp} />
          <PhraseTranslation phrase={phrase} />
        </Column>
        <Divider />
        <WeakestWordTip wordScores={attempt.wordScores} />
      </Card>
      <Card gap="xs" style={styles.clips}>
        <ClipPlayer
          autoPlay
          source={{ text: phrase.text }}
          label={t('speech.modelVoice')}
          onEnd={() => setHasModelClipEnded(true)}
        />
        <Divider />
        <ClipPlayer
          autoPlay={hasModelClipEnded}
          source={attempt}
          label={t('speech.learnerVoice')}
          fill="violet"
        />
      </Card>
      {selectedWord && (
        <WordHelpSheet
          key={selectedWord.word}
          isOpen={isHelpOpen}
          onClose={() => setIsHelpOpen(false)}
          phrase={phrase}
          wordScore={selectedWord}
          recordingUrl={attempt.audioUrl}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  clips: { paddingVertical: spacing.sm },
});
