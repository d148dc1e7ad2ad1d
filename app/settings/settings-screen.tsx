import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { ContactSyncBanner } from '@/components/modules/contacts/contact-sync-banner';
import { NotificationSettingsRows } from '@/components/modules/notifications/notification-settings-rows';
import { AccountRows } from '@/components/modules/settings/account-rows';
import { ContactSyncRow } from '@/components/modules/settings/contact-sync-row';
import { DataExportRow } from '@/components/modules/settings/data-export-row';
import { DefaultReminderRow } from '@/components/modules/settings/default-reminder-row';
import { NumberMovedBanner } from '@/components/modules/settings/number-moved-banner';
import { PreferenceRows } from '@/components/modules/settings/preference-rows';
import { ProfileCard } from '@/components/modules/settings/profile-card';
import { SignOutRow } from '@/components/modules/settings/sign-out-row';
import { Button } from '@/components/ui/button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useOpenPrivacyNotice } from '@/hooks/use-privacy-notice';
import { useServices } from '@/providers/services-provider';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'safety', 'entry', 'common']);
  const navigation = useNavigation();
  const { appVersion } = useServices().config;
  const openPrivacyNotice = useOpenPrivacyNotice();

  return (
    <ScrollScreen header={<TabHeader title={t('common:tabs.Settings')} />}>
      <NumberMovedBanner />
      <ProfileCard />
      <RowGroup title={t('sections.events')}>
        <DefaultReminderRow />
        <NotificationSettingsRows />
        <ContactSyncRow />
      </RowGroup>
      <ContactSyncBanner />
      <RowGroup title={t('sections.account')}>
        <AccountRows />
      </RowGroup>
      <RowGroup title={t('sections.display')}>
        <PreferenceRows />
      </RowGroup>
      <RowGroup title={t('sections.privacy')}>
        <GroupRow
          label={t('safety:blockedPeople.title')}
          icon="ban-outline"
          hasChevron
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <DataExportRow />
        <GroupRow
          label={t('entry:createAccount.privacyLink')}
          icon="shield-checkmark-outline"
          hasChevron
          onPress={openPrivacyNotice}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
      </RowGroup>
      <Button
        variant="dangerText"
        size="medium"
        label={t('deletion.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Text variant="small" color="textMuted" align="center">
        {t('version', { version: appVersion })}
      </Text>
    </ScrollScreen>
  );
}
