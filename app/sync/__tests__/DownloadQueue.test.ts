import { onlineManager } from '@tanstack/react-query';
import type { DownloadOptions } from 'expo-file-system';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import type { ModuleRead } from '@/api/generated';
import { findDownloadedClip, findDownloadedLesson } from '@/database/downloadedContent';
import { listDownloads } from '@/database/downloads';
import { LocalDatabase } from '@/database/LocalDatabase';
import type { Services } from '@/services/types';
import { useDownloadProgressStore } from '@/stores/downloadProgress';
import { useSessionStore } from '@/stores/session';
import { useToastStore } from '@/stores/toast';
import { apiMock } from '@testing/apiMock';
import { buildModule, buildPack } from '@testing/downloads';
import { createInMemoryFiles } from '@testing/files';
import { createTestServices } from '@testing/services';

import { DownloadQueue } from '../DownloadQueue';
import { endSession, eraseAccount } from '../session';

const firstModule = buildModule();
const updatedModule = buildModule({ packVersion: 2 });
const secondModule = buildModule({ order: 2 });
const CLIPS_PER_PACK = 2;

let files: ReturnType<typeof createInMemoryFiles>;
let services: Services;
let database: LocalDatabase;
let queue: DownloadQueue;

function startQueue() {
  useSessionStore.setState({ token: 'token' });
  queue = new DownloadQueue(files, database);
  queue.startProcessing();
  return queue.processQueue();
}

beforeEach(async () => {
  files = createInMemoryFiles();
  services = createTestServices({ files });
  database = new LocalDatabase(services.sqlite, 'user');
  await startQueue();
});

