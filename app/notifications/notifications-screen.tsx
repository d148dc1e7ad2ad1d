import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { TabHeader } from '@/components/common/screen-header';
import { NotificationRow } from '@/components/modules/notifications/notification-row';
import { PermissionBanner } from '@/components/modules/notifications/permission-banner';
import { useSafetyActions } from '@/components/modules/safety/use-safety-actions';
import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useContactNameResolver } from '@/hooks/use-contacts';
import { useDateFormatter, useViewerTimeZone } from '@/hooks/use-date-formatter';
import {
  useMarkNotificationsReadMutation,
  useNotificationsQuery,
  useUnreadCount,
} from '@/hooks/use-notifications';
import { useOpenNotification } from '@/hooks/use-open-notification';
import { useToast } from '@/hooks/use-toast';
import type { SafetyTarget } from '@/types/safety';
import { createNotificationFormatter } from '@/utils/notification-formatter';

export function NotificationsScreen() {
  const { t, i18n } = useTranslation('notifications');
  const navigation = useNavigation();
  const query = useNotificationsQuery();
  const openNotification = useOpenNotification();
  const getSafetyActions = useSafetyActions();
  const [menuTarget, setMenuTarget] = useState<SafetyTarget | null>(null);
  const { formatRelativeDay } = useDateFormatter();
  const timeZone = useViewerTimeZone();
  const resolveName = useContactNameResolver();
  const { formatNotification } = useMemo(
    () => createNotificationFormatter(i18n, timeZone, resolveName),
    [i18n, timeZone, resolveName],
  );

  return (
    <Screen
      header={
        <TabHeader title={t('title')}>
          <MarkAllReadButton />
        </TabHeader>
      }
    >
      <PagedList
        query={query}
        header={<PermissionBanner />}
        getKey={({ id }) => id}
        getSectionTitle={({ createdAt }) => formatRelativeDay(createdAt)}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            message={formatNotification(notification)}
            onOpen={openNotification}
            onOpenMenu={setMenuTarget}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<IconIllustration icon="notifications-outline" />}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.navigate('Main', { screen: 'Home' }),
            }}
          />
        }
      />
      {menuTarget && (
        <ActionSheet
          isOpen
          onClose={() => setMenuTarget(null)}
          title={menuTarget.authorName}
          actions={getSafetyActions(menuTarget)}
        />
      )}
    </Screen>
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation('notifications');
  const { showErrorToast } = useToast();
  const unreadCount = useUnreadCount();
  const { mutateAsync: markRead, isPending } = useMarkNotificationsReadMutation();
  if (unreadCount === 0) return null;

  return (
    <IconButton
      icon="checkmark-done-outline"
      accessibilityLabel={t('markAllRead')}
      isLoading={isPending}
      onPress={() => markRead(undefined).catch(showErrorToast)}
    />
  );
}
