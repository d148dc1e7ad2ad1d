import type { Browser, Page } from 'playwright-core';

import type { AutomationOptions } from '@/dev/automation';
import { DEMO_TIME_ZONE, type DemoContext } from '@/dev/demo-data/context';
import { createDemoContacts, DEMO_PASSWORD } from '@/dev/demo-data/people';
import { createClient } from '@/dev/server/accounts';
import { signIn } from '@/types/generated';

import { createControls, interceptRequests, setClockOffset } from './controls';
import { installFontScale, overrideReportedFontScale } from './font-scale';
import type { Scenario } from './scenario';
import type { Variant } from './variants';

export interface Capture {
  scenario: Scenario;
  variant: Variant;
  demo: DemoContext;
  filePath: string;
}

/** Scenarios share a page, so that it loads the bundle once. */
export async function openPage(
  browser: Browser,
  variant: Variant,
  deviceScaleFactor: number,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    locale: variant.language,
    timezoneId: DEMO_TIME_ZONE,
    deviceScaleFactor,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(20_000);
  page.setDefaultNavigationTimeout(60_000);
  await page.addInitScript('globalThis.isAutomated = true');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  if (variant.fontScale) await installFontScale(page, devTools, variant.fontScale);
  return page;
}

/** Writes the screenshot even when a step fails. Returns the errors of the steps and the page. */
export async function captureScenario(
  page: Page,
  previewUrl: string,
  capture: Capture,
): Promise<string[]> {
  const { scenario, variant, demo, filePath } = capture;
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));

  try {
    const waitUntilIdle = await interceptRequests(page, demo.server.baseUrl, scenario);
    const controls = createControls(page, demo, variant.language, waitUntilIdle);
    const route =
      typeof scenario.route === 'function' ? await scenario.route(demo) : scenario.route;

    await (scenario.getPageUrl
      ? page.goto(await scenario.getPageUrl(demo))
      : startApp(page, previewUrl, capture));
    await (route ? controls.navigate(route) : waitUntilIdle());
    await scenario.act?.(controls).then(waitUntilIdle);
  } catch (error) {
    errors.push(String(error));
  }
  await page.screenshot({ path: filePath, timeout: 60_000 });
  if (!scenario.getPageUrl) await stopApp(page);
  await resetPage(page);
  return errors;
}

async function startApp(page: Page, previewUrl: string, capture: Capture): Promise<void> {
  if (!page.url().startsWith(previewUrl)) {
    const { fontScale } = capture.variant;
    if (fontScale) await overrideReportedFontScale(page, fontScale);
    await page.goto(previewUrl);
    await page.waitForFunction(() => globalThis.mountApp !== undefined);
  }
  const options = await createAutomationOptions(capture);
  await page.evaluate((automationOptions) => globalThis.mountApp?.(automationOptions), options);
  await page.waitForFunction(() => globalThis.automation !== undefined);
}

async function stopApp(page: Page): Promise<void> {
  await page.evaluate(() => globalThis.mountApp?.(null));
  await page.waitForFunction(() => globalThis.automation === undefined);
  await setClockOffset(page, 0);
}

async function resetPage(page: Page): Promise<void> {
  for (const eventName of ['pageerror', 'request', 'requestfinished', 'requestfailed']) {
    page.removeAllListeners(eventName);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().clearCookies();
}

async function createAutomationOptions(capture: Capture): Promise<AutomationOptions> {
  const { username = 'jiwoo', deviceState } = capture.scenario;
  const { server } = capture.demo;
  const contacts = username === 'empty' ? [] : createDemoContacts(capture.variant.language);
  const options: AutomationOptions = {
    apiBaseUrl: server.baseUrl,
    deviceState: { contacts, contactsPermission: 'granted', ...deviceState },
  };
  if (username === null) return options;
  const body = { username, password: DEMO_PASSWORD };
  const { data: session } = await signIn({ client: createClient(server), body });
  return { ...options, session };
}
