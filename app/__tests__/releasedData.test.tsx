/** Opens a device's data as version 0.1.0 stored it. A failure here means that an update loses data. */
import { readFileSync } from 'node:fs';

import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { dequeueNewAchievements } from '@/database/achievements';
import { getActivitySummary } from '@/database/activitySummary';
import { listDueCards } from '@/database/cards';
import { findDownloadedClip, findDownloadedLesson } from '@/database/downloadedContent';
import { listDownloads } from '@/database/downloads';
import {
  getResumeStepIndex,
  listFinishedLessonIds,
  listFinishedQuestions,
} from '@/database/lessons';
import { LocalDatabase } from '@/database/LocalDatabase';
import { loadDraft } from '@/screens/Exams/Attempt/drafts';
import type { SqlConnection } from '@/services/sqlite';
import type { Services } from '@/services/types';
import { useAccountStore } from '@/stores/account';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import { DownloadQueue } from '@/sync/DownloadQueue';
import { syncRecords } from '@/sync/records';
import { apiMock } from '@testing/apiMock';
import { openTestConnection } from '@testing/database';
import { buildSyncPage } from '@testing/records';
import stores from '@testing/releases/0.1.0/stores.json';
import { createTestServices } from '@testing/services';

const DATABASE_SQL = readFileSync('testing/releases/0.1.0/database.sql', 'utf8');
const USER_ID = stores.keyValueStorage.account.state.user.id;
const CLIP_PATH = `${USER_ID}/packs/es-a1-1-v1/0.mp3`;

let services: Services;
let database: LocalDatabase;

beforeEach(async () => {
  services = createTestServices();
  await (await services.sqlite.openDatabase(`${USER_ID}.db`)).execAsync(DATABASE_SQL);
  await services.files.writeBase64(CLIP_PATH, 'audio');
  for (const storageName of ['keychain', 'keyValueStorage'] as const) {
    for (const [key, value] of Object.entries(stores[storageName]))
      services[storageName].setItem(key, JSON.stringify(value));
  }
  database = new LocalDatabase(services.sqlite, USER_ID);
});
afterEach(() => jest.useRealTimers());

async function readSchema(connection: SqlConnection) {
  const rows = await connection.getAllAsync<{ sql: string }>(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
    [],
  );
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

describe('database', () => {
  it('is migrated to the schema of a new installation', async () => {
    expect(await database.read(readSchema)).toEqual(await readSchema(await openTestConnection()));
  });

  it('keeps the cards and their schedule', async () => {
    const time = new Date('2026-05-12T09:00Z');

    expect(await database.read((connection) => listDueCards(connection, 'es', time))).toMatchObject(
      [
        { word: 'la fresa', ease: 2.36, intervalDays: 6, reps: 2, lapses: 1 },
        { word: 'hola', reps: 0 },
      ],
    );
  });

  it('keeps the streak and XP', async () => {
    expect(
      await database.read((connection) => getActivitySummary(connection, '2026-05-12')),
    ).toMatchObject({ streak: { current: 2 }, todayXp: 4, totalXp: 32 });
  });

  it('keeps an achievement that has not been reported', async () => {
    expect(await database.write(dequeueNewAchievements)).toMatchObject([{ code: 'firstPhrase' }]);
  });

  it('keeps the finished lessons', async () => {
    expect(await database.read(listFinishedLessonIds)).toEqual(['es-greetings']);
  });

  it('keeps the quiz questions of the finished lessons', async () => {
    expect(
      await database.read((connection) => listFinishedQuestions(connection, 'es')),
    ).toMatchObject([{ prompt: 'hola', answer: 'hello' }]);
  });

  it('keeps the step of an unfinished lesson', async () => {
    expect(await database.read((connection) => getResumeStepIndex(connection, 'es-numbers'))).toBe(
      3,
    );
  });

  it('keeps an exam draft', async () => {
    expect(await loadDraft(database, 'attempt', 'writing')).toMatchObject({
      answers: [{ number: 1, values: ['The chart shows'] }],
    });
  });

  it('syncs its pending records from its stored cursor', async () => {
    const sendRequest = jest.fn(async () => buildSyncPage({ cursor: 49 }));
    const expectedIds = [
      'es:hola',
      'es-numbers',
      'es:fresa',
      'first-phrase',
      'first-review',
      'second-review',
      'session',
    ];

    await syncRecords(database, sendRequest);

    expect(sendRequest.mock.calls).toMatchObject([
      [{ cursor: 42, records: expectedIds.map((id) => ({ id })) }],
    ]);
  });
});

describe('downloaded pack', () => {
  beforeEach(async () => {
    const queue = new DownloadQueue(services.files, database);
    const stopProcessing = queue.startProcessing();
    await queue.processQueue();
    stopProcessing();
  });

  it('stays installed', async () => {
    expect(await database.read(listDownloads)).toMatchObject([{ state: 'ready', version: 1 }]);
  });

  it('keeps its lessons', async () => {
    expect(
      await database.read((connection) => findDownloadedLesson(connection, 'es-greetings')),
    ).toMatchObject({ title: { en: 'Greetings' }, steps: [{ type: 'quiz' }] });
  });

  it('keeps its audio', async () => {
    const clip = await database.read((connection) =>
      findDownloadedClip(connection, 'es', 'female', 'hola'),
    );

    expect(clip?.path).toBe(CLIP_PATH);
    expect(await services.files.hasFile(CLIP_PATH)).toBe(true);
  });
});

describe('stores after an offline launch', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    apiMock.onAny().networkError();
    await renderAsync(<App services={services} />);
    await screen.findByText('Numbers');
  });

  it('keep the session', () => {
    expect(useSessionStore.getState()).toMatchObject(stores.keychain.session.state);
  });

  it('keep the account and its pending changes', () => {
    expect(useAccountStore.getState()).toMatchObject(stores.keyValueStorage.account.state);
  });

  it('keep the preferences', () => {
    expect(usePreferencesStore.getState()).toMatchObject({ theme: 'dark', uiLanguage: 'de' });
  });
});
