import { Agent } from 'node:http';

import axios from 'axios';

import { createDevApi, type DevApi } from '@/dev/server/dev-api';
import { type ServerProcess, spawnDisposableServer } from '@/dev/server/process';

// A busy test process can miss that the server closed an idle connection, and then reuse it.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

type Variables = Record<string, string>;

/**
 * Runs a server with its own database for the tests of the calling file. The result is usable
 * in tests and hooks. Background jobs run only on `runJobs()`.
 */
export function setUpTestServer(getVariables?: () => Variables | Promise<Variables>): DevApi {
  const server = {} as DevApi;
  let serverProcess: ServerProcess | undefined;

  beforeAll(async () => {
    serverProcess = await spawnDisposableServer(await getVariables?.());
    Object.assign(server, createDevApi(serverProcess.baseUrl));
  });
  afterAll(() => serverProcess?.stop());
  return server;
}
