import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import playIcon from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ModuleRead } from '@/api/generated';
import {
  Column,
  fills,
  Icon,
  Row,
  spacing,
  Text,
  ThemeProvider,
  Touchable,
  useTheme,
} from '@/design-system';
import { getMaxWordLength } from '@/domain/wordLength';
import { useLocalization } from '@/hooks/useLocalization';

const NODES_PER_ROW = 3;
const NODE_SIZE = 56;
const RING_SIZE = 70;
const CONNECTOR_HEIGHT = 6;
const TITLE_CHARACTER_WIDTH = 8;
const STATUS_ICONS = { finished: checkmarkIcon, next: playIcon, locked: lockIcon };

type LessonStatus = keyof typeof STATUS_ICONS | 'open';

function LessonNode({ status, order }: { status: LessonStatus; order: number }): ReactNode {
  const { colors, surface } = useTheme();
  const isFilled = status === 'finished' || status === 'next';
  return (
    <View
      style={[styles.ring, { borderColor: status === 'next' ? colors.progress : 'transparent' }]}
    >
      <View style={[styles.node, { backgroundColor: isFilled ? fills.brand : colors.raised }]}>
        <ThemeProvider surface={isFilled ? 'brand' : surface}>
          {status === 'open' ? (
            <Text variant="section" color="secondary">
              {order}
            </Text>
          ) : (
            <Icon icon={STATUS_ICONS[status]} color={isFilled ? 'text' : 'secondary'} />
          )}
        </ThemeProvider>
      </View>
    </View>
  );
}

/** The line from a node to its right neighbor. */
function Connector({ isSolid }: { isSolid: boolean }): ReactNode {
  const { colors } = useTheme();
  const dotStyle = [styles.dot, { backgroundColor: colors.track }];
  return (
    <Row justify="space-evenly" style={styles.connector}>
      {isSolid ? (
        <View style={[styles.dot, styles.line]} />
      ) : (
        [0, 1, 2].map((index) => <View key={index} style={dotStyle} />)
      )}
    </Row>
  );
}

/** False when a word of `titles` is wider than the space below its node. */
function useTitlesFitBelowNodes(titles: string[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const maxTitleWidth = (width - 2 * spacing.md) / NODES_PER_ROW - 2 * spacing.xxs;
  return getMaxWordLength(...titles) * TITLE_CHARACTER_WIDTH * fontScale <= maxTitleWidth;
}

interface LessonPathProps {
  lessons: ModuleRead['lessons'];
  finishedLessonIds: Set<string>;
  isLocked: boolean;
  onOpenLesson: (lessonId: string) => void;
}

export function LessonPath({
  lessons,
  finishedLessonIds,
  isLocked,
  onOpenLesson,
}: LessonPathProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const isHorizontal = useTitlesFitBelowNodes(lessons.map(({ title }) => localizeText(title)));
  const nextLesson = lessons.find(({ id }) => !finishedLessonIds.has(id));

  function getLessonStatus(lessonId: string): LessonStatus {
    if (finishedLessonIds.has(lessonId)) return 'finished';
    if (isLocked) return 'locked';
    return lessonId === nextLesson?.id ? 'next' : 'open';
  }

  return (
    <Row wrap align="flex-start" style={[styles.path, { rowGap: isHorizontal ? spacing.md : 0 }]}>
      {lessons.map((lesson, index) => {
        const status = getLessonStatus(lesson.id);
        const title = localizeText(lesson.title);
        const isRowEnd = (index + 1) % NODES_PER_ROW === 0 || index === lessons.length - 1;
        return (
          <Column key={lesson.id} style={{ width: isHorizontal ? '33.3%' : '100%' }}>
            {isHorizontal && !isRowEnd && <Connector isSolid={status === 'finished'} />}
            <Touchable
              aria-label={t(`courses.statusLabels.${status}`, { title })}
              onPress={() => onOpenLesson(lesson.id)}
              style={[styles.lesson, !isHorizontal && styles.lessonRow]}
            >
              <LessonNode status={status} order={lesson.order} />
              <Text
                variant="bodySmall"
                weight={status === 'next' ? 'bold' : 'medium'}
                color={status === 'next' ? 'text' : 'secondary'}
                style={isHorizontal && styles.titleBelowNode}
              >
                {title}
              </Text>
            </Touchable>
          </Column>
        );
      })}
    </Row>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  path: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  lesson: { alignItems: 'center', gap: 6, paddingHorizontal: spacing.xxs },
  lessonRow: { flexDirection: 'row', gap: spacing.sm },
  titleBelowNode: { maxWidth: '100%', fontSize: 13, lineHeight: 18, textAlign: 'center' },
  ring: {
    ...centered,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 3,
  },
  node: { ...centered, width: NODE_SIZE, height: NODE_SIZE, borderRadius: NODE_SIZE / 2 },
  connector: {
    position: 'absolute',
    pointerEvents: 'none',
    top: (RING_SIZE - CONNECTOR_HEIGHT) / 2,
    left: '50%',
    width: '100%',
    paddingHorizontal: RING_SIZE / 2,
  },
  dot: { width: CONNECTOR_HEIGHT, height: CONNECTOR_HEIGHT, borderRadius: CONNECTOR_HEIGHT / 2 },
  line: { flexGrow: 1, backgroundColor: fills.brand },
});
