import { useNavigation } from '@react-navigation/native';

import type { ButtonProps } from '@/components/ui/button';
import { useRequireVerification } from '@/hooks/use-verification';
import type { Event } from '@/types/generated';

import { usePickInvitees } from './use-pick-invitees';

/** Opens the invitations of `event`, or the picker while nobody is invited. */
export function useInviteAction(event: Event): Pick<ButtonProps, 'onPress' | 'isLoading'> {
  const navigation = useNavigation();
  const requireVerification = useRequireVerification();
  const { pickInvitees, isSaving } = usePickInvitees(event);

  function openInvitations() {
    if (requireVerification()) navigation.navigate('Invitations', { eventId: event.id });
  }

  return {
    onPress: event.inviteList?.length === 0 ? pickInvitees : openInvitations,
    isLoading: isSaving,
  };
}
