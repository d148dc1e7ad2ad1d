import { IconTile } from '@/components/ui/icon-tile';
import type { GiftDirection } from '@/types/generated';

export function DirectionTile({ direction }: { direction: GiftDirection }) {
  return direction === 'received' ? (
    <IconTile icon="arrow-down" tone="success" />
  ) : (
    <IconTile icon="arrow-up" />
  );
}
