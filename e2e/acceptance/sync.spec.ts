import { expect, test } from '@playwright/test';
import { delay, pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import type { CardRecord, SyncRequest } from '@/api/generated';
import { getActivitySummary } from '@/database/activitySummary';
import { createCard } from '@/database/cards';
import type { LocalDatabase } from '@/database/LocalDatabase';
import {
  getRecord,
  hasPendingRecords,
  insertRecord,
  listRecords,
  saveRecord,
} from '@/database/records';
import { type Grade, GRADES, scheduleCard } from '@/domain/scheduling';
import { syncRecords } from '@/sync/records';
import { buildCardContent } from '@testing/builders';
import { buildActivity, buildCard } from '@testing/records';

import { createLearner, type Learner } from '../support/api';
import { createDeviceDatabase, sendSyncRequest, syncDevice } from '../support/devices';

const NETWORK_ERROR = new Error('simulated network failure');

const wordArbitrary = fc.constantFrom('agua', 'mesa', 'pan');
const reviewArbitrary = fc.record({ word: wordArbitrary, grade: fc.constantFrom(...GRADES) });
const actionArbitrary = fc.oneof(
  fc.record({ type: fc.constant('save'), word: wordArbitrary }),
  fc.record({ type: fc.constant('review'), review: reviewArbitrary }),
  fc.record({
    type: fc.constant('sync'),
    concurrentReview: fc.option(reviewArbitrary, { freq: 2 }),
  }),
  fc.record({ type: fc.constantFrom('loseRequest', 'loseResponse') }),
  fc.record({ type: fc.constant('replayRequest'), requestIndex: fc.nat() }),
);

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs actions on an account's devices, and tracks the state that they must converge to. */
class Simulation {
  readonly expectedCardsByWord = new Map<string, Partial<CardRecord> & { word: string }>();
  expectedXp = 0;
  private readonly requests: SyncRequest[] = [];

  constructor(private readonly learner: Learner) {}

  async runAction(database: LocalDatabase, action: Action): Promise<void> {
    if (action.type === 'save') return this.saveCard(database, action.word);
    if (action.type === 'review') return this.reviewCard(database, action.review);
    if (action.type === 'replayRequest') return this.replayRequest(action.requestIndex);

    await syncRecords(database, async (request) => {
      this.requests.push(request);
      if (action.type === 'loseRequest') throw NETWORK_ERROR;
      const page = await sendSyncRequest(this.learner, request);
      if (action.type !== 'sync') throw NETWORK_ERROR;
      if (action.concurrentReview) await this.reviewCard(database, action.concurrentReview);
      return page;
    }).catch((error) => expect(error).toBe(NETWORK_ERROR));
  }

  private async saveCard(database: LocalDatabase, word: string): Promise<void> {
    await database.write((connection) =>
      createCard(connection, buildCardContent({ word }), new Date()),
    );
    if (!this.expectedCardsByWord.has(word)) this.expectedCardsByWord.set(word, { word, reps: 0 });
  }

  private async reviewCard(
    database: LocalDatabase,
    { word, grade }: { word: string; grade: Grade },
  ): Promise<void> {
    // Distinct updatedAt values make the last write unambiguous.
    await delay(2);
    this.expectedXp += 1;
    await database.write(async (connection) => {
      const newCard = buildCard({ word });
      const card = (await getRecord(connection, 'card', newCard.id)) ?? newCard;
      // The example identifies the review, because two reviews can give equal counters.
      const reviewedCard = {
        ...scheduleCard(card, grade, new Date()),
        example: `review ${this.expectedXp}`,
      };
      await saveRecord(connection, reviewedCard);
      await insertRecord(connection, buildActivity({ type: 'cardReview', xp: 1 }));
      this.expectedCardsByWord.set(
        word,
        pick(reviewedCard, ['word', 'example', 'ease', 'reps', 'lapses']),
      );
    });
  }

  /** Delivers an earlier request of either device late, or a second time. */
  private async replayRequest(requestIndex: number): Promise<void> {
    const request = this.requests[requestIndex % this.requests.length];
    if (request) await sendSyncRequest(this.learner, request);
  }
}

function readDeviceState(database: LocalDatabase) {
  return database.read(async (connection) => ({
    cards: await listRecords(connection, 'card', 'ORDER BY id'),
    totalXp: (await getActivitySummary(connection, '2026-01-01')).totalXp,
    hasPendingRecords: await hasPendingRecords(connection),
  }));
}

async function assertConvergence(steps: (readonly ['A' | 'B', Action])[]): Promise<void> {
  const learner = await createLearner();
  const simulation = new Simulation(learner);
  const devices = { A: createDeviceDatabase(learner), B: createDeviceDatabase(learner) };
  for (const [deviceName, action] of steps) await simulation.runAction(devices[deviceName], action);

  for (const database of [devices.B, devices.A, devices.B]) await syncDevice(learner, database);

  const state = await readDeviceState(devices.A);
  expect(await readDeviceState(devices.B)).toEqual(state);
  expect(state).toMatchObject({
    cards: sortBy([...simulation.expectedCardsByWord.values()], ['word']),
    totalXp: simulation.expectedXp,
    hasPendingRecords: false,
  });
}

test('an offline review is kept when another device later saves the same word', async () => {
  await assertConvergence([
    ['A', { type: 'review', review: { word: 'mesa', grade: 'good' } }],
    ['B', { type: 'save', word: 'mesa' }],
  ]);
});

test('two devices converge under any order, loss or repetition of sync requests', async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom('A', 'B'), actionArbitrary);
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

  await fc.assert(fc.asyncProperty(stepsArbitrary, assertConvergence), { seed: 1, numRuns: 25 });
});
