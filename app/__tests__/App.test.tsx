import { onlineManager } from '@tanstack/react-query';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import type { SyncPage } from '@/api/generated';
import { App } from '@/App';
import { recordActivity } from '@/database/activities';
import { hasPendingRecords } from '@/database/records';
import { getLocalDatabase } from '@/hooks/useDatabase';
import { useAccountStore } from '@/stores/account';
import { updateProfile } from '@/sync/account';
import { apiMock, buildErrorResponse, getRequestBodies } from '@testing/apiMock';
import { buildEnrollment, buildEntitlement, buildToken, buildUser } from '@testing/builders';
import { openTestConnection } from '@testing/database';
import { FakeWebSocket } from '@testing/FakeWebSocket';
import { pressTexts } from '@testing/interactions';
import { buildActivity, buildSyncPage } from '@testing/records';
import { renderScreen } from '@testing/renderScreen';
import { createTestServices } from '@testing/services';
import { createInMemorySqlite } from '@testing/sqlite';

/** A device on which an account is already signed in, and an API that knows that account. */
function createDevice(token = buildToken()) {
  const sqlite = createInMemorySqlite();
  const services = createTestServices({ sqlite });
  const account = {
    user: buildUser(),
    enrollments: [buildEnrollment()],
    entitlement: buildEntitlement(),
  };
  services.keychain.setItem('session', JSON.stringify({ state: { token }, version: 0 }));
  services.keyValueStorage.setItem('account', JSON.stringify({ state: account, version: 0 }));
  apiMock.onPost('/sync').reply(200, buildSyncPage({ cursor: 7 }));
  apiMock.onGet('/me').reply(200, account.user);
  apiMock.onPatch('/me').reply(200, account.user);
  apiMock.onGet('/enrollments').reply(200, account.enrollments);
  apiMock.onGet('/entitlement').reply(200, account.entitlement);

  const database = getLocalDatabase(sqlite, account.user.id);
  return {
    account,
    services,
    sqlite,
    database,
    launchApp: () => renderAsync(<App services={services} />),
    finishQuiz: () =>
      database.write((connection) =>
        recordActivity(connection, { type: 'quiz', targetLang: 'es' }),
      ),
  };
}

async function waitForSyncCount(syncCount: number) {
  await waitFor(() => expect(getRequestBodies('/sync')).toHaveLength(syncCount));
}

function emitNotice(latestCursor: number | null) {
  FakeWebSocket.getLatest('/sync/notices').emitMessage({ type: 'changed', latestCursor });
}

// SQLite's WebAssembly module loads in real time, so it is loaded before the timers are faked.
beforeAll(openTestConnection);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens the welcome screen on a fresh install', async () => {
  await renderAsync(<App services={createTestServices()} />);

  expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
});

it('stays signed in when the API is unreachable', async () => {
  const device = createDevice();
  apiMock.onPost('/sync').networkError();

  await device.launchApp();
  await waitForSyncCount(1);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('stores a renewed token in the keychain', async () => {
  const device = createDevice(buildToken(subDays(new Date(), 60)));
  const token = buildToken();
  apiMock.onPost('/auth/renew').reply(200, { token });

  await device.launchApp();
  await waitForSyncCount(1);

  expect(device.services.keychain.getItem('session')).toContain(token);
});

it('keeps unsynced records when the token has expired', async () => {
  const device = createDevice();
  await device.finishQuiz();
  apiMock.onPost('/sync').reply(401, buildErrorResponse('unauthorized'));

  await device.launchApp();
  await screen.findByText('Continue with email');

  expect(await device.database.read(hasPendingRecords)).toBe(true);
});

it('tells the learner that the storage quota is exceeded', async () => {
  const device = createDevice();
  await device.finishQuiz();
  apiMock
    .onPost('/sync')
    .reply(({ data }) =>
      JSON.parse(data).records.length > 0
        ? [422, buildErrorResponse('storage_quota_exceeded')]
        : [200, buildSyncPage()],
    );

  await device.launchApp();

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

it('erases the database when the account was deleted on another device', async () => {
  const device = createDevice();
  apiMock.onPost('/sync').reply(401, buildErrorResponse('account_deleted'));

  await device.launchApp();
  await screen.findByText('Continue with email');

  await waitFor(() => expect(device.sqlite.databasesByName.size).toBe(0));
});

it('hides unsynced records from another account on the device', async () => {
  const device = createDevice();
  await device.finishQuiz();

  expect(await getLocalDatabase(device.sqlite, buildUser().id).read(hasPendingRecords)).toBe(false);
});

describe('during the first sync after sign-in', () => {
  let sendLastPage: (page: SyncPage) => void;

  beforeEach(async () => {
    const { account, services, launchApp } = createDevice();
    const state = { user: account.user };
    services.keyValueStorage.setItem('account', JSON.stringify({ state, version: 0 }));
    apiMock.onPost('/sync').reply(async ({ data }) => {
      if (JSON.parse(data).cursor === 0)
        return [200, buildSyncPage({ cursor: 1, latestCursor: 2, hasMore: true })];
      return [200, await new Promise<SyncPage>((resolve) => (sendLastPage = resolve))];
    });
    await launchApp();
    await waitForSyncCount(2);
  });

  it('does not open Home before the last page', () => {
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  it('opens Home after the last page', async () => {
    sendLastPage(buildSyncPage({ cursor: 2, records: [buildActivity()] }));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('after the sync at launch', () => {
  let device: ReturnType<typeof createDevice>;

  beforeEach(async () => {
    device = createDevice();
    await device.launchApp();
    await waitForSyncCount(1);
  });

  it('uploads a new record', async () => {
    await device.finishQuiz();

    await waitFor(() =>
      expect(getRequestBodies('/sync')[1]).toMatchObject({ records: [{ type: 'quiz' }] }),
    );
  });

  it('does not read the account again for a new record or a notice', async () => {
    await device.finishQuiz();
    await waitForSyncCount(2);

    emitNotice(null);

    await waitForSyncCount(3);
    expect(apiMock.history.filter(({ url }) => url === '/entitlement')).toHaveLength(1);
  });

  it('reverts a profile change that the server refuses', async () => {
    apiMock.onPatch('/me').reply(422, buildErrorResponse('invalid_request'));

    act(() => updateProfile({ displayName: 'Refused' }));

    await waitFor(() => expect(useAccountStore.getState().user?.displayName).toBe('Emma'));
  });

  it('uploads a profile change', async () => {
    act(() => updateProfile({ theme: 'dark' }));

    await waitFor(() => expect(getRequestBodies('/me')).toEqual([{ theme: 'dark' }]));
  });

  it.each([
    { latestCursor: null, expectedCount: 1 },
    { latestCursor: 8, expectedCount: 1 },
    { latestCursor: 7, expectedCount: 0 },
  ])(
    'at cursor=7, sends $expectedCount requests for a notice with latestCursor=$latestCursor',
    async ({ latestCursor, expectedCount }) => {
      apiMock.resetHistory();

      emitNotice(latestCursor);
      await act(() => jest.advanceTimersByTimeAsync(1000));

      expect(getRequestBodies('/sync')).toHaveLength(expectedCount);
    },
  );

  it('syncs on reconnect', async () => {
    act(() => {
      onlineManager.setOnline(false);
      onlineManager.setOnline(true);
    });

    await waitForSyncCount(2);
  });
});

it('recovers from a render error on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  await renderScreen(() => {
    if (isBroken) throw new Error('render failed');
    return null;
  });

  isBroken = false;
  await pressTexts('Try again');

  expect(screen.queryByText('Try again')).toBeNull();
  consoleError.mockRestore();
});
