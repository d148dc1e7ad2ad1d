import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';

import { ScreenFooter } from '@/components/common/screen';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { HStack } from '@/components/ui/stack';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useInvitationDraftQuery } from '@/hooks/use-invitations';
import type { Event } from '@/types/generated';

import { ShareLinkSheet } from './share-link-sheet';
import { useInviteAction } from './use-invite-action';

/** The footer of Event detail while people on the invite list have not been sent anything. */
export function SendInvitationsFooter({ event }: { event: Event }) {
  const count = useInvitationDraftQuery(event.id).data?.pendingInvitees.length;

  if (!count || event.status === 'cancelled' || isPast(event.endAt)) return null;
  return (
    <>
      <Divider />
      <ScreenFooter>
        <SendInvitationsButton event={event} count={count} />
      </ScreenFooter>
    </>
  );
}

export function SendInvitationsButton({ event, count }: { event: Event; count: number }) {
  const { t } = useTranslation('invitations');
  const navigation = useNavigation();

  return (
    <Button
      icon="paper-plane-outline"
      label={t('sendCount', { context: event.category, count })}
      onPress={() => navigation.navigate('InvitationSend', { eventId: event.id })}
    />
  );
}

interface ShareLinkButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  event: Event;
}

/** Opens the share link sheet. Without a `variant` it is an icon button for a header. */
export function ShareLinkButton({ event, ...buttonProps }: ShareLinkButtonProps) {
  const { t } = useTranslation('invitations');
  const { isOpen, open, close } = useDisclosure();
  const label = t('shareLink.title');

  return (
    <>
      {buttonProps.variant ? (
        <Button {...buttonProps} icon="share-outline" label={label} onPress={open} />
      ) : (
        <IconButton icon="share-outline" accessibilityLabel={label} onPress={open} />
      )}
      <ShareLinkSheet eventId={event.id} isOpen={isOpen} onClose={close} />
    </>
  );
}

/** The two ways to reach people who do not see a saved event in the app. */
export function ReachMoreButtons({ event }: { event: Event }) {
  const { t } = useTranslation('invitations');
  const inviteAction = useInviteAction(event);
  const layoutProps = { size: 'medium', style: { flexGrow: 1 } } as const;

  return (
    <HStack gap="sm" wrap>
      <Button
        icon="chatbubble-outline"
        label={t('inviteByText', { context: event.category })}
        {...layoutProps}
        {...inviteAction}
      />
      <ShareLinkButton event={event} variant="outline" {...layoutProps} />
    </HStack>
  );
}
