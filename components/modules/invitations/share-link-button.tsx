import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Event } from '@/types/generated';

import { ShareLinkSheet } from './share-link-sheet';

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
