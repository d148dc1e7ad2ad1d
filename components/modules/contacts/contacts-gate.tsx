import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenIntro } from '@/components/common/screen-intro';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useContactsAccessAction, useContactsState } from '@/hooks/use-contacts';
import { hasContactsAccess } from '@/store/contacts-store';

import { ContactsOrbit } from './contacts-orbit';

/** Shows `children` only with contacts access, and after the first sync has succeeded or failed. */
export function ContactsGate({ children }: PropsWithChildren) {
  const { t } = useTranslation('entry');
  const permission = useContactsState((state) => state.permission);
  const isFirstSyncPending = useContactsState((state) => state.isFirstSyncPending);
  const accessAction = useContactsAccessAction();
  const hasAccess = hasContactsAccess(permission);

  if (hasAccess && !isFirstSyncPending) return children;
  return (
    <ScrollScreen
      footer={
        // The margin clears the raised button of the tab bar.
        <VStack style={{ marginBottom: spacing.lg }}>
          {hasAccess ? <SyncProgress /> : <Button {...accessAction} />}
        </VStack>
      }
    >
      <VStack gap="xl" justify="center" style={{ flexGrow: 1, paddingTop: spacing.lg }}>
        <ContactsOrbit />
        <ScreenIntro
          align="center"
          title={t(`contacts.titles.${hasAccess ? 'syncing' : permission}`)}
        >
          {t('contacts.message')}
        </ScreenIntro>
        <Card variant="filled">
          <ListRow
            isCompact
            leading={<IconTile icon="lock-closed-outline" />}
            title={t('contacts.namesTitle')}
            subtitle={t('contacts.namesMessage')}
          />
          <ListRow
            isCompact
            leading={<IconTile icon="chatbubble-outline" />}
            title={t('contacts.textsTitle')}
            subtitle={t('contacts.textsMessage')}
          />
        </Card>
      </VStack>
    </ScrollScreen>
  );
}

function SyncProgress() {
  const { t } = useTranslation('entry');
  const progress = useContactsState((state) => state.syncProgress ?? 0);

  return (
    <VStack gap="md" style={{ paddingVertical: spacing.sm }}>
      <ProgressBar progress={progress} accessibilityLabel={t('contacts.progress')} />
      <Text variant="label" color="textMuted" align="center">
        {`${t('contacts.progress')} · ${Math.round(progress * 100)}%`}
      </Text>
    </VStack>
  );
}
