// Exports the release bundles and checks their modules and size.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';
import { runScript, spawnExpo, waitForSuccess } from './run-command';

const MAX_BUNDLE_BYTES = 7_000_000;
// The Hermes compiler is not published for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function checkBundle(platform: string): void {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} has no source map`);

  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  if (!sources.includes('/index.tsx')) throw new Error(`${mapName} does not list /index.tsx`);
  const devSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${devSources.join(', ')}`);
  }

  const { size } = statSync(mapPath.replace(/\.map$/, ''));
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB`);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`the ${platform} bundle has ${size} bytes; the maximum is ${MAX_BUNDLE_BYTES}`);
  }
}

runScript(async () => {
  await waitForSuccess(
    spawnExpo(['export', '--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])]),
  );
  checkBundle('ios');
  checkBundle('android');
});
