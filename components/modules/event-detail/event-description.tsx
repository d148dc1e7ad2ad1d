import { HostAvatar } from '@/components/common/host-avatar';
import { Card } from '@/components/ui/card';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { spacing } from '@/config/theme';
import type { Event } from '@/types/generated';

/** Shows the description as a message from the host. */
export function EventDescription({ event }: { event: Event }) {
  const isLargeText = useIsLargeText();

  if (!event.description) return null;
  return (
    <HStack gap="md" align="flex-start" style={{ paddingVertical: spacing.md }}>
      {event.category !== 'funeral' && !isLargeText && <HostAvatar event={event} />}
      <Card variant="filled" style={{ flex: 1, borderTopLeftRadius: spacing.xs }}>
        <Text selectable>{event.description}</Text>
      </Card>
    </HStack>
  );
}
