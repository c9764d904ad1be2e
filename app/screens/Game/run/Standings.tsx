import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GameStateMessage, PlayerStanding } from '@/api/generated';
import { Card, ProgressBar, Row, spacing, Text } from '@/design-system';
import { formatRunTime } from '@/domain/game';

import { getPlayerFill, PlayerAvatar, usePlayerName } from './PlayerAvatar';

interface StandingRowProps {
  player: PlayerStanding;
  rank: number;
  promptCount: number;
}

function StandingRow({ player, rank, promptCount }: StandingRowProps): ReactNode {
  const { t } = useTranslation();
  const name = usePlayerName(player);
  const { status, promptIndex } = player;
  const score =
    status === 'finished' ? formatRunTime(player.durationMs) : `${promptIndex}/${promptCount}`;
  return (
    <Row gap="xs">
      <Text variant="caption" color="secondary" style={styles.figure}>
        {rank}
      </Text>
      <PlayerAvatar player={player} size={24} />
      <Text
        variant="bodySmall"
        weight={player.isSelf ? 'bold' : 'medium'}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      {status === 'left' || status === 'disconnected' ? (
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.progress}>
          {t(`game.race.${status}`)}
        </Text>
      ) : (
        <>
          <ProgressBar
            label={name}
            fraction={promptIndex / promptCount}
            fill={getPlayerFill(player)}
            height={8}
            style={styles.progress}
          />
          <Text
            variant="caption"
            color="secondary"
            align="right"
            style={[styles.figure, styles.score]}
          >
            {score}
          </Text>
        </>
      )}
    </Row>
  );
}

/** The live ranking of a race. */
export function Standings({ state }: { state: GameStateMessage }): ReactNode {
  const promptCount = state.walls.length + state.questions.length;
  return (
    <Card gap="xxs" style={styles.card}>
      {state.standings.map((player, index) => (
        <StandingRow
          key={player.number}
          player={player}
          rank={index + 1}
          promptCount={promptCount}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  name: { width: '29%' },
  progress: { flex: 1 },
  score: { minWidth: 40 },
});
