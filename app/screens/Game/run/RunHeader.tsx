import pauseIcon from '@iconify-icons/fluent/pause-24-filled';
import timerIcon from '@iconify-icons/fluent/timer-24-filled';
import trophyIcon from '@iconify-icons/fluent/trophy-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FlowHeader } from '@/components/Headers';
import {
  Column,
  Icon,
  IconButton,
  type IconData,
  INK,
  MIN_TOUCH_SIZE,
  radii,
  Row,
  spacing,
  StatusBarStyle,
  Text,
  ThemeProvider,
} from '@/design-system';
import { formatDuration } from '@/domain/audio';
import { GAME_TITLE, getOwnRank } from '@/domain/game';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { Standings } from './Standings';
import { type Run, useRunClock } from './useGameRun';

function StatusPill({ icon, label }: { icon: IconData; label: string }): ReactNode {
  return (
    <Row gap="xxs" style={styles.pill}>
      <Icon icon={icon} size={18} color="inverseText" />
      <Text weight="bold" color="inverseText" style={styles.pillLabel}>
        {label}
      </Text>
    </Row>
  );
}

function RunTimer({ run }: { run: Run }): ReactNode {
  return <StatusPill icon={timerIcon} label={formatDuration(useRunClock(run).durationMs / 1000)} />;
}

export function RunHeader({ run, onPause }: { run: Run; onPause: () => void }): ReactNode {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const { state, level: number } = run;
  const isRace = state.raceId !== null;
  const isShortWindow = useIsShortWindow();
  const hasRoomForStandings = !isShortWindow || state.promptIndex < state.walls.length;
  const promptCount = state.walls.length + state.questions.length;
  const rankLabel = t('game.race.rank', { rank: getOwnRank(state), total: state.standings.length });

  return (
    <Column gap="sm" style={[styles.header, { paddingTop }]}>
      <ThemeProvider surface="brand">
        <StatusBarStyle />
        {isRace ? (
          <FlowHeader
            title={GAME_TITLE}
            subtitle={t('game.race.subtitle', { number })}
            trailing={<StatusPill icon={trophyIcon} label={rankLabel} />}
          />
        ) : (
          <FlowHeader
            title={t('game.level', { number })}
            subtitle={t('game.run.solo')}
            progress={{ fraction: state.promptIndex / promptCount, segmentCount: promptCount }}
            trailing={
              <Row gap="xxs">
                <RunTimer run={run} />
                <IconButton icon={pauseIcon} label={t('speech.pause')} onPress={onPause} />
              </Row>
            }
          />
        )}
      </ThemeProvider>
      {isRace && hasRoomForStandings && <Standings state={state} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, paddingHorizontal: spacing.md },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: INK,
  },
  pillLabel: { fontVariant: ['tabular-nums'] },
});
