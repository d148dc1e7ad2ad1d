import type { i18n as I18n } from 'i18next';
import { type AnyObjectSchema, object, string, type StringSchema } from 'yup';

import { SignUpRequestSchema } from '@/types/generated/schemas.gen';
import { countCharacters } from '@/utils/text';

import { createTextRule } from './text';

const { displayName, password, username } = SignUpRequestSchema.properties;

export const MIN_PASSWORD_LENGTH = password.minLength;

export function createUsernameRule(i18n: I18n): StringSchema {
  const requiredMessage = i18n.t('entry:fields.usernameRequired');
  return createTextRule(i18n, { maxLength: username.maxLength, requiredMessage });
}

export function createDisplayNameRule(i18n: I18n): StringSchema {
  const requiredMessage = i18n.t('entry:fields.displayNameRequired');
  return createTextRule(i18n, { maxLength: displayName.maxLength, requiredMessage });
}

/** Unlike other text, a password is counted with its leading and trailing spaces. */
export function createNewPasswordRule(i18n: I18n): StringSchema {
  const { minLength, maxLength } = password;
  const countCodePoints = (text = ''): number => [...text.normalize('NFC')].length;
  return string()
    .test(
      'min',
      i18n.t('entry:fields.tooShort', { minLength }),
      (text) => countCodePoints(text) >= minLength,
    )
    .test(
      'max',
      i18n.t('common:validation.tooLong', { maxLength }),
      (text) => countCodePoints(text) <= maxLength,
    );
}

export function createCurrentPasswordRule(i18n: I18n): StringSchema {
  return string().required(i18n.t('entry:fields.passwordRequired'));
}

export function createSignInSchema(i18n: I18n): AnyObjectSchema {
  return object({
    username: createUsernameRule(i18n),
    password: createCurrentPasswordRule(i18n),
  });
}

export function createSignUpSchema(i18n: I18n): AnyObjectSchema {
  const { minLength } = username;
  return object({
    displayName: createDisplayNameRule(i18n),
    username: createUsernameRule(i18n).test(
      'min',
      i18n.t('entry:fields.tooShort', { minLength }),
      (text) => !text || countCharacters(text) >= minLength,
    ),
    password: createNewPasswordRule(i18n),
  });
}
