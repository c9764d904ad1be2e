import { onlineManager } from '@tanstack/react-query';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { App } from '@/App';
import { recordActivity } from '@/database/activities';
import { hasPendingRecords } from '@/database/records';
import { getLocalDatabase } from '@/hooks/useDatabase';
import { useAccountStore } from '@/stores/account';
import { updateProfile } from '@/sync/account';
import { apiMock, buildErrorResponse, getRequestBodies } from '@testing/apiMock';
import { buildEnrollment, buildEntitlement, buildToken, buildUser } from '@testing/builders';
import { FakeWebSocket } from '@testing/FakeWebSocket';
import { pressTexts } from '@testing/interactions';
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
  apiMock.onPost('/sync').reply(200, { cursor: 0, records: [], hasMore: false });
  apiMock.onGet('/me').reply(200, account.user);
  apiMock.onPatch('/me').reply(200, account.user);
  apiMock.onGet('/enrollments').reply(200, account.enrollments);
  apiMock.onGet('/entitlement').reply(200, account.entitlement);

  const database = getLocalDatabase(sqlite, account.user.id);
  return {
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

  it('does not read the account again for a new record or its notice', async () => {
    await device.finishQuiz();
    await waitForSyncCount(2);

    FakeWebSocket.getLatest('/sync/notices').emitMessage({ type: 'changed' });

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

  it('syncs on a notice from the server', async () => {
    FakeWebSocket.getLatest('/sync/notices').emitMessage({ type: 'changed' });

    await waitForSyncCount(2);
  });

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
