import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');

/** The variables of .env, overridden by those of the process. */
export const environment: Record<string, string | undefined> = {
  ...(existsSync(ENV_FILE_PATH) ? parseEnv(readFileSync(ENV_FILE_PATH, 'utf8')) : {}),
  ...process.env,
};
