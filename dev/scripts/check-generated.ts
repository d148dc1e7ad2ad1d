// Fails when `npm run generate:api` changes a file.
import { spawn } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './environment';
import { runScript, waitForSuccess } from './run-command';

function readGeneratedFiles(): string {
  const clientDirectory = path.join(ROOT_DIRECTORY, 'types/generated');
  const clientPaths = readdirSync(clientDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts'))
    .sort()
    .map((name) => path.join(clientDirectory, name));
  return [path.join(SERVER_DIRECTORY, 'openapi.json'), ...clientPaths]
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('');
}

runScript(async () => {
  const previousContent = readGeneratedFiles();
  await waitForSuccess(spawn('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' }));
  if (readGeneratedFiles() !== previousContent) {
    throw new Error('server/openapi.json or types/generated/ was outdated; commit the new files');
  }
});
