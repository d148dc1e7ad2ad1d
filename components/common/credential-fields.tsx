import { useTranslation } from 'react-i18next';
import type { ReturnKeyTypeOptions } from 'react-native';

import { MIN_PASSWORD_LENGTH } from '@/schema/credentials';

import { FormTextField } from './form';

/** The form field for the username of an existing account. */
export function UsernameField() {
  const { t } = useTranslation('entry');

  return (
    <FormTextField
      name="username"
      label={t('fields.username')}
      icon="at-outline"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
    />
  );
}

interface PasswordFieldProps {
  name?: string;
  label?: string;
  /** Shows the length rule and lets a password manager suggest a password. */
  isNew?: boolean;
  returnKeyType?: ReturnKeyTypeOptions;
}

export function PasswordField({
  name = 'password',
  label,
  isNew,
  returnKeyType = 'go',
}: PasswordFieldProps) {
  const { t } = useTranslation('entry');

  return (
    <FormTextField
      name={name}
      label={label ?? t('fields.password')}
      hint={isNew ? t('fields.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
      icon="lock-closed-outline"
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType={returnKeyType}
    />
  );
}

/** The form field `phoneE164`, which holds the number as the user types it. */
export function PhoneNumberField({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useTranslation('entry');

  return (
    <FormTextField
      name="phoneE164"
      label={t('verify.phoneNumber')}
      placeholder={t('verify.phoneNumberPlaceholder')}
      hint={t('verify.phoneNumberHint')}
      icon="call-outline"
      autoFocus={autoFocus}
      autoComplete="tel"
      inputMode="tel"
      returnKeyType="go"
    />
  );
}
