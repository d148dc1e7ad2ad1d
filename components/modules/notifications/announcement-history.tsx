import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/section-title';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAnnouncementsQuery } from '@/hooks/use-announcements';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { joinDetails } from '@/utils/text';

export function AnnouncementHistory({ eventId }: { eventId: string }) {
  const { t } = useTranslation(['announcements', 'common']);
  const { formatTimeAgo } = useDateFormatter();
  const query = useAnnouncementsQuery(eventId);
  const announcements = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (announcements.length === 0) return null;

  return (
    <VStack gap="sm">
      <SectionTitle>{t('historyTitle')}</SectionTitle>
      {announcements.map(({ id, audience, message, recipientCount, createdAt }) => (
        <Card key={id} variant="filled">
          <VStack gap="xs">
            <Text>{message}</Text>
            <Text variant="small" color="textMuted">
              {joinDetails(
                t(`audiences.${audience}`),
                t('common:peopleCount', { count: recipientCount }),
                formatTimeAgo(createdAt),
              )}
            </Text>
          </VStack>
        </Card>
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('showOlder')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </VStack>
  );
}
