import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { GuestbookEntry } from '@/types/generated';
import { joinDetails } from '@/utils/text';

interface GuestbookEntryCardProps {
  entry: GuestbookEntry;
  onOpenMenu: () => void;
}

export function GuestbookEntryCard({ entry, onOpenMenu }: GuestbookEntryCardProps) {
  const { t } = useTranslation(['guestbook', 'common']);
  const { formatTimeAgo } = useDateFormatter();

  return (
    <Card variant="filled" style={styles.card}>
      <ListRow
        isCompact
        leading={<Avatar name={entry.name} size={38} />}
        title={entry.name}
        subtitle={joinDetails(entry.isOwn && t('common:you'), formatTimeAgo(entry.createdAt))}
        action={
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            accessibilityLabel={t('entryMenu', { name: entry.name })}
            onPress={onOpenMenu}
          />
        }
      />
      <Text selectable style={styles.message}>
        {entry.message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingTop: spacing.md,
    paddingRight: spacing.xs,
  },
  message: { paddingRight: spacing.md },
});
