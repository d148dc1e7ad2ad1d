import type { i18n as I18n } from 'i18next';
import { type AnyObjectSchema, object, string } from 'yup';

import { ConfirmPasswordResetRequestSchema } from '@/types/generated/schemas.gen';

import { createCurrentPasswordRule, createNewPasswordRule } from './credentials';

export function createPasswordConfirmationSchema(i18n: I18n): AnyObjectSchema {
  return object({ password: createCurrentPasswordRule(i18n) });
}

export function createChangePasswordSchema(i18n: I18n): AnyObjectSchema {
  return object({
    currentPassword: createCurrentPasswordRule(i18n),
    newPassword: createNewPasswordRule(i18n),
  });
}

export function createResetPasswordSchema(i18n: I18n): AnyObjectSchema {
  const codeLength = ConfirmPasswordResetRequestSchema.properties.code.maxLength;
  const message = i18n.t('passwordReset:reset.codeRequired');
  return object({
    code: string().required(message).length(codeLength, message),
    newPassword: createNewPasswordRule(i18n),
  });
}

export function createRecoverAccountSchema(i18n: I18n): AnyObjectSchema {
  return object({
    recoveryCode: string().trim().required(i18n.t('passwordReset:recover.codeRequired')),
    newPassword: createNewPasswordRule(i18n),
  });
}
