/** `npm run dev`: prepares the database, then runs the API, the worker and Expo until Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { API_PORT, METRO_PORT } from './ports';

const SERVER_COMMAND = 'uv run --directory server python -m dev';

const preparation = spawnSync(`${SERVER_COMMAND} prepare`, { shell: true, stdio: 'inherit' });
if (preparation.status !== 0) process.exit(preparation.status ?? 1);

const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
console.log(`Browser preview: http://localhost:${METRO_PORT}`);
if (networkAddress) console.log(`Phone: exp://${networkAddress}:${METRO_PORT}`);

const { result } = concurrently(
  [
    { name: 'api', command: `${SERVER_COMMAND} api --port ${API_PORT}` },
    { name: 'worker', command: `${SERVER_COMMAND} worker` },
    {
      name: 'app',
      command: `expo start dev --port ${METRO_PORT}`,
      env: {
        EXPO_PUBLIC_NETWORK_ADDRESS: networkAddress,
        // With these, Expo needs neither the internet nor a desktop.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => process.exit(1));
