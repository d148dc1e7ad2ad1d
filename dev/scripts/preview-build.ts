import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';
import { spawnExpo, waitForSuccess } from './run-command';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

export interface PreviewServer {
  url: string;
  stop: () => void;
}

/** Exports the development entry point for the browser. */
export function buildPreview(): Promise<void> {
  const expoArguments = ['export', '-p', 'web', '--no-minify', '--output-dir', 'dist', 'dev'];
  return waitForSuccess(
    spawnExpo(expoArguments, { env: { ...process.env, NODE_ENV: 'production' } }),
  );
}

/** Serves the result of `buildPreview` on a free port. */
export async function servePreview(): Promise<PreviewServer> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    readFile(path.join(OUTPUT_DIRECTORY, pathname === '/' ? 'index.html' : pathname)).then(
      (content) => response.setHeader('Cache-Control', 'max-age=3600').end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}
