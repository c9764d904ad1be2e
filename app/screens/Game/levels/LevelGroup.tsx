import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { GameLevelRead } from '@/api/generated';
import { getPicture } from '@/components/pictures';
import {
  Badge,
  Card,
  Column,
  type Fill,
  fills,
  Icon,
  Row,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design-system';
import { MAX_STAR_COUNT } from '@/domain/game';
import { useLocalization } from '@/hooks/useLocalization';

import { Stars } from '../Stars';

const NODE_SIZE = 76;
const NODE_OFFSET = 32;

interface LevelNodeProps {
  level: GameLevelRead;
  fill: Fill;
  isSuggested: boolean;
  isRaised: boolean;
  onPress: () => void;
}

function LevelNode({ level, fill, isSuggested, isRaised, onPress }: LevelNodeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { number, isOpen, starCount } = level;
  const title = useLocalization().localizeText(level.title);
  const status = isOpen
    ? t('game.stars', { number: starCount, total: MAX_STAR_COUNT })
    : t('game.map.locked');
  const circleColors = {
    backgroundColor: isOpen ? fills[fill] : colors.track,
    borderColor: isSuggested ? colors.progress : colors.background,
  };

  return (
    <Touchable
      aria-label={`${t('game.level', { number })}, ${title}, ${status}`}
      onPress={onPress}
      style={[styles.node, !isRaised && { marginTop: NODE_OFFSET }]}
    >
      <Column align="center" justify="center" style={[styles.circle, circleColors]}>
        {isOpen ? (
          <Icon icon={getPicture(level.picture)} size={42} />
        ) : (
          <Icon icon={lockIcon} color="secondary" />
        )}
        <View style={[styles.number, { backgroundColor: colors.text }]}>
          <Text variant="caption" weight="bold" color="inverseText" align="center">
            {number}
          </Text>
        </View>
      </Column>
      <Stars count={starCount} size={20} />
      <Text variant="caption" color={isOpen ? 'text' : 'secondary'} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

/** Joins the centers of three nodes, of which the middle one is raised. */
function NodeConnector(): ReactNode {
  return (
    <View aria-hidden style={styles.connector}>
      <Svg width="100%" height={80} viewBox="0 0 300 80" preserveAspectRatio="none">
        <Path
          d="M50 70C100 70 100 38 150 38S200 70 250 70"
          fill="none"
          stroke={useTheme().colors.outline}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
      </Svg>
    </View>
  );
}

interface LevelGroupProps {
  title: string;
  fill: Fill;
  levels: GameLevelRead[];
  suggestedLevel: GameLevelRead | undefined;
  onSelect: (level: GameLevelRead) => void;
}

/** The three game levels of one CEFR level. */
export function LevelGroup({
  title,
  fill,
  levels,
  suggestedLevel,
  onSelect,
}: LevelGroupProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Badge label={title} fill={fill} style={styles.title} />
      <Row align="flex-start">
        <NodeConnector />
        {levels.map((level, index) => (
          <LevelNode
            key={level.number}
            level={level}
            fill={fill}
            isSuggested={level === suggestedLevel}
            isRaised={index === 1}
            onPress={() => onSelect(level)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xxs },
  title: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  connector: { position: 'absolute', top: 0, left: 0, right: 0 },
  node: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  circle: { width: NODE_SIZE, height: NODE_SIZE, borderRadius: NODE_SIZE / 2, borderWidth: 4 },
  number: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    minWidth: 24,
    padding: 4,
    borderRadius: 16,
  },
});
