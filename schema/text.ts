import type { i18n as I18n } from 'i18next';
import { string, type StringSchema } from 'yup';

import { countCharacters } from '@/utils/text';

interface TextRuleOptions {
  maxLength: number;
  /** The error for blank text. Without it the field is optional. */
  requiredMessage?: string;
}

/** A text rule that counts length as the server does. */
export function createTextRule(
  i18n: I18n,
  { maxLength, requiredMessage }: TextRuleOptions,
): StringSchema {
  return string().test('length', (text, { createError }) => {
    const length = countCharacters(text ?? '');
    if (length === 0 && requiredMessage) return createError({ message: requiredMessage });
    if (length > maxLength) {
      return createError({ message: i18n.t('common:validation.tooLong', { maxLength }) });
    }
    return true;
  });
}
