import { type ComponentRef, Fragment, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { ExamPart } from '@/api/generated';
import { spacing, Text } from '@/design-system';

import { GroupHeader } from './GroupHeader';
import { QuestionField } from './QuestionField';
import type { AnswerQueue } from '../Attempt/AnswerQueue';

// Keeps an essay's word count above the keyboard.
const KEYBOARD_OFFSET = 64;

export interface QuestionListProps {
  part: ExamPart;
  queue: AnswerQueue;
  /** Each new object with a `number` scrolls to that question. */
  scrollTarget: { number?: number };
}

export function QuestionList({ part, queue, scrollTarget }: QuestionListProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);

  useEffect(() => {
    if (!contentRef.current) return;
    targetRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y }),
    );
  }, [scrollTarget]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_OFFSET}
      // A long essay fills the screen, and iOS has no key that closes a multiline keyboard.
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={styles.list}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {part.passage.length === 0 && (
          <Text role="heading" variant="cardTitle">
            {part.title}
          </Text>
        )}
        {part.groups.map((group, index) => (
          <Fragment key={index}>
            <GroupHeader group={group} />
            {group.questions.map((question) => (
              <View
                key={question.number}
                ref={question.number === scrollTarget.number ? targetRef : null}
                collapsable={false}
                style={styles.question}
              >
                <QuestionField question={question} queue={queue} />
              </View>
            ))}
          </Fragment>
        ))}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: spacing.sm, paddingTop: spacing.xxs },
  question: { paddingBottom: spacing.sm },
});
