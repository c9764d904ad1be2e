/** Runs `npm run generate`, and fails if that changes a file. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function readGeneratedFiles(): string {
  const modulePaths = ['app/api/generated', 'app/assets/generated']
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return ['server/openapi.json', ...modulePaths.sort()]
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('');
}

const previousContent = readGeneratedFiles();
execSync('npm run generate');
if (readGeneratedFiles() !== previousContent) {
  throw new Error('The generated files were stale and have been rewritten. Commit them.');
}
