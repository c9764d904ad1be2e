import { takeRightWhile } from 'es-toolkit';

import type { GameLevelRead, GameStateMessage, WallRead } from '@/api/generated';

import { formatDuration } from './audio';

export const GAME_TITLE = 'Word Runner';
export const MAX_STAR_COUNT = 3;

/** Returns how many of the latest walls were broken before the runner had to stop. */
export function getComboCount(walls: WallRead[]): number {
  const passedWalls = walls.filter(({ outcome }) => outcome !== null);
  return takeRightWhile(passedWalls, ({ outcome }) => outcome === 'broken').length;
}

/** Returns the skipped walls, and then those that stopped the runner. */
export function listWallsToPractice(walls: WallRead[]): WallRead[] {
  return [
    ...walls.filter(({ outcome }) => outcome === 'skipped'),
    ...walls.filter(({ outcome }) => outcome === 'brokenAfterStop'),
  ];
}

export function getOwnRank({ standings }: GameStateMessage): number {
  return standings.findIndex(({ isSelf }) => isSelf) + 1;
}

export function canPause({ raceId, phase }: GameStateMessage): boolean {
  return raceId === null && phase !== 'lobby' && phase !== 'finished';
}

/** Returns the first level without a star in the highest open CEFR level, or else its last one. */
export function findSuggestedLevel(levels: GameLevelRead[]): GameLevelRead | undefined {
  const lastOpenLevel = levels.findLast(({ isOpen }) => isOpen);
  const unplayedLevel = levels.find(
    ({ cefrLevel, starCount }) => cefrLevel === lastOpenLevel?.cefrLevel && starCount === 0,
  );
  return unplayedLevel ?? lastOpenLevel;
}

/** Returns M:SS.T. */
export function formatRunTime(durationMs: number): string {
  return `${formatDuration(durationMs / 1000)}.${Math.floor(durationMs / 100) % 10}`;
}
