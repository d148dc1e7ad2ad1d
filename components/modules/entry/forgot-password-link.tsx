import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { HStack } from '@/components/ui/stack';
import { useFormField } from '@/hooks/use-form-field';

/** Opens the password reset with the username that the sign-in form holds. */
export function ForgotPasswordLink() {
  const { t } = useTranslation('passwordReset');
  const navigation = useNavigation();
  const { value: username } = useFormField<string>('username');

  return (
    <HStack justify="flex-end">
      <Button
        variant="text"
        size="small"
        label={t('link')}
        onPress={() => navigation.navigate('ForgotPassword', { username })}
      />
    </HStack>
  );
}
