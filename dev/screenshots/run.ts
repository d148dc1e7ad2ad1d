// npm run screenshots -- [name filter...] [--variants en-light,ko-320] [--per-sheet 10] [--scale 1]
//   [--skip-build]
import { mkdirSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { loadDemoData } from '@/dev/demo-data';
import { launchChromium } from '@/dev/scripts/chromium';
import { ROOT_DIRECTORY } from '@/dev/scripts/environment';
import { buildPreview, servePreview } from '@/dev/scripts/preview-build';
import { runScript } from '@/dev/scripts/run-command';
import { createDevApi } from '@/dev/server/dev-api';
import { spawnDisposableServer } from '@/dev/server/process';

import { captureScenario, openPage } from './capture';
import { writeContactSheet } from './contact-sheet';
import type { Scenario } from './scenario';
import { type Variant, VARIANTS } from './variants';

type FlowScenario = Scenario & { flowName: string };

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string' },
    'per-sheet': { type: 'string', default: '5' },
    scale: { type: 'string', default: '2' },
    'skip-build': { type: 'boolean' },
  },
});
const scale = Number(options.scale);
const defaultVariants = nameFilters.length > 0 ? ['en-light', 'ko-dark'] : [];

runScript(async () => {
  const scenarios = filterByName(loadScenarios(), nameFilters);
  const variants = filterByName(VARIANTS, options.variants?.split(',') ?? defaultVariants);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  if (!options['skip-build']) await buildPreview();

  const preview = await servePreview();
  try {
    for (const variant of variants) await captureVariant(preview.url, variant, scenarios);
    const filePaths = scenarios.flatMap((scenario) =>
      variants.map((variant) => getFilePath(scenario, variant)),
    );
    await runInBrowser((browser) => writeContactSheets(browser, filePaths));
  } finally {
    preview.stop();
  }
});

/** Each file in scenarios/ exports `scenarios`, whose names get the file's name as a prefix. */
function loadScenarios(): FlowScenario[] {
  const loadModule = createRequire(__filename);
  return readdirSync(path.join(__dirname, 'scenarios')).flatMap((fileName) => {
    const { scenarios } = loadModule(`./scenarios/${fileName}`) as { scenarios: Scenario[] };
    const flowName = path.parse(fileName).name;
    return scenarios.map((scenario) => ({
      ...scenario,
      flowName,
      name: `${flowName}-${scenario.name}`,
    }));
  });
}

function filterByName<Item extends { name: string }>(items: Item[], filters: string[]): Item[] {
  if (filters.length === 0) return items;
  const matches = items.filter(({ name }) => filters.some((filter) => name.match(filter)));
  if (matches.length === 0) {
    throw new Error(
      `${filters.join(', ')} matches none of: ${items.map(({ name }) => name).join(' ')}`,
    );
  }
  return matches;
}

function getFilePath(scenario: Scenario, variant: Variant): string {
  return path.join(OUTPUT_DIRECTORY, `${scenario.name}.${variant.name}.png`);
}

/**
 * Scenarios change data, so each variant gets its own server. Flows run in parallel, and the
 * scenarios of a flow in order.
 */
async function captureVariant(
  previewUrl: string,
  variant: Variant,
  scenarios: FlowScenario[],
): Promise<void> {
  const server = await spawnDisposableServer();
  try {
    const demo = await loadDemoData(createDevApi(server.baseUrl), variant.language);
    const flowNames = new Set(scenarios.map(({ flowName }) => flowName));
    const pendingFlowNames = flowNames.values();

    async function runWorker(browser: Browser): Promise<void> {
      const page = await openPage(browser, variant, scale);
      for (const name of pendingFlowNames) {
        for (const scenario of scenarios.filter(({ flowName }) => flowName === name)) {
          const filePath = getFilePath(scenario, variant);
          const capture = { scenario, variant, demo, filePath };
          reportCapture(filePath, await captureScenario(page, previewUrl, capture));
        }
      }
    }
    const workerCount = Math.min(flowNames.size, availableParallelism());
    await Promise.all(Array.from({ length: workerCount }, () => runInBrowser(runWorker)));
  } finally {
    await server.stop();
  }
}

async function runInBrowser(runTask: (browser: Browser) => Promise<void>): Promise<void> {
  const browser = await launchChromium();
  await runTask(browser).finally(() => browser.close());
}

function reportCapture(filePath: string, errors: string[]): void {
  console.log([path.relative(ROOT_DIRECTORY, filePath), ...errors].join('\n  FAILED: '));
  if (errors.length > 0) process.exitCode = 1;
}

async function writeContactSheets(browser: Browser, filePaths: string[]): Promise<void> {
  const countPerSheet = Math.max(1, Number(options['per-sheet']));
  for (let index = 0; index * countPerSheet < filePaths.length; index++) {
    const sheetPath = path.join(OUTPUT_DIRECTORY, `sheet-${index + 1}.png`);
    const offset = index * countPerSheet;
    await writeContactSheet(
      browser,
      filePaths.slice(offset, offset + countPerSheet),
      scale,
      sheetPath,
    );
    console.log(sheetPath);
  }
}
