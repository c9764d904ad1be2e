import translateIcon from '@iconify-icons/fluent/translate-24-filled';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChatMessageRead, Correction } from '@/api/generated';
import { Card, Column, Divider, IconButton, Row, spacing, Span, Text } from '@/design-system';
import { bindPunctuation } from '@/domain/punctuation';

import { splitCorrection } from './correctionSegments';
import { EmphasizedText } from '../EmphasizedText';
import { SpeakButton } from '../speech/SpeakButton';

function UnderlinedMistakes({ correction }: { correction: Correction }): ReactNode {
  return splitCorrection(correction).map(({ kind, text }, index) => {
    if (kind !== 'removed') return kind === 'unchanged' && text;
    return (
      <Span key={index} weight="bold" style={styles.mistake}>
        {text}
      </Span>
    );
  });
}

interface LearnerBubbleProps {
  text: string;
  correction: Correction | null;
}

export function LearnerBubble({ text, correction }: LearnerBubbleProps): ReactNode {
  return (
    <Card fill="brand" style={styles.learnerBubble}>
      <Text weight="medium">
        {correction ? <UnderlinedMistakes correction={correction} /> : text}
      </Text>
    </Card>
  );
}

interface TutorBubbleProps {
  message: ChatMessageRead;
  onTranslationToggle?: () => void;
}

export function TutorBubble({ message, onTranslationToggle }: TutorBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { id, text, translation, note, audioUrl, slowAudioUrl } = message;
  const [isTranslated, setIsTranslated] = useRecyclingState(false, [id]);
  // The keys stop the playback state from moving to another message when the row is recycled.
  const slowButton = slowAudioUrl && (
    <SpeakButton key={id} source={{ audioUrl: slowAudioUrl, speed: 'slow' }} />
  );

  function toggleTranslation(): void {
    setIsTranslated(!isTranslated);
    onTranslationToggle?.();
  }

  return (
    <Row gap="xxs">
      <Card style={styles.tutorBubble}>
        <Row justify="space-between">
          <Text style={styles.line}>{bindPunctuation(text)}</Text>
          {audioUrl && <SpeakButton key={id} source={{ audioUrl }} />}
        </Row>
        {isTranslated && (
          <Row justify="space-between">
            <Text variant="bodySmall" color="secondary" style={styles.line}>
              {translation}
            </Text>
            {slowButton}
          </Row>
        )}
        {note !== null && (
          <Column gap="xs" style={styles.note}>
            <Divider />
            <EmphasizedText variant="bodySmall">{note}</EmphasizedText>
          </Column>
        )}
      </Card>
      {translation === null ? (
        slowButton
      ) : (
        <IconButton
          variant={isTranslated ? 'secondary' : 'text'}
          icon={translateIcon}
          label={t('tutor.translate')}
          aria-expanded={isTranslated}
          onPress={toggleTranslation}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  learnerBubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingVertical: spacing.sm,
    borderBottomRightRadius: spacing.xs,
  },
  tutorBubble: {
    flexShrink: 1,
    paddingVertical: spacing.xxs,
    paddingRight: spacing.xxs,
    borderBottomLeftRadius: spacing.xs,
  },
  line: { paddingVertical: spacing.xs },
  note: { paddingRight: spacing.sm, paddingBottom: spacing.xs },
  mistake: { textDecorationLine: 'underline' },
});
