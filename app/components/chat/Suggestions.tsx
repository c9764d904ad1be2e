import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, Text, Touchable, useTheme } from '@/design-system';
import { bindPunctuation } from '@/domain/punctuation';

import { createDraft } from './draft';
import type { Conversation } from './useConversation';

/** Answers to the newest message. A press fills the input, where the learner can adapt it. */
export function Suggestions({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { messages, draft, setDraft } = conversation;
  const suggestions = messages.at(-1)?.suggestions ?? [];
  if (suggestions.length === 0 || draft.text !== '') return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('tutor.suggestions')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {suggestions.map(({ text, translation }) => (
        <Touchable
          key={text}
          onPress={() => setDraft(createDraft(text))}
          style={[styles.suggestion, { borderColor: colors.progress }]}
        >
          <Text variant="bodySmall" weight="semibold" color="brand">
            {bindPunctuation(text)}
          </Text>
          {translation !== null && (
            <Text variant="caption" color="secondary">
              {translation}
            </Text>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.md },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  suggestion: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 270,
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.option,
  },
});
