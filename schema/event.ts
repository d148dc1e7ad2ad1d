import { isBefore, isEqual, subYears } from 'date-fns';
import type { i18n as I18n } from 'i18next';
import { array, mixed, object, string } from 'yup';

import { EventInputSchema } from '@/types/generated/schemas.gen';
import { isEndValid, resolveInstants } from '@/utils/event-schedule';
import { isValidMeetingUrl, normalizeMeetingUrl } from '@/utils/meeting-url';

import type { EventFormValues } from './event-form-values';
import { createFuneralRule } from './funeral';
import { createTextRule } from './text';

const { properties } = EventInputSchema;

export const eventLimits = {
  titleLength: properties.title.maxLength,
  placeLength: properties.place.oneOf[0].maxLength,
  meetingUrlLength: properties.meetingUrl.oneOf[0].maxLength,
  descriptionLength: properties.description.oneOf[0].maxLength,
  reminderCount: properties.reminderOffsetsMin.maxItems,
};

/** `savedStartAt` is the start of the edited event. Only an edit of the start has an age limit. */
export function createEventSchema(i18n: I18n, savedStartAt?: string) {
  const t = i18n.getFixedT(null, 'eventForm', 'errors');

  function isStartValid(values: EventFormValues): boolean {
    const { startAt } = resolveInstants(values);
    const isEdited = savedStartAt !== undefined && !isEqual(startAt, savedStartAt);
    // A yearly event is entered with its original date, such as a date of birth.
    return !isEdited || !!values.recurrence || !isBefore(startAt, subYears(Date.now(), 1));
  }

  return object({
    title: string().when('category', ([category]) =>
      createTextRule(i18n, {
        maxLength: eventLimits.titleLength,
        // The blank title of a funeral is filled in.
        requiredMessage: category === 'funeral' ? undefined : t('titleRequired'),
      }),
    ),
    funeral: mixed()
      .nullable()
      .when('category', { is: 'funeral', then: () => createFuneralRule(i18n) }),
    startAt: string().test('age', t('startTooOld'), (_startAt, { parent }) =>
      isStartValid(parent as EventFormValues),
    ),
    endAt: string().test('order', t('endBeforeStart'), (_endAt, { parent }) =>
      isEndValid(parent as EventFormValues),
    ),
    place: createTextRule(i18n, { maxLength: eventLimits.placeLength }),
    meetingUrl: createTextRule(i18n, { maxLength: eventLimits.meetingUrlLength })
      .transform(normalizeMeetingUrl)
      .test('https', t('meetingUrlNotHttps'), (url) => !url || isValidMeetingUrl(url)),
    description: createTextRule(i18n, { maxLength: eventLimits.descriptionLength }),
    shareList: array().when('visibility', {
      is: 'selected',
      then: (rule) => rule.min(1, t('shareListEmpty')),
    }),
  });
}
