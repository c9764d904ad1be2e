import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ExamPart } from '@/api/generated';
import { Card, SegmentedControl, spacing, Span, Text } from '@/design-system';

import { QuestionList, type QuestionListProps } from './QuestionList';

const LAYOUTS = ['passage', 'split', 'questions'] as const;
type Layout = (typeof LAYOUTS)[number];

function Passage({ part }: { part: ExamPart }): ReactNode {
  return (
    <ScrollView persistentScrollbar contentContainerStyle={styles.paragraphs}>
      <Text role="heading" variant="cardTitle">
        {part.title}
      </Text>
      {part.passage.map(({ label, text }, index) => (
        <Text key={index}>
          {label && (
            <Span weight="extrabold" color="brand">
              {`${label}  `}
            </Span>
          )}
          {text}
        </Text>
      ))}
    </ScrollView>
  );
}

/** A passage above its questions. Either can take the whole screen and keeps its scroll position. */
export function PartView({
  isKeyboardVisible,
  ...listProps
}: QuestionListProps & { isKeyboardVisible: boolean }): ReactNode {
  const { t } = useTranslation();
  const { part, scrollTarget } = listProps;
  const [selectedLayout, setSelectedLayout] = useState<Layout>('split');
  const [previousTarget, setPreviousTarget] = useState(scrollTarget);
  if (scrollTarget !== previousTarget) {
    setPreviousTarget(scrollTarget);
    if (selectedLayout === 'passage') setSelectedLayout('split');
  }
  if (part.passage.length === 0) return <QuestionList {...listProps} />;

  const layout = isKeyboardVisible ? 'questions' : selectedLayout;
  const passageStyle = {
    passage: styles.expanded,
    split: styles.split,
    questions: styles.collapsed,
  }[layout];
  return (
    <>
      {!isKeyboardVisible && (
        <SegmentedControl
          label={t('exams.stage.layout')}
          options={LAYOUTS.map((value) => ({ value, label: t(`exams.layouts.${value}`) }))}
          value={layout}
          onChange={setSelectedLayout}
        />
      )}
      <View style={styles.expanded}>
        <Card style={[styles.passage, passageStyle]}>
          <Passage part={part} />
        </Card>
        <View style={layout === 'passage' ? styles.collapsed : styles.expanded}>
          <QuestionList {...listProps} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  passage: { padding: 0 },
  paragraphs: { gap: spacing.sm, padding: spacing.md },
  expanded: { flex: 1 },
  split: { maxHeight: '48%', marginBottom: spacing.xs },
  // `display: 'none'` would unmount the native scroll view and lose its position.
  collapsed: { height: 0, overflow: 'hidden' },
});
