import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlayerStanding } from '@/api/generated';
import { FlowHeader } from '@/components/Headers';
import { MascotHero } from '@/components/MascotHero';
import {
  Button,
  Column,
  Entrance,
  HeroPage,
  Row,
  spacing,
  Spinner,
  Text,
  useTheme,
} from '@/design-system';
import { formatDuration } from '@/domain/audio';
import { GAME_TITLE } from '@/domain/game';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { PlayerAvatar, usePlayerName } from './PlayerAvatar';
import { type Run, useRunClock } from './useGameRun';

const MAX_PLAYER_COUNT = 4;
const AVATAR_SIZE = 60;

const STATUSES = {
  searching: { pose: 'thinking', titleKey: 'game.lobby.title', messageKey: 'game.lobby.message' },
  matched: {
    pose: 'running',
    titleKey: 'game.lobby.matchedTitle',
    messageKey: 'game.lobby.matchedMessage',
  },
  reconnecting: {
    pose: 'concerned',
    titleKey: 'game.reconnecting',
    messageKey: 'game.race.disconnected',
  },
} as const;

function getLobbyStatus({ state, interruption }: Run): keyof typeof STATUSES {
  if (interruption) return 'reconnecting';
  return state.standings.length > 1 ? 'matched' : 'searching';
}

function PlayerSlot({ player }: { player: PlayerStanding }): ReactNode {
  return (
    <Entrance style={styles.slot}>
      <PlayerAvatar player={player} size={AVATAR_SIZE} />
      <Text variant="caption" weight="semibold" numberOfLines={1}>
        {usePlayerName(player)}
      </Text>
    </Entrance>
  );
}

function EmptySlot(): ReactNode {
  const borderColor = useTheme().colors.outline;
  return (
    <Column style={styles.slot}>
      <Column align="center" justify="center" style={[styles.emptyAvatar, { borderColor }]}>
        <Spinner color="secondary" />
      </Column>
    </Column>
  );
}

function LobbyTimer({ run }: { run: Run }): ReactNode {
  return (
    <Text
      role="timer"
      variant={useIsNarrowWindow() ? 'hero' : 'display'}
      align="center"
      style={styles.timer}
    >
      {formatDuration(useRunClock(run).phaseRemainingSeconds)}
    </Text>
  );
}

export function Lobby({ run, onPlaySolo }: { run: Run; onPlaySolo: () => void }): ReactNode {
  const { t } = useTranslation();
  const { standings } = run.state;
  const { pose, titleKey, messageKey } = STATUSES[getLobbyStatus(run)];
  const subtitle = t('game.race.subtitle', { number: run.level });
  const hero = (
    <>
      <Column justify="center" style={styles.timerArea}>
        <LobbyTimer run={run} />
      </Column>
      <MascotHero pose={pose} />
    </>
  );

  return (
    <HeroPage
      header={<FlowHeader title={GAME_TITLE} subtitle={subtitle} />}
      hero={hero}
      growingPart="hero"
      footer={<Button variant="secondary" label={t('game.playSolo')} onPress={onPlaySolo} />}
    >
      <Column gap="xxs" aria-live="polite">
        <Text role="heading" variant="section" align="center">
          {t(titleKey)}
        </Text>
        <Text color="secondary" align="center">
          {t(messageKey)}
        </Text>
      </Column>
      <Row gap="xs" align="flex-start">
        {standings.map((player) => (
          <PlayerSlot key={player.number} player={player} />
        ))}
        {range(standings.length, MAX_PLAYER_COUNT).map((index) => (
          <EmptySlot key={index} />
        ))}
      </Row>
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  timerArea: { flexGrow: 1, zIndex: 1, paddingBottom: spacing.md },
  timer: { fontVariant: ['tabular-nums'] },
  slot: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
});
