import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium } from 'playwright-core';

import { environment } from './environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  const executablePath = environment.CHROMIUM_PATH ?? findExecutable();
  if (!executablePath) throw new Error('Chromium is not on the PATH; set CHROMIUM_PATH');
  return chromium.launch({ executablePath, args: ['--font-render-hinting=none', '--disable-gpu'] });
}

function findExecutable(): string | undefined {
  return (environment.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
}
