/** Starts a real API with its own data, and serves a browser build of the dev entry point. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, openSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { retry } from 'es-toolkit';
import getPort from 'get-port';
import sirv from 'sirv';

type Teardown = () => Promise<void>;

const HOST = '127.0.0.1';

async function startApi(logFile: string): Promise<Teardown> {
  const port = await getPort({ host: HOST });
  const logDescriptor = openSync(logFile, 'a');
  const server = spawn(
    'uv',
    ['run', '--directory', 'server', 'python', '-m', 'dev', 'isolated', `${port}`],
    { stdio: ['ignore', logDescriptor, logDescriptor] },
  );
  const exit = once(server, 'exit');
  process.once('exit', () => server.kill());
  process.env.E2E_API_URL = `http://${HOST}:${port}`;
  process.env.E2E_API_LOG_FILE = logFile;

  await retry(() => fetch(`${process.env.E2E_API_URL}/health`), {
    delay: 250,
    shouldRetry: () => server.exitCode === null,
  }).catch(() => {
    throw new Error(`the API exited during startup:\n${readFileSync(logFile, 'utf8')}`);
  });
  return async () => {
    server.kill();
    await exit;
  };
}

/** With E2E_APP_URL set, for example to the preview of `npm run dev`, nothing is built. */
async function serveApp(outputDirectory: string): Promise<void> {
  if (process.env.E2E_APP_URL) return;
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: 'dev',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const port = await getPort({ host: HOST });
  createServer(sirv(outputDirectory)).listen(port, HOST).unref();
  process.env.E2E_APP_URL = `http://${HOST}:${port}`;
}

export default async function startServers(): Promise<Teardown> {
  const logFile = path.join(mkdtempSync(path.join(tmpdir(), 'myna-e2e-')), 'api.log');
  console.log(`API log: ${logFile}`);
  const [stopApi] = await Promise.all([startApi(logFile), serveApp(path.resolve('dev/dist'))]);
  return stopApi;
}
