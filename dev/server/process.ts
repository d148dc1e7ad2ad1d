import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { environment, SERVER_DIRECTORY } from '@/dev/scripts/environment';

const SERVER_EXECUTABLE_PATH = path.join(SERVER_DIRECTORY, 'target/debug/examples/dev');
/** With a deployment's values, the server would send real texts and write to its media storage. */
const UNSET_VARIABLES = {
  SMTP_URL: undefined,
  MEDIA_STORAGE_URL: undefined,
  PUBLIC_BASE_URL: undefined,
};

export interface ServerProcess {
  baseUrl: string;
  exited: Promise<unknown>;
  stop: () => Promise<void>;
}

/** Starts the development server, which must be built, and waits until it listens. */
export async function spawnServer(
  serverArguments: string[],
  variables: Record<string, string>,
): Promise<ServerProcess> {
  if (!existsSync(SERVER_EXECUTABLE_PATH)) {
    throw new Error('the development server is not built; run `npm run build:dev-server`');
  }
  const child = spawn(SERVER_EXECUTABLE_PATH, serverArguments, {
    cwd: SERVER_DIRECTORY,
    env: { RUST_LOG: 'error', ...process.env, ...environment, ...UNSET_VARIABLES, ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    await exited;
  }

  for await (const line of createInterface(child.stdout)) {
    const port = /^listening on .*:(\d+)$/.exec(line)?.[1];
    if (port) return { baseUrl: `http://127.0.0.1:${port}`, exited, stop };
  }
  throw new Error('the development server exited before listening');
}

/** Starts a server on a free port with an empty database, which `stop` removes. */
export function spawnDisposableServer(
  variables: Record<string, string> = {},
): Promise<ServerProcess> {
  return spawnServer(['--disposable', '--manual-jobs'], {
    BIND_ADDRESS: '127.0.0.1:0',
    ...variables,
  });
}
