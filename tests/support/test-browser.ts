import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { launchChromium } from '@/dev/scripts/chromium';

interface TestBrowser {
  /** Opens a phone-sized page with its own cookies and storage. It closes after the test. */
  openPage: (options?: BrowserContextOptions) => Promise<Page>;
}

/** Runs Chromium for the tests of the calling file. */
export function setUpTestBrowser(): TestBrowser {
  let browser: Browser;

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  return {
    openPage: (options) =>
      browser.newPage({
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'Asia/Seoul',
        ...options,
      }),
  };
}
