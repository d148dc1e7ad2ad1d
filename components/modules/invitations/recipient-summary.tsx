import { useTranslation } from 'react-i18next';

import { AvatarStack } from '@/components/ui/avatar';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useHasRoomForDecoration } from '@/components/ui/use-has-room-for-decoration';
import { useContactNameResolver } from '@/hooks/use-contacts';
import type { InvitationRecipient } from '@/types/generated';

const MAX_NAME_COUNT = 2;

/** Names the first recipients that this device knows, and counts the others. */
export function RecipientSummary({ recipients }: { recipients: InvitationRecipient[] }) {
  const { t } = useTranslation('invitations', { keyPrefix: 'send' });
  const resolveName = useContactNameResolver();
  const hasRoomForDecoration = useHasRoomForDecoration();
  const knownNames = recipients.map(({ phoneHash }) => resolveName(phoneHash)).filter(Boolean);
  if (knownNames.length === 0) return null;

  const shownNames = knownNames.slice(0, MAX_NAME_COUNT);
  const names = shownNames.join(', ');
  const otherCount = recipients.length - shownNames.length;

  return (
    <HStack gap="sm">
      {hasRoomForDecoration && <AvatarStack names={knownNames} ringColor="background" />}
      <Text color="textMuted" style={{ flex: 1 }}>
        {otherCount > 0 ? t('toNamesAndOthers', { names, otherCount }) : t('toNames', { names })}
      </Text>
    </HStack>
  );
}
