import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useHostName } from '@/hooks/use-host-name';
import type { Event } from '@/types/generated';

/** Shows the description as a message from the host. */
export function EventDescription({ event }: { event: Event }) {
  const hostName = useHostName(event);

  if (!event.description) return null;
  return (
    <HStack gap="md" align="flex-start" style={{ paddingVertical: spacing.md }}>
      {event.category !== 'funeral' && (
        <Avatar name={event.isHost ? event.host.displayName : hostName} />
      )}
      <Card variant="filled" style={{ flex: 1, borderTopLeftRadius: spacing.xs }}>
        <Text selectable>{event.description}</Text>
      </Card>
    </HStack>
  );
}
