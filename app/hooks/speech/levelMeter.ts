import { createStore, type StoreApi } from 'zustand';

import { measureLevel, type Samples } from '@/domain/audio';

const LEVEL_COUNT = 24;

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
