import { constructNow } from 'date-fns';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-provider';
import { createDateFormatter, type DateFormatter } from '@/utils/date-formatter';
import { createEventTimeFormatter, type EventTimeFormatter } from '@/utils/event-time-formatter';

export function useViewerTimeZone(): string {
  return useServices().gateways.locale.getTimeZone();
}

/** Formats in the app's language and in `timeZone`, which defaults to the viewer's. */
export function useDateFormatter(timeZone?: string): DateFormatter {
  const { i18n } = useTranslation();
  const viewerTimeZone = useViewerTimeZone();
  return useMemo(
    () => createDateFormatter(i18n, timeZone ?? viewerTimeZone),
    [i18n, timeZone, viewerTimeZone],
  );
}

export function useEventTimeFormatter(): EventTimeFormatter {
  const { i18n } = useTranslation();
  const viewerTimeZone = useViewerTimeZone();
  return useMemo(() => createEventTimeFormatter(i18n, viewerTimeZone), [i18n, viewerTimeZone]);
}

/** Today's calendar date in the viewer's time zone. */
export function useToday(): string {
  return useDateFormatter().formatCalendarDate(constructNow(undefined));
}
