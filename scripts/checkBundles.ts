/** Exports the production bundles for iOS and Android, and fails if they hold development code. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|testing)\//;

execSync(
  `expo export --platform ios --platform android --source-maps --no-bytecode --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);

for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
  if (!sources.includes('/app/App.tsx'))
    throw new Error(`source map of platform=${platform} does not list /app/App.tsx`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`bundle of platform=${platform} contains ${developmentSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