afterEach(() => {
  endSession();
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

function enqueueModule(module: ModuleRead) {
  apiMock.onGet(module.packUrl).reply(200, buildPack(module));
  return queue.enqueueDownload(module);
}

async function downloadModule(module: ModuleRead) {
  await enqueueModule(module);
  await queue.processQueue();
}

/** Resolves once the transfer of `module` has started. The transfer ends only when aborted. */
function startStalledTransfer(module: ModuleRead) {
  return new Promise<DownloadOptions>((resolve) => {
    jest.spyOn(files, 'downloadFile').mockImplementationOnce((_, path, options) => {
      files.contentsByPath.set(path, '{"moduleId":');
      resolve(options);
      return new Promise((_, reject) => options.signal?.addEventListener('abort', reject));
    });
    void enqueueModule(module);
  });
}

/** Resolves after the first clip of `module` is written, with the function that resumes. */
function startPausedExtraction(module: ModuleRead) {
  return new Promise<() => void>((resolve) => {
    jest.spyOn(files, 'writeBase64').mockImplementationOnce((path, base64) => {
      files.contentsByPath.set(path, base64);
      return new Promise((resumeExtraction) => resolve(resumeExtraction));
    });
    void enqueueModule(module);
  });
}

async function listStates() {
  return (await database.read(listDownloads)).map(({ state }) => state);
}

async function getDeviceState() {
  const clip = await database.read((connection) =>
    findDownloadedClip(connection, 'es', 'female', 'hola'),
  );
  const audio = clip && files.contentsByPath.get(clip.path);
  return { states: await listStates(), audio, fileCount: files.contentsByPath.size };
}

const EMPTY_DEVICE = { states: [], audio: null, fileCount: 0 };

function buildDeviceState(state: string, installedVersion: number) {
  return { states: [state], audio: `audio/v${installedVersion}`, fileCount: CLIPS_PER_PACK };
}

it('stores the lessons of a pack', async () => {
  await downloadModule(firstModule);

  const lesson = await database.read((connection) => findDownloadedLesson(connection, 'a1-1-2'));
  expect(lesson).toEqual(buildPack(firstModule).lessons[1]);
});

it("keeps only the clips, in a versioned directory under the account's", async () => {
  await downloadModule(firstModule);

  expect([...files.contentsByPath.keys()]).toEqual([
    expect.stringMatching(/^user\/packs\/a1-1-v1-[\w-]+\/0\.mp3$/),
    expect.stringMatching(/^user\/packs\/a1-1-v1-[\w-]+\/1\.mp3$/),
  ]);
});

it('sends the session token', async () => {
  const { headers } = await startStalledTransfer(firstModule);

  expect(headers).toEqual({ Authorization: 'Bearer token' });
});

it('downloads one pack at a time', async () => {
  await startStalledTransfer(firstModule);

  await enqueueModule(secondModule);

  expect(await listStates()).toEqual(['downloading', 'queued']);
});

it('ignores a second request for a running download', async () => {
  await startStalledTransfer(firstModule);

  await enqueueModule(firstModule);

  expect(await listStates()).toEqual(['downloading']);
});

it('waits while offline, then downloads in request order', async () => {
  onlineManager.setOnline(false);
  await downloadModule(secondModule);
  await downloadModule(firstModule);
  expect(await listStates()).toEqual(['queued', 'queued']);

  onlineManager.setOnline(true);
  await queue.processQueue();

  expect(apiMock.history.map(({ url }) => url)).toEqual(['/packs/a1-2', '/packs/a1-1']);
});

it.each([
  { totalBytes: 600_000, expectedFraction: 0.5 },
  { totalBytes: -1, expectedFraction: 0.25 },
])('reports progress for totalBytes=$totalBytes', async ({ totalBytes, expectedFraction }) => {
  const { onProgress } = await startStalledTransfer(firstModule);

  onProgress?.({ bytesWritten: 300_000, totalBytes });

  expect(useDownloadProgressStore.getState().fraction).toBe(expectedFraction);
});

it('fails a stalled transfer and continues with the next pack', async () => {
  jest.useFakeTimers();
  await startStalledTransfer(firstModule);

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  jest.useRealTimers();
  await downloadModule(secondModule);

  expect(await listStates()).toEqual(['failed', 'ready']);
});

it('restarts the timeout on progress', async () => {
  jest.useFakeTimers();
  const { onProgress, signal } = await startStalledTransfer(firstModule);

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  onProgress?.({ bytesWritten: 1, totalBytes: 2 });
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);

  expect(signal?.aborted).toBe(false);
});

it('leaves nothing after a canceled first download', async () => {
  await startStalledTransfer(firstModule);

  await queue.cancelDownload(firstModule.id);
  await queue.processQueue();

  expect(await getDeviceState()).toEqual(EMPTY_DEVICE);
});

it('stops at sign-out and resumes at the next sign-in', async () => {
  await startStalledTransfer(firstModule);

  endSession();
  await queue.processQueue();
  expect(await getDeviceState()).toEqual({ ...EMPTY_DEVICE, states: ['queued'] });

  await startQueue();
  expect(await getDeviceState()).toEqual(buildDeviceState('ready', 1));
});

it('writes no file and shows no error after account deletion', async () => {
  const resumeExtraction = await startPausedExtraction(firstModule);

  await eraseAccount(services, database);
  resumeExtraction();
  await queue.processQueue();

  expect(files.writeBase64).toHaveBeenCalledTimes(1);
  expect(files.contentsByPath.size).toBe(0);
  expect(useToastStore.getState().toast).toBeNull();
});

describe('with an installed pack', () => {
  beforeEach(() => downloadModule(firstModule));

  it('replaces it with an update', async () => {
    await downloadModule(updatedModule);

    expect(await getDeviceState()).toEqual(buildDeviceState('ready', 2));
  });

  it.each(['downloadFile', 'writeBase64'] as const)('keeps it when %s fails', async (method) => {
    jest.spyOn(files, method).mockRejectedValueOnce(new Error('no space left on device'));

    await downloadModule(updatedModule);

    expect(await getDeviceState()).toEqual(buildDeviceState('failed', 1));
  });

  it('keeps it when the response is not a pack', async () => {
    apiMock.onGet(updatedModule.packUrl).reply(200, '<html>Wi-Fi login</html>');

    await queue.enqueueDownload(updatedModule);
    await queue.processQueue();

    expect(await getDeviceState()).toEqual(buildDeviceState('failed', 1));
  });

  it('keeps it when the update is canceled', async () => {
    await startStalledTransfer(updatedModule);

    await queue.cancelDownload(updatedModule.id);
    await queue.processQueue();

    expect(await getDeviceState()).toEqual(buildDeviceState('ready', 1));
  });

  it('keeps it and deletes the partial update when a killed app restarts offline', async () => {
    await startPausedExtraction(updatedModule);

    onlineManager.setOnline(false);
    await startQueue();

    expect(await getDeviceState()).toEqual(buildDeviceState('queued', 1));
  });

  it('downloads it again when its files are missing at launch', async () => {
    endSession();
    files.contentsByPath.clear();

    await startQueue();

    expect(await getDeviceState()).toEqual(buildDeviceState('ready', 1));
  });

  it('shows it as queued when its files are missing at an offline launch', async () => {
    endSession();
    files.contentsByPath.clear();
    onlineManager.setOnline(false);

    await startQueue();

    expect(await getDeviceState()).toEqual({ ...EMPTY_DEVICE, states: ['queued'] });
  });

  it('removes it with its files', async () => {
    await queue.removeDownload(firstModule.id);
    await queue.processQueue();

    expect(await getDeviceState()).toEqual(EMPTY_DEVICE);
  });
});
