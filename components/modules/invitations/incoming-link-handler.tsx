import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSessionStatus } from '@/hooks/use-session';
import { useServices } from '@/providers/services-provider';
import { useSheetStack } from '@/providers/sheet-context';
import { parseLinkToken } from '@/utils/link-token';

import { useOpenWebInvitation } from './use-open-web-invitation';

/** Opens the links that launch or reach the app. Without a session, the link waits for sign-in. */
export function IncomingLinkHandler() {
  const { t } = useTranslation('invitations', { keyPrefix: 'incomingLink' });
  const navigation = useNavigation();
  const { links } = useServices().gateways;
  const { closeSheets } = useSheetStack();
  const openWebInvitation = useOpenWebInvitation();
  const isSignedIn = useSessionStatus() === 'signedIn';
  const signInSheet = useDisclosure();
  const pendingTokenRef = useRef<string | null>(null);

  function takePendingToken(handleToken: (token: string) => unknown) {
    const token = pendingTokenRef.current;
    pendingTokenRef.current = null;
    if (token) handleToken(token);
  }

  async function openLink(token: string) {
    if (await closeSheets()) navigation.dispatch(StackActions.push('IncomingLink', { token }));
  }

  const openPendingLink = useEffectEvent(() => takePendingToken(openLink));

  const receiveUrl = useEffectEvent((url: string | null) => {
    const token = parseLinkToken(url ?? '');
    if (!token) return;
    pendingTokenRef.current = token;
    if (isSignedIn) {
      openPendingLink();
    } else {
      signInSheet.open();
    }
  });

  useEffect(() => {
    void links.getInitialUrl().then((url) => receiveUrl(url));
    return links.addUrlListener((url) => receiveUrl(url));
  }, [links]);

  useEffect(() => {
    if (isSignedIn) openPendingLink();
  }, [isSignedIn]);

  function openInBrowser() {
    signInSheet.close();
    takePendingToken(openWebInvitation);
  }

  return (
    <Sheet
      isOpen={signInSheet.isOpen && !isSignedIn}
      onClose={signInSheet.close}
      title={t('title')}
    >
      <Text color="textMuted">{t('signInMessage')}</Text>
      <Button label={t('continueInApp')} onPress={signInSheet.close} />
      <Button variant="secondary" label={t('openInBrowser')} onPress={openInBrowser} />
    </Sheet>
  );
}
