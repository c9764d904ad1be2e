import chevronDownIcon from '@iconify-icons/fluent/chevron-down-24-filled';
import chevronUpIcon from '@iconify-icons/fluent/chevron-up-24-filled';
import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import sparkleIcon from '@iconify-icons/fluent/sparkle-24-filled';
import { useRecyclingState } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Correction } from '@/api/generated';
import {
  Button,
  Card,
  Column,
  Divider,
  getTint,
  Icon,
  MIN_TOUCH_SIZE,
  Row,
  spacing,
  Span,
  Text,
  Touchable,
} from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useLocalization } from '@/hooks/useLocalization';

import { type CorrectionSegment, splitCorrection } from './correctionSegments';
import { EmphasizedText } from '../EmphasizedText';
import { PronunciationSheet } from '../speech/PronunciationSheet';
import { SaveCardButton } from '../vocabulary/SaveCardButton';

const THIN_SPACE = '\u2009';

function Segment({ kind, text }: CorrectionSegment): ReactNode {
  if (kind === 'unchanged') return text;
  if (kind === 'removed') {
    return (
      <Span color="danger" style={styles.removed}>
        {text}
      </Span>
    );
  }
  // Nested text ignores padding on phones, so no-break spaces widen the background.
  return (
    <>
      {THIN_SPACE}
      <Span color="success" style={styles.inserted}>{`\u00a0${text.trim()}\u00a0`}</Span>
    </>
  );
}

function CorrectionDetails({ correction }: { correction: Correction }): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = useLocalization();
  const { targetLang } = useActiveEnrollment();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { fixed, reason } = correction;
  return (
    <Column gap="sm" style={styles.details}>
      <EmphasizedText
        variant="bodySmall"
        color="secondary"
        emphasis={{ weight: 'bold', color: 'text' }}
      >
        {reason}
      </EmphasizedText>
      <Row wrap gap="xs">
        <Button
          size="small"
          variant="secondary"
          icon={microphoneIcon}
          label={t('tutor.correction.practice')}
          onPress={() => setIsSheetOpen(true)}
        />
        <SaveCardButton
          content={{ targetLang, word: fixed, translation: { [uiLanguage]: reason }, example: '' }}
        />
      </Row>
      <PronunciationSheet text={fixed} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Column>
  );
}

interface CorrectionCardProps {
  correction: Correction;
  style?: StyleProp<ViewStyle>;
}

export function CorrectionCard({ correction, style }: CorrectionCardProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [correction.original]);
  const hasSingleChange = correction.changes.length === 1;
  return (
    <Card style={[styles.card, style]}>
      <Row gap="xs">
        <Icon icon={sparkleIcon} size={16} color="success" />
        <Text variant="label" color="success">
          {hasSingleChange ? t('tutor.correction.single') : t('tutor.correction.multiple')}
        </Text>
      </Row>
      {/* A screen reader would read the removed words as part of the sentence. */}
      <Column accessible role="group" aria-label={correction.fixed} style={styles.sentence}>
        <Text weight="semibold">
          {splitCorrection(correction).map((segment, index) => (
            <Segment key={index} {...segment} />
          ))}
        </Text>
      </Column>
      <Divider />
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.expander}
      >
        <Text variant="bodySmall" weight="bold">
          {t('tutor.correction.why')}
        </Text>
        <Icon icon={isExpanded ? chevronUpIcon : chevronDownIcon} size={18} color="secondary" />
      </Touchable>
      {isExpanded && <CorrectionDetails correction={correction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  sentence: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  removed: { textDecorationLine: 'line-through' },
  inserted: { backgroundColor: getTint('success'), borderRadius: spacing.xs },
  expander: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
  details: { paddingBottom: spacing.md },
});
