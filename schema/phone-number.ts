import type { i18n as I18n } from 'i18next';
import { string, type StringSchema } from 'yup';

import { normalizePhoneNumber, type PhoneRegion } from '@/utils/phone-number';

/** A required phone number in any written form. `cast` returns it in E.164 form. */
export function createPhoneNumberRule(i18n: I18n, region: PhoneRegion): StringSchema<string> {
  return string()
    .transform((text: string) => normalizePhoneNumber(text, region) ?? '')
    .required(i18n.t('entry:verify.phoneNumberInvalid'));
}
