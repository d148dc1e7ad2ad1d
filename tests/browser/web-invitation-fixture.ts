import { readFileSync } from 'node:fs';
import path from 'node:path';

import { addDays } from 'date-fns/addDays';
import type { BrowserContextOptions, Page } from 'playwright-core';

import { SERVER_DIRECTORY } from '@/dev/scripts/environment';
import type { DevApi } from '@/dev/server/dev-api';
import { setUpTestBrowser } from '@/tests/support/test-browser';
import { setUpTestServer } from '@/tests/support/test-server';
import { createPhoneNumber, createVerifiedUser, hashPhoneNumber } from '@/tests/support/users';
import {
  createEvent,
  type EventInput,
  getInsights,
  sendInvitations,
  uploadImage,
} from '@/types/generated';

export const ACCOUNT_NUMBER = '110-234-567890';

export const OCCASION_DETAILS: Partial<EventInput> = {
  place: 'Raon Hall, 3rd floor',
  description: 'It would mean a lot to have you there.',
  meetingUrl: 'https://meet.example.com/live',
  familyMembers: [
    { name: 'Seongsu', relation: 'Father', side: 'groom', phoneE164: '+821055500111' },
    { name: 'Doyun', relation: 'Son', side: 'groom' },
  ],
  giftAccounts: [
    { holderName: 'Doyun', bankName: 'Shinhan', accountNumber: ACCOUNT_NUMBER, side: 'groom' },
  ],
};

type EventOverrides = Partial<EventInput> & { photoCount?: number };

/** Runs a server and Chromium for the calling file. Each invitation opens in a new context. */
export function setUpInvitationPages(contextOptions?: BrowserContextOptions) {
  const server = setUpTestServer();
  const browser = setUpTestBrowser();

  async function openInvitation(overrides: EventOverrides = {}, locale = 'en') {
    const invitation = await createInvitation(server, overrides);
    const page = await browser.openPage({ locale, reducedMotion: 'reduce', ...contextOptions });
    await page.goto(invitation.url);
    return { ...invitation, page };
  }
  return { openInvitation };
}

/** Creates an event, texts its invitation to a new number, and reads the link from that text. */
async function createInvitation(server: DevApi, { photoCount = 0, ...overrides }: EventOverrides) {
  const { client } = await createVerifiedUser(server, 'Mina');
  const photoBytes = readFileSync(path.join(SERVER_DIRECTORY, 'static/previews/school.jpg'));
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () =>
      uploadImage({ client, body: { file: new Blob([photoBytes]) } }),
    ),
  );
  const startAt = addDays(new Date(), 14).toISOString();
  const { data: event } = await createEvent({
    client,
    body: {
      title: 'Seoyeon & Doyun',
      category: 'wedding',
      startAt,
      endAt: startAt,
      timeZone: 'Asia/Seoul',
      visibility: 'private',
      photoUrls: photos.map(({ data }) => data.url),
      ...overrides,
    },
  });

  const eventOptions = { client, path: { id: event.id } };
  const phoneE164 = createPhoneNumber();
  const recipients = [{ phoneE164, phoneHash: await hashPhoneNumber(server, phoneE164) }];
  await sendInvitations({ ...eventOptions, body: { recipients } });
  await server.runJobs();
  const url = await server.readLink(phoneE164);

  const readInsights = async () => (await getInsights(eventOptions)).data;
  return { url, phoneE164, eventOptions, readInsights };
}

export async function submitForm(page: Page, buttonName: string): Promise<void> {
  const button = page.getByRole('button', { name: buttonName, exact: true });
  await Promise.all([page.waitForEvent('load'), button.click()]);
}

export async function submitRsvp(page: Page, phoneNumber: string): Promise<void> {
  const form = page.locator('#rsvp');
  await form.getByLabel('Yes').check();
  await form.getByLabel('Name').fill('Sunja');
  await form.getByLabel('Phone number').fill(phoneNumber);
  await submitForm(page, 'Send reply');
}

export async function signGuestbook(
  page: Page,
  message: string,
  phoneNumber: string,
): Promise<void> {
  const form = page.locator('#guestbook');
  await form.getByLabel('Message').fill(message);
  await form.getByLabel('Name').fill('Sunja');
  await form.getByLabel('Phone number').fill(phoneNumber);
  await submitForm(page, 'Sign the guestbook');
}
