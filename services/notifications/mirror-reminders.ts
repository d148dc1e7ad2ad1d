import { isFuture } from 'date-fns/isFuture';

import type { PushGateway, ScheduledReminder } from '@/types/gateways';

// iOS keeps at most 64 pending notifications.
const MAX_SCHEDULED_REMINDERS = 60;

interface MirrorOptions {
  push: PushGateway;
  /** The server's pending reminders, soonest first. */
  reminders: ScheduledReminder[];
  /** Gains each scheduled reminder, and loses each one that is cancelled before it has fired. */
  alertedIds: Set<string>;
  /** Also schedules the unchanged reminders again. */
  isForced: boolean;
}

/** Makes the device's schedule match the soonest reminders, one event at a time. */
export async function mirrorReminders(options: MirrorOptions): Promise<void> {
  const { push, reminders, alertedIds, isForced } = options;
  const scheduled = await push.listScheduled();
  const expected = reminders
    .filter(({ fireAt }) => isFuture(fireAt))
    .slice(0, MAX_SCHEDULED_REMINDERS);

  for (const eventId of new Set([...scheduled, ...expected].map((reminder) => reminder.eventId))) {
    const oldReminders = scheduled.filter((reminder) => reminder.eventId === eventId);
    const newReminders = expected.filter((reminder) => reminder.eventId === eventId);
    const isUnchanged = serializeReminders(oldReminders) === serializeReminders(newReminders);
    if (isUnchanged && !isForced) continue;

    if (oldReminders.length > 0) await push.cancel(eventId);
    oldReminders.forEach(({ id }) => alertedIds.delete(id));
    for (const reminder of newReminders) {
      await push.schedule(reminder);
      alertedIds.add(reminder.id);
    }
  }
}

function serializeReminders(reminders: ScheduledReminder[]): string {
  return reminders
    .map((reminder) => JSON.stringify(reminder))
    .sort()
    .join();
}
