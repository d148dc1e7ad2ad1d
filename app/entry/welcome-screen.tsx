import { useTranslation } from 'react-i18next';

import { Logo } from '@/components/common/logo';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { WelcomeIllustration } from '@/components/modules/entry/welcome-illustration';
import { Button } from '@/components/ui/button';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useIsCompactWindow } from '@/hooks/use-is-compact-window';
import type { RootScreenProps } from '@/types/navigation';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation(['entry', 'common']);
  const isCompactWindow = useIsCompactWindow();

  return (
    <ScrollScreen
      footer={
        <>
          <Button label={t('signIn.action')} onPress={() => navigation.navigate('SignIn')} />
          <Button
            variant="outline"
            label={t('createAccount.action')}
            onPress={() => navigation.navigate('CreateAccount')}
          />
        </>
      }
    >
      <HStack gap="sm" justify="center" style={{ marginTop: spacing.sm }}>
        <Logo size={38} />
        <Text variant="heading">{t('common:appName')}</Text>
      </HStack>
      <WelcomeIllustration />
      <VStack gap="md" justify="center" style={{ flexGrow: 1 }}>
        <Text role="heading" variant={isCompactWindow ? 'title' : 'display'} align="center">
          {t('welcome.title')}
        </Text>
        <Text color="textMuted" align="center">
          {t('welcome.message')}
        </Text>
      </VStack>
    </ScrollScreen>
  );
}
