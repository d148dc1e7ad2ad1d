import { useTranslation } from 'react-i18next';

import type { PartialRsvpAnswer } from '@/schema/rsvp';
import type { Category } from '@/types/generated';
import { joinDetails } from '@/utils/text';

const RSVP_STATUSES = ['yes', 'maybe', 'no'] as const;

export function useRsvpStatusOptions(category: Category) {
  const { t } = useTranslation('rsvp');
  return RSVP_STATUSES.map((value) => ({
    value,
    label: t(`status.${value}`, { context: category }),
  }));
}

/** The formatter returns "With 2 guests · Bride's side · Meal", or an empty string. */
export function useRsvpDetailsFormatter(): (answer: PartialRsvpAnswer) => string {
  const { t } = useTranslation('rsvp');
  return ({ additionalGuestCount, side, hasMeal }) =>
    joinDetails(
      !!additionalGuestCount && t('withGuests', { count: additionalGuestCount }),
      side && t(`side.${side}`),
      typeof hasMeal === 'boolean' && t(hasMeal ? 'meal.yes' : 'meal.no'),
    );
}
