import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/providers/services-provider';
import type { LiveMessage } from '@/types/generated';
import { ignoreError } from '@/utils/ignore-error';

import { announcementKeys } from './use-announcements';
import { eventKeys } from './use-events';
import { guestbookKeys } from './use-guestbook';
import { insightKeys } from './use-insights';
import { invitationKeys } from './use-invitations';
import { notificationKeys } from './use-notifications';
import { useCurrentUser } from './use-session';

/** Refetches whatever the server reports as changed. Mount it once per session. */
export function useLiveUpdates(): void {
  const { live, refreshQueries, session } = useServices();
  const userId = useCurrentUser().id;

  useEffect(() => live.start(), [live, userId]);
  useEffect(
    () =>
      live.addListener((message) => {
        listStaleKeys(message).forEach((key) => void refreshQueries(key));
        if (message.topic === 'account') void session.refreshUser().catch(ignoreError);
      }),
    [live, refreshQueries, session],
  );
}

function listStaleKeys({ topic, eventId = '' }: LiveMessage): QueryKey[] {
  switch (topic) {
    case 'resync':
    case 'feed':
      return [eventKeys.all, guestbookKeys.all, insightKeys.all, notificationKeys.all];
    case 'event':
      return [eventKeys.lists, eventKeys.detail(eventId), insightKeys.detail(eventId)];
    case 'guestbook':
      return [guestbookKeys.entries(eventId)];
    case 'insights':
      return [insightKeys.detail(eventId), announcementKeys.previews(eventId)];
    case 'invitations':
      return [invitationKeys.event(eventId), announcementKeys.previews(eventId)];
    case 'notifications':
      return [notificationKeys.all];
    default:
      return [];
  }
}
