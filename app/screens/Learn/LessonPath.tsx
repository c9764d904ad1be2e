import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import playIcon from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
import { useLocalization } from '@/hooks/useLocalization';

const NODES_PER_ROW = 3;
const NODE_SIZE = 56;
const RING_SIZE = 70;
const CONNECTOR_HEIGHT = 6;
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
  const nextLesson = lessons.find(({ id }) => !finishedLessonIds.has(id));

  function getLessonStatus(lessonId: string): LessonStatus {
    if (finishedLessonIds.has(lessonId)) return 'finished';
    if (isLocked) return 'locked';
    return lessonId === nextLesson?.id ? 'next' : 'open';
  }

  return (
    <Row wrap align="flex-start" style={styles.path}>
      {lessons.map((lesson, index) => {
        const status = getLessonStatus(lesson.id);
        const title = localizeText(lesson.title);
        const isRowEnd = (index + 1) % NODES_PER_ROW === 0 || index === lessons.length - 1;
        return (
          <Column key={lesson.id} style={styles.cell}>
            {!isRowEnd && <Connector isSolid={status === 'finished'} />}
            <Touchable
              aria-label={t(`courses.statusLabels.${status}`, { title })}
              onPress={() => onOpenLesson(lesson.id)}
              style={styles.lesson}
            >
              <LessonNode status={status} order={lesson.order} />
              <Text
                variant="bodySmall"
                weight={status === 'next' ? 'bold' : 'medium'}
                color={status === 'next' ? 'text' : 'secondary'}
                align="center"
                android_hyphenationFrequency="normal"
                style={styles.title}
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
  path: { rowGap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  cell: { width: '33.3%' },
  lesson: { alignItems: 'center', gap: 6, paddingHorizontal: spacing.xxs },
  title: { maxWidth: '100%', fontSize: 13, lineHeight: 18 },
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
