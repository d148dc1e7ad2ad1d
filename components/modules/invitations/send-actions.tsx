import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConnectionNeededBanner } from '@/components/common/connection-needed-banner';
import { ErrorBanner } from '@/components/common/error-banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormatter, useViewerTimeZone } from '@/hooks/use-date-formatter';
import { useIsUpdatingCard, useSendInvitationsMutation } from '@/hooks/use-invitations';
import { useIsOnline } from '@/hooks/use-network';
import type { Event, InvitationRecipient } from '@/types/generated';
import { playSuccessHaptic } from '@/utils/haptics';
import { getMorningSendTime } from '@/utils/invitation-plan';

interface SendActionsProps {
  event: Event;
  recipients: InvitationRecipient[];
}

/** Sends now or, at night, in the morning, then shows the results. */
export function SendActions({ event, recipients }: SendActionsProps) {
  const { t } = useTranslation('invitations');
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const isOnline = useIsOnline();
  const isUpdatingCard = useIsUpdatingCard();
  const currentTime = useCurrentTime();
  const morningSendTime = getMorningSendTime(event, currentTime, useViewerTimeZone());
  const { mutate, isPending, error, variables } = useSendInvitationsMutation(event.id);
  const context = event.category;

  function showResults() {
    playSuccessHaptic();
    navigation.dispatch(StackActions.popTo('Invitations', { eventId: event.id }));
  }

  const getButtonProps = (sendAt: string | null): Omit<ButtonProps, 'label'> => ({
    isLoading: isPending && variables.sendAt === sendAt,
    isDisabled: !isOnline || isUpdatingCard || (isPending && variables.sendAt !== sendAt),
    onPress: () => mutate({ recipients, sendAt }, { onSuccess: showResults }),
  });

  const morningProps = { label: t('send.inMorning'), ...getButtonProps(morningSendTime) };
  const nowProps = { label: t('send.now'), ...getButtonProps(null) };
  // A funeral notice is urgent at any hour.
  const [primaryProps, secondaryProps] =
    event.category === 'funeral' ? [nowProps, morningProps] : [morningProps, nowProps];

  return (
    <>
      <ConnectionNeededBanner />
      {isOnline && <ErrorBanner error={error} />}
      {morningSendTime ? (
        <>
          <HStack gap="xs" justify="center">
            <Icon name="moon-outline" size={16} color="textMuted" />
            <Text variant="small" color="textMuted" style={{ flexShrink: 1 }}>
              {t('send.nightNote', { context, time: formatTime(currentTime) })}
            </Text>
          </HStack>
          <Button {...primaryProps} />
          <Button variant="outline" {...secondaryProps} />
        </>
      ) : (
        <Button
          icon="paper-plane-outline"
          label={t('sendCount', { context, count: recipients.length })}
          {...getButtonProps(null)}
        />
      )}
    </>
  );
}
