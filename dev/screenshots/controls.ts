import type { Page, Request } from 'playwright-core';

import type { DemoContext } from '@/dev/demo-data/context';
import { createI18n } from '@/locales/create-i18n';
import type { Language } from '@/types/generated';

import type { Scenario, ScenarioControls } from './scenario';

// Longer than the delay before a query's retry.
const IDLE_DURATION_MS = 450;
const IDLE_TIMEOUT_MS = 10_000;

/** Applies the scenario's forced responses. Returns a function that waits for network idleness. */
export async function interceptRequests(
  page: Page,
  apiBaseUrl: string,
  { pendingPath, failingPath }: Scenario,
): Promise<() => Promise<void>> {
  const activeRequests = new Set<Request>();
  let lastActivityTime = 0;

  function finishRequest(request: Request): void {
    activeRequests.delete(request);
    lastActivityTime = Date.now();
  }
  page.on('request', (request) => activeRequests.add(request));
  page.on('requestfinished', finishRequest).on('requestfailed', finishRequest);

  const matchPath = (pattern: RegExp) => (url: URL) =>
    url.origin === apiBaseUrl && pattern.test(url.pathname);
  if (pendingPath) {
    await page.route(matchPath(pendingPath), (route) => finishRequest(route.request()));
  }
  if (failingPath) {
    const json = { code: 'service_unavailable', message: 'forced by failingPath' };
    await page.route(matchPath(failingPath), (route) => route.fulfill({ status: 503, json }));
  }

  return async () => {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    lastActivityTime = Date.now();
    const isIdle = () =>
      activeRequests.size === 0 && Date.now() - lastActivityTime > IDLE_DURATION_MS;
    while (!isIdle() && Date.now() < deadline) {
      await page.evaluate('new Promise((resolve) => setTimeout(resolve, 100))');
    }
  };
}

/** Shifts `Date.now`. Unlike Playwright's clock, this leaves the timers of later scenarios alone. */
export async function setClockOffset(page: Page, offsetMs: number): Promise<void> {
  await page.evaluate(`void (Date.now = () => new Date().getTime() + ${offsetMs})`);
}

export function createControls(
  page: Page,
  demo: DemoContext,
  language: Language,
  waitUntilIdle: () => Promise<void>,
): ScenarioControls {
  return {
    page,
    demo,
    t: createI18n(language).t,
    async press(label) {
      const control = page
        .getByLabel(label, { exact: true })
        .or(page.getByText(label, { exact: true }));
      await control.filter({ visible: true }).last().click();
      await waitUntilIdle();
    },
    async fill(label, text) {
      await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
    },
    async scrollBy(distance) {
      await page.mouse.move(160, 360);
      await page.mouse.wheel(0, distance);
      await waitUntilIdle();
    },
    async navigate(route: { name: string; params?: object }) {
      await page.evaluate(({ name, params }) => automation?.navigate(name, params), route);
      await waitUntilIdle();
    },
    async setDeviceState(changes) {
      await page.evaluate((state) => automation?.device.setState(state), changes);
      await waitUntilIdle();
    },
  };
}
