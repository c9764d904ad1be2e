import turtleIcon from '@iconify-icons/fluent/animal-turtle-24-filled';
import topicsIcon from '@iconify-icons/fluent/grid-24-filled';
import languageIcon from '@iconify-icons/fluent/local-language-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ChatMessageRead, ChatThreadRead } from '@/api/generated';
import { createDraft } from '@/components/chat/draft';
import type { Conversation } from '@/components/chat/useConversation';
import { Button, spacing } from '@/design-system';
import { usePlayback } from '@/hooks/speech/usePlayback';

import { PhraseSheet } from './PhraseSheet';
import { TopicSheet } from './TopicSheet';

interface QuickActionsProps {
  thread: ChatThreadRead;
  conversation: Conversation;
  isLimitReached: boolean;
  refreshThread: () => unknown;
}

export function QuickActions({
  thread,
  conversation,
  isLimitReached,
  refreshThread,
}: QuickActionsProps): ReactNode {
  const { t } = useTranslation();
  const { playAudio } = usePlayback();
  const [openSheet, setOpenSheet] = useState<'phrases' | 'topics' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function repeatSlowly(): void {
    const audioUrl = conversation.messages.at(-1)?.slowAudioUrl;
    if (audioUrl) void playAudio({ audioUrl });
  }

  function insertPhrase(text: string): void {
    conversation.setDraft(createDraft(`${conversation.draft.text.trim()} ${text}`.trim()));
    closeSheet();
  }

  function addTopicMessage(message: ChatMessageRead): void {
    conversation.addMessages([message]);
    conversation.speakMessage(message);
    refreshThread();
    closeSheet();
  }

  const actions = [
    { icon: languageIcon, label: t('tutor.phrases.title'), onPress: () => setOpenSheet('phrases') },
    { icon: topicsIcon, label: t('tutor.topics.open'), onPress: () => setOpenSheet('topics') },
    { icon: turtleIcon, label: t('tutor.slower'), onPress: repeatSlowly },
  ];
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {actions.map((action) => (
          <Button
            key={action.label}
            size="small"
            variant="secondary"
            style={styles.action}
            {...action}
          />
        ))}
      </ScrollView>
      <PhraseSheet
        isOpen={openSheet === 'phrases'}
        onClose={closeSheet}
        onInsert={isLimitReached || conversation.pendingDraft ? undefined : insertPhrase}
      />
      <TopicSheet
        isOpen={openSheet === 'topics'}
        thread={thread}
        onClose={closeSheet}
        onTopicOpen={addTopicMessage}
        onThreadCreate={refreshThread}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  // The vertical padding contains the buttons' hit slop.
  content: { gap: spacing.xs, paddingVertical: 2, paddingHorizontal: spacing.md },
  action: { gap: 6, paddingHorizontal: spacing.sm },
});
