import retryIcon from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import mapIcon from '@iconify-icons/fluent/map-24-filled';
import stopwatchPicture from '@iconify-icons/fluent-emoji-flat/stopwatch';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameRunResult } from '@/api/generated';
import { CelebrationPage } from '@/components/progress/CelebrationPage';
import { SummaryStats } from '@/components/progress/StatTiles';
import { Button, IconButton, Row } from '@/design-system';
import { BASE_XP } from '@/domain/activities';
import { formatRunTime, getOwnRank } from '@/domain/game';

import { PracticeWords } from './PracticeWords';
import { Standings } from './Standings';
import { StarGoals } from './StarGoals';
import type { Run, RunParams } from './useGameRun';

interface RunSummaryProps {
  run: Run;
  result: GameRunResult;
  onStartRun: (changes?: Partial<RunParams>) => void;
}

function useSummaryTitle({ run: { state }, result }: RunSummaryProps): string {
  const { t } = useTranslation();
  const rank = getOwnRank(state);
  if (state.raceId === null) {
    return result.starCount > 0 ? t('game.summary.cleared') : t('game.summary.finished');
  }
  if (!state.standings[rank - 1]?.isRankFinal) return t('game.summary.finished');
  return rank === 1 ? t('game.summary.won') : t('game.summary.ranked', { rank });
}

function SummaryActions({ result: { nextLevel }, onStartRun }: RunSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const replayAction = { label: t('game.summary.replay'), onPress: () => onStartRun() };
  return (
    <Row gap="xs">
      <IconButton
        icon={mapIcon}
        size={56}
        label={t('game.summary.map')}
        onPress={() => navigation.goBack()}
      />
      {nextLevel === null ? (
        <Button icon={retryIcon} style={{ flex: 1 }} {...replayAction} />
      ) : (
        <>
          <IconButton icon={retryIcon} size={56} {...replayAction} />
          <Button
            label={t('game.summary.next')}
            onPress={() => onStartRun({ level: nextLevel })}
            style={{ flex: 1 }}
          />
        </>
      )}
    </Row>
  );
}

export function RunSummary(props: RunSummaryProps): ReactNode {
  const { t } = useTranslation();
  const title = useSummaryTitle(props);
  const { state, level } = props.run;
  const { durationMs, bestDurationMs, goals } = props.result;

  const subtitleParts = [t('game.level', { number: level })];
  if (bestDurationMs === durationMs) subtitleParts.push(t('game.summary.newBest'));
  else if (bestDurationMs !== null) {
    subtitleParts.push(t('game.bestTime', { time: formatRunTime(bestDurationMs) }));
  }
  const time = {
    picture: stopwatchPicture,
    value: formatRunTime(durationMs),
    label: t('game.summary.time'),
  };

  return (
    <CelebrationPage
      title={title}
      subtitle={subtitleParts.join(' · ')}
      footer={<SummaryActions {...props} />}
    >
      {state.raceId !== null && <Standings state={state} />}
      <StarGoals goals={goals} />
      <SummaryStats xp={BASE_XP.gameLevel} score={time} />
      <PracticeWords walls={state.walls} />
    </CelebrationPage>
  );
}
