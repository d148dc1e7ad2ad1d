import { type AxeResults, source as axeSource } from 'axe-core';
import type { Page } from 'playwright-core';

import { cancelEvent } from '@/types/generated';
import { CategorySchema } from '@/types/generated/schemas.gen';

import {
  OCCASION_DETAILS,
  setUpInvitationPages,
  signGuestbook,
  submitForm,
  submitRsvp,
} from './web-invitation-fixture';

const { openInvitation } = setUpInvitationPages();

async function expandDisclosures(page: Page) {
  await page.evaluate("document.querySelectorAll('details').forEach((item) => item.open = true)");
}

/** Runs axe in the light and the dark color scheme. */
async function listViolations(page: Page) {
  await expandDisclosures(page);
  await page.evaluate(axeSource);
  const descriptions: string[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await page.evaluate<AxeResults>(
      "axe.run({ resultTypes: ['violations'], preload: false })",
    );
    for (const { id, nodes } of violations) {
      descriptions.push(...nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
    }
  }
  return descriptions;
}

describe('axe finds no violation', () => {
  it.each(CategorySchema.enum)('on a %s invitation', async (category) => {
    const { page } = await openInvitation({ ...OCCASION_DETAILS, category, photoCount: 1 }, 'ko');

    expect(await listViolations(page)).toEqual([]);
  });

  it.each(['/guestbook', '/opt-out', '/report', '/reported', '/unknown'])('on %s', async (path) => {
    const { page, url } = await openInvitation();

    await page.goto(url + path);

    expect(await listViolations(page)).toEqual([]);
  });

  it('on the privacy notice', async () => {
    const { page } = await openInvitation();

    await page.getByRole('link', { name: 'Privacy' }).click();
    await page.waitForURL('**/privacy');

    expect(await listViolations(page)).toEqual([]);
  });

  it('on a form with errors', async () => {
    const { page } = await openInvitation();
    await page.locator('#rsvp').getByLabel('Phone number').fill('010-5550-0199');

    await submitForm(page, 'Send reply');

    expect(await listViolations(page)).toEqual([]);
  });

  it('on a saved answer and an own guestbook entry', async () => {
    const { page, phoneE164 } = await openInvitation();
    await submitRsvp(page, phoneE164);
    await page.getByLabel('Message').fill('Congratulations!');

    await submitForm(page, 'Sign the guestbook');

    expect(await listViolations(page)).toEqual([]);
  });

  it('in the photo viewer', async () => {
    const { page } = await openInvitation({ photoCount: 2 });

    await page.getByRole('link', { name: 'Photo 1' }).click();

    expect(await listViolations(page)).toEqual([]);
  });

  it('on a cancelled event', async () => {
    const { page, eventOptions } = await openInvitation();
    await cancelEvent(eventOptions);

    await page.reload();

    expect(await listViolations(page)).toEqual([]);
  });
});

it.each(['wedding', 'meetup'] as const)(
  'fits the longest texts of a %s in 320 px',
  async (category) => {
    const overrides = {
      ...OCCASION_DETAILS,
      category,
      title: 'W'.repeat(80),
      place: '홀'.repeat(200),
    };
    const { page, phoneE164 } = await openInvitation(overrides);
    await signGuestbook(page, '축'.repeat(300), phoneE164);

    await page.setViewportSize({ width: 320, height: 568 });
    await expandDisclosures(page);

    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  },
);
