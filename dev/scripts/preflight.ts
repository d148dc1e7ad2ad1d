import { once } from 'node:events';
import { createServer } from 'node:net';

import { Client } from 'pg';

export async function requireFreePort(port: string, variableName: string): Promise<void> {
  const server = createServer().listen(Number(port));
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop that process, or set ${variableName} in .env.`);
  });
  await once(server.close(), 'close');
}

export async function requireDatabase(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL is not a URL. See .env.example for its form.');
  }
  // The development database may not exist yet.
  const url = new URL('/postgres', databaseUrl);
  url.search = new URL(databaseUrl).search;
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${message || code}). Start it, or set DATABASE_URL in .env.`,
    );
  } finally {
    await client.end();
  }
}
