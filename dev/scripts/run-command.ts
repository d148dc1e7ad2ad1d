import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './environment';

export function spawnExpo(expoArguments: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(
      `${child.spawnargs.join(' ')} exited with ${child.exitCode ?? child.signalCode}`,
    );
  }
}

/** Runs a script's main function, and reports a failure in one line. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
