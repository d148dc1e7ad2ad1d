import type { i18n as I18n } from 'i18next';
import { object, type StringSchema } from 'yup';

import { NewGuestbookEntrySchema } from '@/types/generated/schemas.gen';

import { createTextRule } from './text';

export const MAX_GUESTBOOK_MESSAGE_LENGTH = NewGuestbookEntrySchema.properties.message.maxLength;

export function createGuestNameRule(i18n: I18n): StringSchema {
  return createTextRule(i18n, {
    maxLength: NewGuestbookEntrySchema.properties.name.maxLength,
    requiredMessage: i18n.t('guestbook:form.nameRequired'),
  });
}

export function createGuestbookEntrySchema(i18n: I18n) {
  return object({
    name: createGuestNameRule(i18n),
    message: createTextRule(i18n, {
      maxLength: MAX_GUESTBOOK_MESSAGE_LENGTH,
      requiredMessage: i18n.t('guestbook:form.messageRequired'),
    }),
  });
}
