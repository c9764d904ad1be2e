import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // A running Metro can lose track of a directory that is deleted and created again.
  output: { path: 'app/api/generated', clean: false },
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/typescript', enums: 'javascript' },
    '@hey-api/sdk',
    '@tanstack/react-query',
  ],
});
