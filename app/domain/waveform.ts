import { range, sumBy } from 'es-toolkit';

interface ClipShape {
  durationSeconds?: number;
  levels?: number[];
}

export function getTotalSeconds(clips: ClipShape[]): number {
  return sumBy(clips, ({ durationSeconds = 0 }) => durationSeconds);
}

function getLevelAt(clips: ClipShape[], seconds: number): number {
  let offsetSeconds = seconds;
  for (const { durationSeconds = 0, levels = [] } of clips) {
    if (offsetSeconds < durationSeconds) {
      return levels[Math.floor((offsetSeconds / durationSeconds) * levels.length)] ?? 0;
    }
    offsetSeconds -= durationSeconds;
  }
  return 0;
}

/** Returns `levelCount` evenly spaced levels of `clips` played one after another. */
export function sampleLevels(clips: ClipShape[], levelCount: number): number[] {
  const stepSeconds = getTotalSeconds(clips) / levelCount;
  return range(levelCount).map((index) => getLevelAt(clips, (index + 0.5) * stepSeconds));
}
