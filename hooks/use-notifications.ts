import { type InfiniteData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/providers/services-provider';
import { CURSOR_PAGING } from '@/services/query-client';
import type { NotificationsState } from '@/store/notifications-store';
import {
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
  type PageNotification,
} from '@/types/generated';

export const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unread-count'],
} as const;

export function useNotificationsState<Value>(
  selector: (state: NotificationsState) => Value,
): Value {
  return useStore(useServices().notifications.store, selector);
}

export function useNotificationsQuery() {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: notificationKeys.list,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listNotifications({ client: apiClient, signal, query: { cursor } })).data,
    ...CURSOR_PAGING,
  });
}

export function useUnreadCount(): number {
  const { apiClient } = useServices();
  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: async ({ signal }) => (await getUnreadCount({ client: apiClient, signal })).data,
  });
  return data?.unreadCount ?? 0;
}

/** Without IDs, the mutation marks every notification. */
export function useMarkNotificationsReadMutation() {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (notificationIds?: string[]) =>
      markNotificationsRead({ client: apiClient, body: { notificationIds } }),
    onSuccess: (_response, notificationIds) => {
      queryClient.setQueryData<InfiniteData<PageNotification>>(
        notificationKeys.list,
        (data) =>
          data && { ...data, pages: data.pages.map((page) => markPageRead(page, notificationIds)) },
      );
      return queryClient.invalidateQueries({ queryKey: notificationKeys.unreadCount });
    },
  });
}

function markPageRead(page: PageNotification, notificationIds?: string[]): PageNotification {
  const items = page.items.map((item) =>
    !notificationIds || notificationIds.includes(item.id) ? { ...item, isRead: true } : item,
  );
  return { ...page, items };
}
