import { createStore, type StoreApi } from 'zustand';

import { measureLevel, type Samples } from '@/domain/audio';

const LEVEL_COUNT = 24;
const MAX_SILENT_LEVEL = 0.15;
// Two buffers outlast the silence inside a consonant such as "t".
const SILENT_LEVEL_COUNT = 2;

/** A store of its own, so that ten updates a second render the meter and not its screen. */
export type LevelMeter = StoreApi<{ levels: number[]; sampleCount: number }>;

export function createLevelMeter(): LevelMeter {
  return createStore(() => ({ levels: Array<number>(LEVEL_COUNT).fill(0), sampleCount: 0 }));
}

export function updateLevelMeter(meter: LevelMeter, samples: Samples): void {
  meter.setState(({ levels, sampleCount }) => ({
    levels: [...levels.slice(1), measureLevel(samples)],
    sampleCount: sampleCount + samples.length,
  }));
}

export function isMeterSilent(meter: LevelMeter): boolean {
  return meter
    .getState()
    .levels.slice(-SILENT_LEVEL_COUNT)
    .every((level) => level <= MAX_SILENT_LEVEL);
}
