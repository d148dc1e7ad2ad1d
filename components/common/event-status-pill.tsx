import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/config/theme';
import type { Event } from '@/types/generated';

export const statusTones = {
  yes: 'success',
  maybe: 'warning',
  no: 'neutral',
  cancelled: 'danger',
} as const;

/** Shows that `event` is cancelled, or else the viewer's RSVP. */
export function EventStatusPill({ event, tone }: { event: Event; tone?: Tone }) {
  const { t } = useTranslation();
  const status = event.status === 'cancelled' ? event.status : event.rsvpStatus;

  if (!status) return null;
  const isVisitingFuneral = status === 'yes' && event.category === 'funeral';
  const label = t(isVisitingFuneral ? 'eventStatus.visiting' : `eventStatus.${status}`);
  return <Pill label={label} tone={tone ?? statusTones[status]} />;
}
