import ICAL from 'ical.js';

import { createTestEvent } from '@/tests/support/events';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser, type VerifiedTestUser } from '@/tests/support/users';
import { cancelEvent, type Event, exportEventIcs, updateEvent } from '@/types/generated';

const server = setUpTestServer();
let host: VerifiedTestUser;

beforeAll(async () => {
  host = await createVerifiedUser(server);
});

async function readIcsEvent({ id }: Event) {
  const { data } = await exportEventIcs({ client: host.client, path: { id } });
  return new ICAL.Event(ICAL.Component.fromString(data).getFirstSubcomponent('vevent')!);
}

describe('the iCalendar file of an event', () => {
  it('holds the instants of a timed event', async () => {
    const times = { startAt: '2090-03-12T23:30:00.000Z', endAt: '2090-03-13T01:00:00.000Z' };
    const event = await createTestEvent(host, { ...times, timeZone: 'America/New_York' });

    const { startDate, endDate } = await readIcsEvent(event);

    expect(startDate.toJSDate().toISOString()).toBe(times.startAt);
    expect(endDate.toJSDate().toISOString()).toBe(times.endAt);
  });

  it('holds the dates of an all-day event in its zone, with an exclusive end', async () => {
    const event = await createTestEvent(host, {
      allDay: true,
      startAt: '2090-05-05T00:00:00+09:00',
      endAt: '2090-05-07T23:59:59+09:00',
    });

    const { startDate, endDate } = await readIcsEvent(event);

    expect([startDate.toString(), endDate.toString()]).toEqual(['2090-05-05', '2090-05-08']);
  });

  it('keeps Korean text with commas, semicolons, backslashes, line breaks and emoji', async () => {
    const title = '서연, 도윤; 결혼합니다 💍';
    const place = '서울, 라온홀 3층 \\ 그랜드볼룸';
    const description = `${'오셔서, 축복해 주세요 👰‍♀️🎉 '.repeat(12)}\nEND:VEVENT`;

    const icsEvent = await readIcsEvent(await createTestEvent(host, { title, place, description }));

    expect([icsEvent.summary, icsEvent.location, icsEvent.description]).toEqual([
      title,
      place,
      description,
    ]);
  });

  it('keeps a meeting link with a comma', async () => {
    const meetingUrl = 'https://meet.example.com/room?ids=1,2;lang=ko';

    const { component } = await readIcsEvent(await createTestEvent(host, { meetingUrl }));

    expect(component.getFirstPropertyValue('url')).toBe(meetingUrl);
  });

  it('keeps the UID and raises SEQUENCE after an edit', async () => {
    const event = await createTestEvent(host);
    const before = await readIcsEvent(event);

    await updateEvent({
      client: host.client,
      path: { id: event.id },
      body: { ...event, place: 'Mapo' },
    });

    const after = await readIcsEvent(event);
    expect([after.uid, after.sequence]).toEqual([before.uid, before.sequence + 1]);
  });

  it('marks a cancellation and raises SEQUENCE', async () => {
    const event = await createTestEvent(host);

    await cancelEvent({ client: host.client, path: { id: event.id } });

    const { component, sequence } = await readIcsEvent(event);
    expect([component.getFirstPropertyValue('status'), sequence]).toEqual(['CANCELLED', 1]);
  });
});
