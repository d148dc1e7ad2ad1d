import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { SelectionMark } from '@/components/ui/radio-option';
import { useContactsState, usePhoneRegion } from '@/hooks/use-contacts';
import { useCurrentUser } from '@/hooks/use-session';
import type { KnownContact } from '@/types/contacts';
import type { AudienceList } from '@/types/navigation/audience';
import { formatPhoneNumber, isKoreanLandline } from '@/utils/phone-number';

interface ContactRowProps {
  contact: KnownContact;
  list: AudienceList;
  isSelected: boolean;
  onPress: () => void;
}

export function ContactRow({ contact, list, isSelected, onPress }: ContactRowProps) {
  const { t } = useTranslation('audience');
  const { verified } = useCurrentUser();
  const isMember = useContactsState((state) => state.memberHashes.has(contact.phoneHash));
  const isSynced = useContactsState((state) => state.syncedAt !== null);
  const phoneNumber = formatPhoneNumber(contact.phoneE164, usePhoneRegion());
  // Only a verified user learns who is a member, and a typed number is never synced.
  const isMembershipKnown = isMember || (verified && isSynced && contact.name !== '');
  const nonMemberKey = list === 'invite' && isKoreanLandline(contact.phoneE164) ? 'landline' : list;

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      numberOfLines={2}
      leading={<Avatar name={contact.name} />}
      title={contact.name || phoneNumber || t('unknownPerson')}
      subtitle={contact.name && phoneNumber}
      trailing={
        isMembershipKnown && (
          <Pill
            tone={isMember ? 'primary' : 'neutral'}
            label={t(isMember ? 'member' : `nonMember.${nonMemberKey}`)}
          />
        )
      }
      indicator={<SelectionMark isSelected={isSelected} />}
      onPress={onPress}
    />
  );
}
