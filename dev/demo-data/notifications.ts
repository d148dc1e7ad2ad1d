import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';

import {
  cancelEvent,
  createAnnouncement,
  createEvent,
  type EventInput,
  getEvent,
  markNotificationsRead,
  updateEvent,
  updateOwnRsvp,
} from '@/types/generated';

import { DEMO_TIME_ZONE, type DemoContext, getDemoTime } from './context';
import { DEMO_EVENT_IDS } from './event-ids';
import type { DemoMemberName } from './people';

const REMINDER_DELAY_SECONDS = 10;

export async function loadDemoNotifications(context: DemoContext): Promise<void> {
  const { members, server } = context;
  await server.runJobs();
  await loadCancellation(context);
  await loadTimeChange(context);
  await markNotificationsRead({ client: members.jiwoo.client, body: {} });
  await loadAnnouncements(context);
  await loadDueReminder(context);
}

/** Creates a private event that `jiwoo` attends, and returns its ID. */
async function createAttendedEvent(
  { members }: DemoContext,
  hostName: DemoMemberName,
  input: Omit<EventInput, 'timeZone' | 'visibility'>,
): Promise<string> {
  const { client, phoneHash } = members.jiwoo;
  const { data: event } = await createEvent({
    client: members[hostName].client,
    body: { ...input, timeZone: DEMO_TIME_ZONE, visibility: 'private', inviteList: [phoneHash] },
  });
  await updateOwnRsvp({ client, path: { id: event.id }, body: { status: 'yes' } });
  return event.id;
}

async function loadCancellation(context: DemoContext): Promise<void> {
  const id = await createAttendedEvent(context, 'hyejin', {
    title: context.localize('북한산 등산', 'Bukhansan hike'),
    category: 'other',
    startAt: getDemoTime(22, '08:00'),
    endAt: getDemoTime(22, '14:00'),
  });
  await cancelEvent({ client: context.members.hyejin.client, path: { id } });
}

async function loadTimeChange({ members }: DemoContext): Promise<void> {
  const request = { client: members.junho.client, path: { id: DEMO_EVENT_IDS.reunion } };
  const { data: event } = await getEvent(request);
  const startAt = addMinutes(event.startAt, 30).toISOString();
  await updateEvent({ ...request, body: { ...event, startAt } });
}

async function loadAnnouncements({ localize, members }: DemoContext): Promise<void> {
  await createAnnouncement({
    client: members.seoyeon.client,
    path: { id: DEMO_EVENT_IDS.wedding },
    body: {
      audience: 'everyone',
      message: localize('주차는 지하 2층에 3시간 무료예요.', 'Parking on B2 is free for 3 hours.'),
    },
  });
  await createAnnouncement({
    client: members.jiwoo.client,
    path: { id: DEMO_EVENT_IDS.seventiethBirthday },
    body: {
      audience: 'no_reply',
      message: localize(
        '식사 예약을 해야 해서 이번 주까지 참석 여부를 알려 주세요.',
        'Could you reply by Sunday? We need to book the tables.',
      ),
    },
  });
}

async function loadDueReminder(context: DemoContext): Promise<void> {
  const fireAt = addSeconds(Date.now(), REMINDER_DELAY_SECONDS);
  // The event starts on a half hour.
  const offsetMin = 60 - (fireAt.getUTCMinutes() % 30);
  await createAttendedEvent(context, 'minji', {
    title: context.localize('온라인 독서 모임', 'Online book club'),
    category: 'school',
    startAt: addMinutes(fireAt, offsetMin).toISOString(),
    endAt: addMinutes(fireAt, offsetMin + 90).toISOString(),
    meetingUrl: 'https://meet.example.com/book-club',
    reminderOffsetsMin: [offsetMin],
  });
  await context.server.advanceClock(REMINDER_DELAY_SECONDS);
  await context.server.runJobs();
}
