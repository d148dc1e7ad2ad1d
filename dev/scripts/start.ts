// `npm run dev`: the server, the demo data and Expo.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { loadDemoData } from '@/dev/demo-data';
import { DEMO_PASSWORD, TEST_LOGINS } from '@/dev/demo-data/people';
import { createDevApi } from '@/dev/server/dev-api';
import { type ServerProcess, spawnServer } from '@/dev/server/process';
import { hasErrorCode } from '@/services/api-error';

import { environment, SERVER_DIRECTORY } from './environment';
import { requireDatabase, requireFreePort } from './preflight';
import { runScript, spawnExpo, waitForSuccess } from './run-command';

const {
  DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/gibyeol_dev',
  SERVER_PORT = '8080',
  METRO_PORT = '8081',
  DEMO_LANGUAGE = Intl.DateTimeFormat().resolvedOptions().locale,
} = environment;
const demoLanguage = DEMO_LANGUAGE.startsWith('ko') ? 'ko' : 'en';

runScript(async () => {
  await requireFreePort(SERVER_PORT, 'SERVER_PORT');
  await requireFreePort(METRO_PORT, 'METRO_PORT');
  await requireDatabase(DATABASE_URL);
  await waitForSuccess(
    spawn('cargo', ['build', '--example', 'dev'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' }),
  );

  // A phone loads images and opens links at the computer's LAN address.
  const publicBaseUrl = `http://${findLanAddress()}:${SERVER_PORT}`;
  const server = await spawnServer([], {
    DATABASE_URL,
    BIND_ADDRESS: `0.0.0.0:${SERVER_PORT}`,
    PUBLIC_BASE_URL: publicBaseUrl,
  });
  try {
    await loadDemoData(createDevApi(server.baseUrl), demoLanguage).catch((error: unknown) => {
      if (!hasErrorCode(error, 'username_taken')) throw error;
      console.log('The database has demo data already. Drop it to load the data again.');
    });
    printSummary(publicBaseUrl);
    await runExpo(server);
  } finally {
    await server.stop();
  }
});

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((item) => item?.family === 'IPv4' && !item.internal)?.address ?? '127.0.0.1'
  );
}

function printSummary(publicBaseUrl: string): void {
  console.log(`\nPreview  http://localhost:${METRO_PORT}\nServer   ${publicBaseUrl}`);
  console.log(`\nTest logins (password ${DEMO_PASSWORD}):`);
  for (const [username, description] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${username.padEnd(12)}${description}`);
  }
  console.log('\nVerification codes are in the development menu, at the right edge of the app.\n');
}

/** Runs Expo until it exits, the server exits or a signal arrives. */
async function runExpo(server: ServerProcess): Promise<void> {
  const expo = spawnExpo(
    ['start', '--dev-client', '--scheme', 'gibyeol', '--port', METRO_PORT, 'dev'],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_PORT: SERVER_PORT,
        EXPO_PUBLIC_DEMO_LANGUAGE: demoLanguage,
      },
    },
  );
  const expoExit = once(expo, 'exit');
  await Promise.race([expoExit, server.exited, once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  expo.kill();
  await expoExit;
  process.exitCode = expo.exitCode ?? 0;
}
