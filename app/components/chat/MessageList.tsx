import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChatMessageRead, Correction } from '@/api/generated';
import { spacing } from '@/design-system';

import { LearnerBubble, TutorBubble } from './Bubbles';
import { CorrectionCard } from './CorrectionCard';
import { findReply } from './messages';
import { TypingIndicator } from './TypingIndicator';
import type { Conversation } from './useConversation';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.05,
  animateAutoScrollToBottom: false,
};

type ListItem = { id: string } & (
  | { type: 'tutor'; message: ChatMessageRead }
  | { type: 'learner'; text: string; correction: Correction | null }
  | { type: 'footer'; content: ReactNode }
);

function createMessageItems(messages: ChatMessageRead[]): ListItem[] {
  return messages.map((message, index) => {
    const { id, role, text } = message;
    if (role === 'tutor') return { id, type: 'tutor', message };
    return { id, type: 'learner', text, correction: messages[index + 1]?.correction ?? null };
  });
}

interface MessageRowProps {
  item: ListItem;
  onTranslationToggle?: () => void;
}

function MessageRow({ item, onTranslationToggle }: MessageRowProps): ReactNode {
  return (
    <View style={styles.item}>
      {item.type === 'tutor' && (
        <TutorBubble message={item.message} onTranslationToggle={onTranslationToggle} />
      )}
      {item.type === 'learner' && <LearnerBubble text={item.text} correction={item.correction} />}
      {item.type === 'learner' && item.correction && (
        <CorrectionCard correction={item.correction} style={styles.correction} />
      )}
      {item.type === 'footer' && item.content}
    </View>
  );
}

interface MessageListProps {
  conversation: Conversation;
  header?: ReactElement | null;
  /** Follows the newest message, except while a reply is pending. */
  footer: ReactNode;
  onStartReached?: () => void;
}

/** A thread that opens at its newest message. It extends over its parent's gutter. */
export function MessageList({
  conversation,
  header,
  footer,
  onStartReached,
}: MessageListProps): ReactNode {
  const { messages, pendingDraft } = conversation;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [height, setHeight] = useState(0);

  const messageItems = useMemo(() => createMessageItems(messages), [messages]);
  // A retried message is already in the thread when only its response was lost.
  const pendingExchange = pendingDraft && (
    <>
      {!findReply(messages, pendingDraft) && (
        <LearnerBubble text={pendingDraft.text} correction={null} />
      )}
      <TypingIndicator />
    </>
  );
  // The footer is an item because startRenderingFromBottom ignores a ListFooterComponent. It holds
  // the pending message because FlashList throws when it loses an item that it is scrolling to.
  const items: ListItem[] = [
    ...messageItems,
    { id: 'footer', type: 'footer', content: pendingExchange ?? footer },
  ];
  const newestId = pendingDraft?.id ?? messages.at(-1)?.id;

  const scrollToEnd = useCallback(() => listRef.current?.scrollToEnd({ animated: false }), []);
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => (
      <MessageRow
        item={item}
        onTranslationToggle={item.id === newestId ? scrollToEnd : undefined}
      />
    ),
    [newestId, scrollToEnd],
  );

  // The height changes with the keyboard and the input, which would hide the newest message.
  useEffect(() => {
    if (isLoaded) scrollToEnd();
  }, [isLoaded, newestId, height, scrollToEnd]);

  return (
    <View style={styles.list} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.item}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onLoad={() => setIsLoaded(true)}
        onStartReached={onStartReached}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.md },
  item: { gap: 6, paddingVertical: 5, paddingHorizontal: spacing.md },
  correction: { alignSelf: 'flex-end', width: '88%', borderTopRightRadius: spacing.xs },
});
