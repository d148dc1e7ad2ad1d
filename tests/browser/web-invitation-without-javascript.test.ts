import type { Locator } from 'playwright-core';

import {
  ACCOUNT_NUMBER,
  OCCASION_DETAILS,
  setUpInvitationPages,
  signGuestbook,
  submitForm,
  submitRsvp,
} from './web-invitation-fixture';

const { openInvitation } = setUpInvitationPages({ javaScriptEnabled: false });

async function isInViewport(locator: Locator) {
  const [box, viewport] = [await locator.boundingBox(), locator.page().viewportSize()];
  return !!box && !!viewport && box.y >= 0 && box.y + box.height <= viewport.height;
}

it('saves a wedding RSVP and scrolls to its confirmation', async () => {
  const { page, phoneE164, readInsights } = await openInvitation();
  await page.getByLabel('Bride’s side').check();
  await page.getByLabel('Meal', { exact: true }).check();
  await page.getByLabel('Extra guests').fill('2');

  await submitRsvp(page, phoneE164);

  expect(await isInViewport(page.getByText('You replied Yes.'))).toBe(true);
  expect((await readInsights()).headcounts).toMatchObject({ brideSide: 3, meal: 3 });
});

it('scrolls to an invalid field and keeps the input', async () => {
  const { page } = await openInvitation();

  await signGuestbook(page, 'Line one\nLine two', '010-55');

  expect(await isInViewport(page.getByText('Enter your full phone number.'))).toBe(true);
  expect(await page.getByLabel('Message').inputValue()).toBe('Line one\nLine two');
});

it('lets the holder of a forwarded link answer after confirming their number', async () => {
  const { page, readInsights } = await openInvitation();
  await submitRsvp(page, '010-5550-0199');

  await submitForm(page, 'Send with this number');

  expect((await readInsights()).attendees).toContainEqual(
    expect.objectContaining({ name: 'Sunja', status: 'yes', isWebGuest: true }),
  );
});

it('shows markup and line breaks in a guestbook entry as they were typed', async () => {
  const { page, phoneE164 } = await openInvitation();

  await signGuestbook(page, '<b>Hello</b>\n=1+1', phoneE164);

  expect(await page.getByRole('article').innerText()).toContain('<b>Hello</b>\n=1+1');
});

it('deletes an own guestbook entry after a confirmation', async () => {
  const { page, phoneE164 } = await openInvitation();
  await signGuestbook(page, 'Congratulations!', phoneE164);

  await page.getByText('Delete my message').click();
  await submitForm(page, 'Delete');

  expect(await page.locator('#guestbook').innerText()).toContain('No messages yet.');
});

it('reveals an account on request, without a copy button', async () => {
  const { page } = await openInvitation(OCCASION_DETAILS);
  const accounts = page.locator('#accounts');
  expect(await accounts.innerText()).not.toContain(ACCOUNT_NUMBER);

  await accounts.getByText('Groom’s side').click();

  expect(await accounts.innerText()).toContain(ACCOUNT_NUMBER);
  expect(await accounts.innerText()).not.toContain('Copy');
});

it('opens a photo at full size', async () => {
  const { page } = await openInvitation({ photoCount: 1 });

  await page.getByRole('link', { name: 'Photo 1' }).click();

  expect(page.url()).toMatch(/\/full\.jpg$/);
});

it('stops texts from the host', async () => {
  const { page, phoneE164 } = await openInvitation();
  await page.getByRole('link', { name: 'Stop texts' }).click();
  await page.getByLabel('Texts from this host').check();
  await page.getByLabel('Phone number').fill(phoneE164);

  await submitForm(page, 'Save');

  expect(await page.getByRole('status').innerText()).toBe('Texts from this host are stopped.');
});
