import { loadDemoData } from '@/dev/demo-data';
import { buildPreview, type PreviewServer, servePreview } from '@/dev/scripts/preview-build';
import { setUpTestBrowser } from '@/tests/support/test-browser';
import { setUpTestServer } from '@/tests/support/test-server';

const BUILD_TIMEOUT_MS = 900_000;
const server = setUpTestServer();
const browser = setUpTestBrowser();
let preview: PreviewServer;

beforeAll(async () => {
  await Promise.all([buildPreview(), loadDemoData(server, 'en')]);
  preview = await servePreview();
}, BUILD_TIMEOUT_MS);
afterAll(() => preview.stop());

async function signInFromMenu(username: string) {
  const page = await browser.openPage({ reducedMotion: 'reduce' });
  await page.goto(`${preview.url}/?serverPort=${new URL(server.baseUrl).port}`);
  await page.getByLabel('Development menu').click();
  await page.getByText(username, { exact: true }).click();
  return page;
}

async function openHome() {
  const page = await signInFromMenu('jiwoo');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page
    .getByText(/Aunt Mina/)
    .first()
    .waitFor();
  return page;
}

describe('The development entry point in a browser', () => {
  it('shows the demo events to a test login without a page error', async () => {
    const page = await openHome();

    expect(await page.pageErrors()).toEqual([]);
  });

  it('keeps the session and the contacts permission after a reload', async () => {
    const page = await openHome();

    await page.reload();

    expect(await page.getByRole('tab', { selected: true }).first().textContent()).toBe(
      'From contacts',
    );
  });

  it('closes a sheet whose backdrop is tapped again during the closing animation', async () => {
    const page = await browser.openPage();
    await page.goto(`${preview.url}/?serverPort=${new URL(server.baseUrl).port}`);
    await page.getByLabel('Development menu').click();
    const sheet = page.getByRole('dialog');
    // Hovering waits for the end of the opening animation.
    await sheet.hover();

    await page.mouse.dblclick(10, 4, { delay: 40 });

    await sheet.waitFor({ state: 'detached' });
    expect(await sheet.count()).toBe(0);
  });

  it('shows a verification code in the SMS log', async () => {
    const page = await signInFromMenu('unverified');
    await page.getByLabel('Phone number').fill('010-5550-0201');
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByText('Enter the code').waitFor();

    await page.getByLabel('Development menu').click();
    await page.getByText('SMS log').click();

    await page.getByText('To 010-5550-0201', { exact: true }).waitFor();
    const code = await server.readVerificationCode('+821055500201');
    expect(await page.getByRole('dialog').textContent()).toContain(code);
  });
});
