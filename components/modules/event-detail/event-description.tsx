import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Event } from '@/types/generated';

export function EventDescription({ event: { description } }: { event: Event }) {
  if (!description) return null;
  return (
    <Card variant="filled">
      <Text selectable>{description}</Text>
    </Card>
  );
}
