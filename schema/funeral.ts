import { tz } from '@date-fns/tz';
import { addDays, isBefore, setHours, startOfDay } from 'date-fns';
import type { i18n as I18n } from 'i18next';
import { object } from 'yup';

import type { Category, Funeral } from '@/types/generated';
import { FuneralSchema } from '@/types/generated/schemas.gen';
import { moveStart, toTimestamp, transposeTimestamp } from '@/utils/event-schedule';
import { normalizeText } from '@/utils/text';

import type { EventFormValues, EventTiming } from './event-form-values';
import { createTextRule } from './text';

/** A Korean funeral lasts three days, and the departure is on the morning of the last. */
const LAST_DAY_OFFSET = 2;
const DEFAULT_DEPARTURE_HOUR = 7;
/** Honorifics that people type around the name, and that titles and texts add themselves. */
const HONORIFICS = /^(故|고\(故\)|\(故\))\s*|\s+님$/g;

export function createFuneralRule(i18n: I18n) {
  const { deceasedName, burialSite } = FuneralSchema.properties;
  return object({
    deceasedName: createTextRule(i18n, deceasedName.oneOf[0]),
    burialSite: createTextRule(i18n, burialSite.oneOf[0]),
  });
}

export function formatFuneralTitle(i18n: I18n, funeral: Funeral | null): string {
  const t = i18n.getFixedT(null, 'occasions', 'funeral');
  const name = getDeceasedName(funeral);
  return name ? t('eventTitle', { name }) : t('eventTitleWithoutName');
}

/** Gives the funeral fields text to edit. A generated title is left blank, so it follows the name. */
export function prepareFuneralValues(i18n: I18n, values: EventFormValues): EventFormValues {
  const { funeral, title } = values;
  return {
    ...values,
    title: funeral && title === formatFuneralTitle(i18n, funeral) ? '' : title,
    funeral: {
      deceasedName: funeral?.deceasedName ?? '',
      departureAt: funeral?.departureAt ?? null,
      burialSite: funeral?.burialSite ?? '',
    },
  };
}

/** Fills in the title and the room of a funeral before it is saved. */
export function completeFuneralValues(i18n: I18n, values: EventFormValues): EventFormValues {
  const { category, funeral, title, place } = values;
  if (category !== 'funeral') return { ...values, funeral: null };
  return {
    ...values,
    title: normalizeText(title) || formatFuneralTitle(i18n, funeral),
    funeral: { ...funeral, deceasedName: getDeceasedName(funeral), room: normalizeText(place) },
  };
}

/** Sets the category. A funeral has its own timing, and changing back restores the replaced one. */
export function changeCategory(values: EventFormValues, category: Category): EventFormValues {
  const isFuneral = category === 'funeral';
  if (isFuneral === (values.category === 'funeral')) return { ...values, category };

  const { startAt, endAt, timeZone, allDay, recurrence, reminderOffsetsMin } = values;
  return {
    ...values,
    ...(isFuneral && createFuneralTiming(timeZone)),
    ...values.replacedTiming,
    category,
    replacedTiming: { startAt, endAt, timeZone, allDay, recurrence, reminderOffsetsMin },
  };
}

/** Returns `funeral` with the wall time of its departure in `newTimeZone`. */
export function changeDepartureTimeZone(
  { funeral, timeZone }: EventFormValues,
  newTimeZone: string,
): Funeral | null {
  if (!funeral?.departureAt) return funeral;
  return {
    ...funeral,
    departureAt: transposeTimestamp(funeral.departureAt, timeZone, newTimeZone),
  };
}

export function getDefaultDeparture({ endAt, timeZone }: EventFormValues): Date {
  return setHours(startOfDay(endAt, { in: tz(timeZone) }), DEFAULT_DEPARTURE_HOUR);
}

/** Sets the departure, which ends the funeral. One before the start moves the whole span. */
export function setDeparture(values: EventFormValues, departure: Date): EventFormValues {
  const departureAt = toTimestamp(departure);
  return {
    ...values,
    startAt: isBefore(departure, values.startAt)
      ? toTimestamp(addDays(departure, -LAST_DAY_OFFSET))
      : values.startAt,
    endAt: departureAt,
    funeral: { ...values.funeral, departureAt },
  };
}

/** Sets the start. The end moves with it, unless a funeral's departure has set the end. */
export function changeStart(values: EventFormValues, start: Date): EventFormValues {
  return values.category === 'funeral' && values.funeral?.departureAt
    ? { ...values, startAt: toTimestamp(start) }
    : { ...values, ...moveStart(values, start) };
}

/** Three days from today. It has begun, so a reminder would only repeat the notice. */
function createFuneralTiming(timeZone: string): EventTiming {
  const today = startOfDay(Date.now(), { in: tz(timeZone) });
  return {
    startAt: toTimestamp(today),
    endAt: toTimestamp(setHours(addDays(today, LAST_DAY_OFFSET), DEFAULT_DEPARTURE_HOUR)),
    timeZone,
    allDay: true,
    recurrence: null,
    reminderOffsetsMin: [],
  };
}

function getDeceasedName(funeral: Funeral | null): string {
  return normalizeText(funeral?.deceasedName ?? '').replace(HONORIFICS, '');
}
