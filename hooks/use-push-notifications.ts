import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-provider';
import type { PushMessage } from '@/types/gateways';
import { ignoreError } from '@/utils/ignore-error';

import { useNotificationsState, useUnreadCount } from './use-notifications';
import { useOpenNotification } from './use-open-notification';
import { useCurrentUser } from './use-session';
import { useToast } from './use-toast';

/** Keeps the device's notifications current and handles their taps. Mount it once per session. */
export function usePushNotifications(): void {
  const { gateways, notifications } = useServices();
  const { push } = gateways;
  const { t } = useTranslation('notifications');
  const { showToast } = useToast();
  const userId = useCurrentUser().id;
  const unreadCount = useUnreadCount();
  const inAppMessage = useNotificationsState((state) => state.inAppMessage);
  const openNotification = useOpenNotification();

  const handleResponse = useEffectEvent(openNotification);
  const showMessage = useEffectEvent((message: PushMessage) => {
    const onPress = () => openNotification({ ...message, action: 'open' });
    showToast(message.title, { icon: 'notifications', action: { label: t('view'), onPress } });
  });

  useEffect(() => notifications.start(), [notifications, userId]);
  useEffect(() => push.onOpen((response) => void handleResponse(response)), [push]);
  useEffect(() => void push.setBadgeCount(unreadCount).catch(ignoreError), [push, unreadCount]);
  useEffect(() => {
    if (inAppMessage) showMessage(inAppMessage);
  }, [inAppMessage]);
}
