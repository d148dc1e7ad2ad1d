import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { HStack } from '@/components/ui/stack';
import type { Event } from '@/types/generated';

import { ShareLinkButton } from './share-link-button';
import { useInviteAction } from './use-invite-action';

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
