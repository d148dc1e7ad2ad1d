import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';

import { ScreenFooter } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { useInvitationDraftQuery } from '@/hooks/use-invitations';
import type { Event } from '@/types/generated';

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
