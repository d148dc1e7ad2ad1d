import {
  ACCOUNT_NUMBER,
  OCCASION_DETAILS,
  setUpInvitationPages,
  submitRsvp,
} from './web-invitation-fixture';

const { openInvitation } = setUpInvitationPages({ permissions: ['clipboard-read'] });

it('reports the view', async () => {
  const { page, readInsights } = await openInvitation();

  await Promise.all([page.waitForResponse(/\/view$/), page.reload()]);

  expect((await readInsights()).viewCount).toBe(1);
});

it('loads without a third-party request, a failed request or a policy violation', async () => {
  const { page, url } = await openInvitation({ ...OCCASION_DETAILS, photoCount: 1 });
  const origins = new Set<string>();
  const errors: string[] = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('console', (message) => errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));

  await page.reload({ waitUntil: 'networkidle' });

  expect([...origins]).toEqual([new URL(url).origin]);
  expect(errors).toEqual([]);
});

it('paints the text while fonts and images are pending', async () => {
  const { page } = await openInvitation();
  await page.route(/\.(woff2|svg|jpg)$/, () => undefined);

  await page.reload({ waitUntil: 'domcontentloaded' });
  await page.waitForFunction(() => performance.getEntriesByName('first-contentful-paint').length);

  const fontDisplays = await page.evaluate<string[]>(
    '[...document.fonts].map((font) => font.display)',
  );
  expect(new Set(fontDisplays)).toEqual(new Set(['swap']));
});

it('steps the number of extra guests and stops at zero', async () => {
  const { page, phoneE164, readInsights } = await openInvitation();

  await page.getByLabel('One guest fewer').click();
  await page.getByLabel('One guest more').click({ clickCount: 2 });
  await submitRsvp(page, phoneE164);

  expect((await readInsights()).headcounts.total).toBe(3);
});

it('copies an account number', async () => {
  const { page } = await openInvitation(OCCASION_DETAILS);
  const accounts = page.locator('#accounts');
  await accounts.getByText('Groom’s side').click();

  await accounts.getByRole('button', { name: 'Copy' }).click();

  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(ACCOUNT_NUMBER);
});

it('cancels a second submission while the first is pending', async () => {
  const { page } = await openInvitation();

  const submissionResults = await page
    .locator('#guestbook-form')
    .evaluate((form) =>
      [1, 2].map(() => form.dispatchEvent(new Event('submit', { cancelable: true }))),
    );

  expect(submissionResults).toEqual([true, false]);
});

it('opens the viewer on the tapped photo, advances and closes', async () => {
  const { page } = await openInvitation({ photoCount: 3 });
  const viewer = page.getByRole('dialog');

  await page.getByRole('link', { name: 'Photo 2' }).click();
  await viewer.getByText('2 / 3').waitFor();
  await viewer.getByLabel('Next photo').click();
  await viewer.getByText('3 / 3').waitFor();
  expect(await viewer.getByAltText('Photo 3').boundingBox()).toMatchObject({ x: 0, width: 390 });

  await viewer.getByLabel('Close').click();
  expect(await viewer.isVisible()).toBe(false);
});

it('closes the viewer with the back button and stays on the invitation', async () => {
  const { page, url } = await openInvitation({ photoCount: 1 });
  await page.getByRole('link', { name: 'Photo 1' }).click();

  await page.goBack();

  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  expect(page.url()).toBe(url);
});
