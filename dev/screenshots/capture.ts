import type { Browser } from 'playwright-core';

import type { AutomationOptions } from '@/dev/automation';
import { DEMO_TIME_ZONE, type DemoContext } from '@/dev/demo-data/context';
import { createDemoContacts, DEMO_PASSWORD } from '@/dev/demo-data/people';
import { createClient } from '@/dev/server/accounts';
import { signIn } from '@/types/generated';

import { createControls, interceptRequests } from './controls';
import type { Scenario } from './scenario';
import type { Variant } from './variants';

export interface Capture {
  scenario: Scenario;
  variant: Variant;
  demo: DemoContext;
  filePath: string;
}

/** Writes the screenshot even when a step fails. Returns the errors of the steps and the page. */
export async function captureScenario(
  browser: Browser,
  previewUrl: string,
  capture: Capture,
): Promise<string[]> {
  const { scenario, variant, demo, filePath } = capture;
  const errors: string[] = [];
  const page = await browser.newPage({
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    locale: variant.language,
    timezoneId: DEMO_TIME_ZONE,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(20_000);
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));

  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
    const options = await createAutomationOptions(capture);
    await page.addInitScript(`globalThis.automationOptions = ${JSON.stringify(options)}`);
    const waitUntilIdle = await interceptRequests(page, demo.server.baseUrl, scenario);
    const controls = createControls(page, demo, variant.language, waitUntilIdle);
    const route =
      typeof scenario.route === 'function' ? await scenario.route(demo) : scenario.route;

    await page.goto(previewUrl, { timeout: 60_000 });
    await page.waitForFunction('globalThis.automation !== undefined');
    await (route ? controls.navigate(route) : waitUntilIdle());
    await scenario.act?.(controls).then(waitUntilIdle);
  } catch (error) {
    errors.push(String(error));
  }
  await page.screenshot({ path: filePath, timeout: 60_000 });
  await page.close();
  return errors;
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
