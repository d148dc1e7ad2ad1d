import type { GiftDirection } from '@/types/generated';

import type { ColorName } from './theme';

export const DIRECTION_COLORS: Record<GiftDirection, ColorName> = {
  received: 'success',
  given: 'primary',
};
